// SKELETON(profile)
import { Screen, ScreenHeader } from '../components/Common';
export function DeleteAccountScreen() {
  return <Screen header={<ScreenHeader title="DeleteAccount" dismissal="back" />}>{null}</Screen>;
}
