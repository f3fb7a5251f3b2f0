// SKELETON(profile)
import { Screen, ScreenHeader } from '../components/Common';
export function AboutScreen() {
  return <Screen header={<ScreenHeader title="About" dismissal="back" />}>{null}</Screen>;
}
