// SKELETON(walk)
import { Screen, ScreenHeader } from '../components/Common';
export function StartWalkScreen() {
  return <Screen header={<ScreenHeader title="StartWalk" dismissal="back" />}>{null}</Screen>;
}
