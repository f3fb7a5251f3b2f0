import {
  getCoordinates,
  getLinePoint,
  getPointAtKm,
  HOUR_MS,
  measureDistanceM,
  SECOND_MS,
  sliceLine,
  type LocationFix,
  type RouteLine,
} from '@vieira/core';

export const FIX_INTERVAL_MS = 5 * SECOND_MS;
export const FIX_ACCURACY_M = 5;
const SPEED_M_PER_HOUR = 4500;
const STEP_M = (SPEED_M_PER_HOUR * FIX_INTERVAL_MS) / HOUR_MS;

export interface LineWalk {
  line: RouteLine;
  startKm: number;
  /** Position on the route at which to stop. Defaults to the end of the line. */
  endKm?: number;
  /** Ground distance after which to stop. An approximate line is shorter than its stated km. */
  distanceKm?: number;
}

/** Returns the fixes of a steady walk along a route line, with timestamps from 0. */
export function generateLineFixes(lineWalk: LineWalk): LocationFix[] {
  const { line, startKm, endKm = Infinity, distanceKm = Infinity } = lineWalk;
  const section = sliceLine(line, startKm, endKm);
  const fixes: LocationFix[] = [];
  let segmentStartM = 0;
  for (let index = 1; index < section.length; index++) {
    const start = getLinePoint(section, index - 1);
    const end = getLinePoint(section, index);
    const lengthM = measureDistanceM(getCoordinates(start), getCoordinates(end));
    const limitM = Math.min(segmentStartM + lengthM, distanceKm * 1000);
    while (lengthM > 0 && fixes.length * STEP_M <= limitM) {
      const fraction = (fixes.length * STEP_M - segmentStartM) / lengthM;
      const [lon, lat, , altitudeM] = getPointAtKm(line, start[2] + (end[2] - start[2]) * fraction);
      const timestamp = fixes.length * FIX_INTERVAL_MS;
      fixes.push({ lon, lat, altitudeM, accuracyM: FIX_ACCURACY_M, timestamp });
    }
    segmentStartM += lengthM;
  }
  return fixes;
}
