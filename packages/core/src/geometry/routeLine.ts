import { interpolateCoordinates, type Coordinates } from './coordinates';

export type LinePoint = [lon: number, lat: number, kmAlong: number, elevationM: number | null];

/**
 * At least two points in walking order, with non-decreasing `kmAlong`. Consecutive points with
 * equal `kmAlong` mark a gap that is not walked, such as a ferry.
 */
export type RouteLine = LinePoint[];

/** Positions that leave the phone are multiples of this step. */
export const SHARED_KM_STEP = 0.5;

export function roundSharedKm(kmAlong: number): number {
  return Math.round(kmAlong / SHARED_KM_STEP) * SHARED_KM_STEP;
}

export function getCoordinates(point: LinePoint): Coordinates {
  return [point[0], point[1]];
}

export function getLinePoint(line: RouteLine, index: number): LinePoint {
  const point = line[index];
  if (!point) throw new RangeError(`index ${index} is outside a line of ${line.length} points`);
  return point;
}

/** Binary search for the index of the point that ends the segment containing `kmAlong`. */
function findSegmentEndIndex(line: RouteLine, kmAlong: number): number {
  let low = 1;
  let high = line.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getLinePoint(line, middle)[2] <= kmAlong) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the point at `kmAlong`, clamped to the ends of the line. */
export function getPointAtKm(line: RouteLine, kmAlong: number): LinePoint {
  const endIndex = findSegmentEndIndex(line, kmAlong);
  const start = getLinePoint(line, endIndex - 1);
  const end = getLinePoint(line, endIndex);
  const [, , startKm, startElevationM] = start;
  const [, , endKm, endElevationM] = end;
  if (kmAlong <= startKm) return start;
  if (kmAlong >= endKm) return end;

  const fraction = (kmAlong - startKm) / (endKm - startKm);
  const elevationM =
    startElevationM === null || endElevationM === null
      ? null
      : startElevationM + (endElevationM - startElevationM) * fraction;
  const coordinates = interpolateCoordinates(getCoordinates(start), getCoordinates(end), fraction);
  return [...coordinates, kmAlong, elevationM];
}

/** Returns the section from `startKm` to `endKm`. A gap at either end is excluded. */
export function sliceLine(line: RouteLine, startKm: number, endKm: number): RouteLine {
  const points = line.slice(findSegmentEndIndex(line, startKm), findSegmentEndIndex(line, endKm));
  return [
    getPointAtKm(line, startKm),
    ...points.filter((point) => point[2] < endKm),
    points.find((point) => point[2] === endKm) ?? getPointAtKm(line, endKm),
  ];
}
