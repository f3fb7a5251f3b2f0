import { compact, maxBy } from 'es-toolkit';
import { isProgressMeasurable } from './openStage';
import type { Walk } from './walk';

interface ProjectedFix {
  walkId: string;
  kmAlong: number;
  offsetM: number;
  recordedAt: number;
}

/**
 * Returns the km of this phone's `fix`, unless `walk.progress` is newer: another phone is recording,
 * or the walker named a distant overnight stop.
 */
export function getLastKnownKm(
  walk: Pick<Walk, 'id' | 'startKm' | 'progress'>,
  fix: ProjectedFix | null,
): number {
  const usableFix = fix?.walkId === walk.id && isProgressMeasurable(fix) ? fix : null;
  const latest = maxBy(compact([usableFix, walk.progress]), ({ recordedAt }) => recordedAt);
  return latest?.kmAlong ?? walk.startKm;
}
