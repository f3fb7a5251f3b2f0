// SKELETON(trail)
import { Screen, ScreenHeader } from '../components/Common';
export function ConnectScreen() {
  return <Screen header={<ScreenHeader title="Connect" dismissal="back" />}>{null}</Screen>;
}
