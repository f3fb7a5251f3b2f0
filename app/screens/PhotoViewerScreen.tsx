// SKELETON(photos)
import { Screen, ScreenHeader } from '../components/Common';
export function PhotoViewerScreen() {
  return <Screen header={<ScreenHeader title="PhotoViewer" dismissal="back" />}>{null}</Screen>;
}
