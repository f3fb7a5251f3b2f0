import { HOUR_MS } from '../common';
import type { Walk } from '../walk';

/** Age of the last position after which followers are told that there is no news. */
export const NO_NEWS_THRESHOLDS_MS = { walking: 2 * HOUR_MS, arrived: 24 * HOUR_MS };

export type FollowStatus = 'notStarted' | 'walking' | 'paused' | 'arrived' | 'noNews' | 'finished';

/** Returns the time of the last position, or of the start if there is none yet. */
export function getLastNewsAt(walk: Walk): number | null {
  return walk.progress?.recordedAt ?? walk.startedAt;
}

export function getFollowStatus(walk: Walk, now: number): FollowStatus {
  if (walk.status === 'finished' || walk.status === 'paused') return walk.status;
  const lastNewsAt = getLastNewsAt(walk);
  if (walk.status === 'planned' || lastNewsAt === null) return 'notStarted';
  const activity = walk.openStage ? 'walking' : 'arrived';
  return now - lastNewsAt > NO_NEWS_THRESHOLDS_MS[activity] ? 'noNews' : activity;
}
