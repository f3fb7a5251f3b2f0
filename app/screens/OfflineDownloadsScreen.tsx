// SKELETON(map)
import { Screen, ScreenHeader } from '../components/Common';
export function OfflineDownloadsScreen() {
  return (
    <Screen header={<ScreenHeader title="OfflineDownloads" dismissal="back" />}>{null}</Screen>
  );
}
