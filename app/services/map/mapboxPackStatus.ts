import type { OfflinePack } from './OfflineMaps';

/** What the native modules send. The library's types wrongly declare `state` as a number. */
export interface MapboxPackStatus {
  state: string | number;
  /** The counts are absent until the first progress event. */
  requiredResourceCount?: number;
  completedResourceCount?: number;
  completedResourceSize?: number;
}

export function convertPackStatus(id: string, status: MapboxPackStatus): OfflinePack {
  const requiredCount = status.requiredResourceCount ?? 0;
  const completedCount = status.completedResourceCount ?? 0;
  const progress = requiredCount > 0 ? Math.min(1, completedCount / requiredCount) : 0;
  return {
    id,
    status: progress === 1 ? 'ready' : 'incomplete',
    progress,
    sizeBytes: status.completedResourceSize ?? 0,
  };
}

/** Mapbox reports 0 of 0 resources as `complete`. */
export function isEmptyPack(status: MapboxPackStatus): boolean {
  return status.state === 'complete' && !status.requiredResourceCount;
}
