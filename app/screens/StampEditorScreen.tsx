// SKELETON(photos)
import { Screen, ScreenHeader } from '../components/Common';
export function StampEditorScreen() {
  return <Screen header={<ScreenHeader title="StampEditor" dismissal="back" />}>{null}</Screen>;
}
