// SKELETON(walk)
import { Screen, ScreenHeader } from '../components/Common';
export function ActiveWalkScreen() {
  return <Screen header={<ScreenHeader title="ActiveWalk" dismissal="back" />}>{null}</Screen>;
}
