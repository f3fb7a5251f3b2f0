import { sumBy } from 'es-toolkit';
import { countDaysBetween } from '../common';
import type { StageLog } from './stageLog';
import type { Walk } from './walk';

/** The walk and its stage logs sync separately, so `openStage` can already have a log. */
export function getUnloggedOpenStage(
  { openStage }: Pick<Walk, 'openStage'>,
  stageLogs: readonly Pick<StageLog, 'id'>[],
): Walk['openStage'] {
  return stageLogs.some(({ id }) => id === openStage?.id) ? null : openStage;
}

/** Returns the km walked, including the open stage. */
export function sumWalkedKm(
  walk: Pick<Walk, 'openStage'>,
  stageLogs: readonly Pick<StageLog, 'id' | 'km'>[],
): number {
  const openStageKm = getUnloggedOpenStage(walk, stageLogs)?.km ?? 0;
  return sumBy(stageLogs, (stageLog) => stageLog.km) + openStageKm;
}

/** Returns the 1-based day of the walk on `date`, or null before the walk starts. */
export function getDayNumber({ startDate }: Pick<Walk, 'startDate'>, date: string): number | null {
  return startDate === null || date < startDate ? null : countDaysBetween(startDate, date) + 1;
}
