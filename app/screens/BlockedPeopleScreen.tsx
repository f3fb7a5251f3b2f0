// SKELETON(trail)
import { Screen, ScreenHeader } from '../components/Common';
export function BlockedPeopleScreen() {
  return <Screen header={<ScreenHeader title="BlockedPeople" dismissal="back" />}>{null}</Screen>;
}
