import { sumBy } from 'es-toolkit';
import { countDaysBetween } from '../common';
import type { StageLog } from './stageLog';
import type { Walk } from './walk';

/**
 * Returns the km walked, including the open stage. The walk and its stage logs sync separately, so
 * an open stage that already has a log is counted once.
 */
export function sumWalkedKm(
  { openStage }: Pick<Walk, 'openStage'>,
  stageLogs: readonly Pick<StageLog, 'id' | 'km'>[],
): number {
  const isLogged = stageLogs.some((stageLog) => stageLog.id === openStage?.id);
  const openStageKm = openStage && !isLogged ? openStage.km : 0;
  return sumBy(stageLogs, (stageLog) => stageLog.km) + openStageKm;
}

/** Returns the 1-based day of the walk on `date`, or null before the walk starts. */
export function getDayNumber({ startDate }: Pick<Walk, 'startDate'>, date: string): number | null {
  return startDate === null || date < startDate ? null : countDaysBetween(startDate, date) + 1;
}
