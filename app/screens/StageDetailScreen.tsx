// SKELETON(guide)
import { Screen, ScreenHeader } from '../components/Common';
export function StageDetailScreen() {
  return <Screen header={<ScreenHeader title="StageDetail" dismissal="back" />}>{null}</Screen>;
}
