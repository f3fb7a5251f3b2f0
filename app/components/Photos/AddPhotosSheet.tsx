// SKELETON(photos)
import type { SheetControl } from '../Common';
export function AddPhotosSheet(
  _props: SheetControl & {
    walkId: string;
    date?: string;
    maxCount?: number;
    onAdded?: (photoIds: string[]) => void;
  },
) {
  return null;
}
