import { getPathPoint, interpolatePoint, type PathPoint } from './pathPoints';

/** A run of missing elevations longer than this counts as unknown terrain. */
const MAX_DROPOUT_M = 500;
const MAX_UNKNOWN_FRACTION = 0.2;

/** Consecutive points without elevation. `endIndex` is exclusive. */
interface MissingRun {
  startIndex: number;
  endIndex: number;
}

function findMissingRuns(points: readonly PathPoint[]): MissingRun[] {
  const runs: MissingRun[] = [];
  points.forEach(({ elevationM }, index) => {
    if (elevationM !== null) return;
    const lastRun = runs.at(-1);
    if (lastRun?.endIndex === index) lastRun.endIndex++;
    else runs.push({ startIndex: index, endIndex: index + 1 });
  });
  return runs;
}

function measureUnknownM(points: readonly PathPoint[], runs: readonly MissingRun[]): number {
  let unknownM = 0;
  for (const { startIndex, endIndex } of runs) {
    const from = points[startIndex - 1] ?? getPathPoint(points, 0);
    const to = points[endIndex] ?? getPathPoint(points, -1);
    const lengthM = to.distanceM - from.distanceM;
    if (lengthM > MAX_DROPOUT_M) unknownM += lengthM;
  }
  return unknownM;
}

/**
 * Returns points that all have an elevation, interpolated where it was missing, or that all have
 * none if too much of the path is unknown for a truthful profile.
 */
export function normalizeElevations(points: readonly PathPoint[]): PathPoint[] {
  const runs = findMissingRuns(points);
  if (measureUnknownM(points, runs) > getPathPoint(points, -1).distanceM * MAX_UNKNOWN_FRACTION) {
    return points.map((point) => ({ ...point, elevationM: null }));
  }

  const normalized = [...points];
  for (const { startIndex, endIndex } of runs) {
    const from = points[startIndex - 1];
    const to = points[endIndex];
    for (let index = startIndex; index < endIndex; index++) {
      const point = getPathPoint(points, index);
      const estimate = from && to ? interpolatePoint(from, to, point.distanceM) : (from ?? to);
      normalized[index] = { ...point, elevationM: estimate?.elevationM ?? null };
    }
  }
  return normalized;
}
