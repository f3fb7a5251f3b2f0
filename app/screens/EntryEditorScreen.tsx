// SKELETON(journal)
import { Screen, ScreenHeader } from '../components/Common';
export function EntryEditorScreen() {
  return <Screen header={<ScreenHeader title="EntryEditor" dismissal="back" />}>{null}</Screen>;
}
