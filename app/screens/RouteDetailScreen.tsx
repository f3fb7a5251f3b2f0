// SKELETON(guide)
import { Screen, ScreenHeader } from '../components/Common';
export function RouteDetailScreen() {
  return <Screen header={<ScreenHeader title="RouteDetail" dismissal="back" />}>{null}</Screen>;
}
