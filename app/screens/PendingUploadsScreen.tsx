// SKELETON(profile)
import { Screen, ScreenHeader } from '../components/Common';
export function PendingUploadsScreen() {
  return <Screen header={<ScreenHeader title="PendingUploads" dismissal="back" />}>{null}</Screen>;
}
