// SKELETON(trail)
import type { SheetControl } from '../Common';
export function PostComposerSheet(_props: SheetControl) {
  return null;
}
