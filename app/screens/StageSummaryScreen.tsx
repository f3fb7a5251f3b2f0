// SKELETON(walk)
import { Screen, ScreenHeader } from '../components/Common';
export function StageSummaryScreen() {
  return <Screen header={<ScreenHeader title="StageSummary" dismissal="back" />}>{null}</Screen>;
}
