// SKELETON(map)
import type { Route } from '@vieira/core';
import type { SheetControl } from '../Common';
export function DownloadMapsSheet(_props: SheetControl & { route: Route }) {
  return null;
}
