// SKELETON(profile)
import type { SheetControl } from '../Common';
export function UnlockSheet(_props: SheetControl & { routeId: string; onUnlocked?: () => void }) {
  return null;
}
