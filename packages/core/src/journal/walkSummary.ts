import { orderBy, sumBy } from 'es-toolkit';
import { getDayNumber, isAtDestination, sumWalkedKm, type StageLog, type Walk } from '../walk';
import { findLatestStageLog } from '../walk/stageLog';

const STATUS_ORDER: readonly Walk['status'][] = ['active', 'paused', 'planned', 'finished'];

export interface WalkSummary {
  km: number;
  ascentM: number;
  /** Includes rest days. 0 before the walk starts. */
  dayCount: number;
  /** Null until the walk is finished. */
  endDate: string | null;
  outcome: 'reached' | 'partial' | 'unrecorded';
  /** The destination if it was reached, otherwise the end of the last stage or the start. */
  reachedName: string;
}

/** Returns the last day of a finished walk: that of its last stage, however late it was closed. */
export function getWalkEndDate(walk: Walk, stageLogs: readonly StageLog[]): string | null {
  if (walk.status !== 'finished') return null;
  return findLatestStageLog(stageLogs, walk.id)?.date ?? walk.finishDate;
}

/** The 1-based day of a walk, or the side of the walk on which a date lies. */
export type WalkDayNumber = number | 'before' | 'after';

export function getWalkDayNumber(
  walk: Walk,
  stageLogs: readonly StageLog[],
  date: string,
): WalkDayNumber {
  const endDate = getWalkEndDate(walk, stageLogs);
  if (endDate !== null && date > endDate) return 'after';
  return getDayNumber(walk, date) ?? 'before';
}

/** Returns the last day walked on a paused walk, or null if the walk is not paused. */
function getPauseDate(walk: Walk, stageLogs: readonly StageLog[]): string | null {
  if (walk.status !== 'paused') return null;
  return walk.openStage?.date ?? findLatestStageLog(stageLogs, walk.id)?.date ?? walk.startDate;
}

function getOutcome(
  walk: Walk,
  stageLogs: readonly StageLog[],
): Pick<WalkSummary, 'outcome' | 'reachedName'> {
  const lastLog = findLatestStageLog(stageLogs, walk.id);
  if (!lastLog) return { outcome: 'unrecorded', reachedName: walk.startName };
  return stageLogs.some(({ endKm }) => isAtDestination(walk, endKm))
    ? { outcome: 'reached', reachedName: walk.endName }
    : { outcome: 'partial', reachedName: lastLog.endName };
}

/** The figures that the walk list, the journal and the recap share. */
export function summarizeWalk(
  walk: Walk,
  stageLogs: readonly StageLog[],
  today: string,
): WalkSummary {
  const endDate = getWalkEndDate(walk, stageLogs);
  return {
    km: sumWalkedKm(walk, stageLogs),
    ascentM: sumBy(stageLogs, ({ ascentM }) => ascentM),
    dayCount: getDayNumber(walk, endDate ?? getPauseDate(walk, stageLogs) ?? today) ?? 0,
    endDate,
    ...getOutcome(walk, stageLogs),
  };
}

/** Orders walks in progress, then planned, then finished ones, each newest first. */
export function sortWalks(walks: readonly Walk[]): Walk[] {
  return orderBy(
    walks,
    [({ status }) => STATUS_ORDER.indexOf(status), (walk) => walk.startedAt ?? walk.createdAt],
    ['asc', 'desc'],
  );
}
