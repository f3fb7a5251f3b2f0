// SKELETON(guide)
import { Screen, ScreenHeader } from '../components/Common';
export function HostelDetailScreen() {
  return <Screen header={<ScreenHeader title="HostelDetail" dismissal="back" />}>{null}</Screen>;
}
