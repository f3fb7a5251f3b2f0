// SKELETON(map)
import { Screen, ScreenHeader } from '../components/Common';
export function MyPlacesScreen() {
  return <Screen header={<ScreenHeader title="MyPlaces" dismissal="back" />}>{null}</Screen>;
}
