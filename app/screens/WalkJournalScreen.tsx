// SKELETON(journal)
import { Screen, ScreenHeader } from '../components/Common';
export function WalkJournalScreen() {
  return <Screen header={<ScreenHeader title="WalkJournal" dismissal="back" />}>{null}</Screen>;
}
