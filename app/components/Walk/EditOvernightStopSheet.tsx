// SKELETON(walk)
import type { SheetControl } from '../Common';
import type { StageLog } from '@vieira/core';
export function EditOvernightStopSheet(_props: SheetControl & { stageLog: StageLog }) {
  return null;
}
