// SKELETON(walk)
import type { StageLog } from '@vieira/core';
export function HealthStatus(_props: { stageLog: StageLog }) {
  return null;
}
