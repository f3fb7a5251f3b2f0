// SKELETON(journal)
import type { SheetControl } from '../Common';
export function CustomRouteMenu(_props: SheetControl & { routeId: string }) {
  return null;
}
