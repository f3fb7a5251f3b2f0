import { clamp, sumBy } from 'es-toolkit';
import { RADIANS_PER_DEGREE } from '../geometry';
import { METERS_PER_DEGREE } from '../geometry/coordinates';
import { getPathPoint, type PathPoint } from './pathPoints';

const INITIAL_TOLERANCE_M = 2;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** Longer spans are halved unexamined, which bounds the quadratic worst case of Douglas-Peucker. */
const MAX_SPAN_POINT_COUNT = 256;

/**
 * Returns the index of the point that deviates most from the chord of the span, or null if none
 * exceeds `toleranceM`. Elevation is the third axis, so a summit on a straight road is kept.
 */
function findSplitIndex(
  points: readonly PathPoint[],
  startIndex: number,
  endIndex: number,
  toleranceM: number,
): number | null {
  if (endIndex - startIndex > MAX_SPAN_POINT_COUNT) return Math.floor((startIndex + endIndex) / 2);

  const start = getPathPoint(points, startIndex);
  const end = getPathPoint(points, endIndex);
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(start.lat * RADIANS_PER_DEGREE);
  const chordX = (end.lon - start.lon) * metersPerLongitude;
  const chordY = (end.lat - start.lat) * METERS_PER_DEGREE;
  const chordZ = (end.elevationM ?? 0) - (start.elevationM ?? 0);
  const squaredLength = chordX * chordX + chordY * chordY + chordZ * chordZ;

  let splitIndex: number | null = null;
  let maxDeviationM = toleranceM;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const point = getPathPoint(points, index);
    const x = (point.lon - start.lon) * metersPerLongitude;
    const y = (point.lat - start.lat) * METERS_PER_DEGREE;
    const z = (point.elevationM ?? 0) - (start.elevationM ?? 0);
    const dotProduct = x * chordX + y * chordY + z * chordZ;
    const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
    const deviationM = Math.hypot(
      x - chordX * fraction,
      y - chordY * fraction,
      z - chordZ * fraction,
    );
    if (deviationM > maxDeviationM) {
      maxDeviationM = deviationM;
      splitIndex = index;
    }
  }
  return splitIndex;
}

/** Douglas-Peucker simplification. */
function simplifyPath(points: readonly PathPoint[], toleranceM: number): PathPoint[] {
  const simplified = [getPathPoint(points, 0)];

  function appendSpan(startIndex: number, endIndex: number): void {
    const splitIndex = findSplitIndex(points, startIndex, endIndex, toleranceM);
    if (splitIndex === null) {
      simplified.push(getPathPoint(points, endIndex));
    } else {
      appendSpan(startIndex, splitIndex);
      appendSpan(splitIndex, endIndex);
    }
  }

  appendSpan(0, points.length - 1);
  return simplified;
}

/**
 * Simplifies `paths` with one tolerance, raised until they total at most `maxPointCount` points.
 * The ends of each path are kept, so `maxPointCount` must be at least twice `paths.length`.
 */
export function simplifyPaths(paths: PathPoint[][], maxPointCount: number): PathPoint[][] {
  let simplified = paths;
  let toleranceM = INITIAL_TOLERANCE_M;
  do {
    simplified = simplified.map((points) => simplifyPath(points, toleranceM));
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  } while (sumBy(simplified, (points) => points.length) > maxPointCount);
  return simplified;
}
