import { measureDistanceM, type Coordinates, type RouteLine } from '../geometry';

interface PathSample {
  lon: number;
  lat: number;
  elevationM: number | null;
}

/**
 * `distanceM`, `ascentM` and `descentM` are cumulative from the start of the path, so removing
 * intermediate points changes no total.
 */
export interface PathPoint extends PathSample {
  distanceM: number;
  ascentM: number;
  descentM: number;
}

/** Elevation changes up to this size are GPS noise until they accumulate beyond it. */
const ELEVATION_NOISE_M = 3;

/** Returns the point at `index`. A negative `index` counts from the end. */
export function getPathPoint(points: readonly PathPoint[], index: number): PathPoint {
  const point = points.at(index);
  if (!point) throw new RangeError(`index ${index} is outside a path of ${points.length} points`);
  return point;
}

export function createSample([lon, lat]: Coordinates): PathSample {
  return { lon, lat, elevationM: null };
}

function isSamePosition(first: PathSample, second: PathSample): boolean {
  return first.lon === second.lon && first.lat === second.lat;
}

export function measurePoints(samples: readonly PathSample[]): PathPoint[] {
  const points: PathPoint[] = [];
  let [distanceM, ascentM, descentM] = [0, 0, 0];
  let previous: Coordinates | null = null;
  let referenceElevationM: number | null = null;

  for (const { lon, lat, elevationM } of samples) {
    const coordinates: Coordinates = [lon, lat];
    if (previous) distanceM += measureDistanceM(previous, coordinates);
    previous = coordinates;

    if (elevationM !== null) {
      referenceElevationM ??= elevationM;
      const changeM = elevationM - referenceElevationM;
      if (Math.abs(changeM) > ELEVATION_NOISE_M) {
        ascentM += Math.max(changeM, 0);
        descentM += Math.max(-changeM, 0);
        referenceElevationM = elevationM;
      }
    }
    points.push({ lon, lat, elevationM, distanceM, ascentM, descentM });
  }
  return points;
}

/** Concatenates `parts` and restarts the totals at zero. A gap between parts adds nothing. */
export function joinPoints(parts: readonly (readonly PathPoint[])[]): PathPoint[] {
  const joined: PathPoint[] = [];
  for (const part of parts) {
    const start = getPathPoint(part, 0);
    const previousEnd = joined.at(-1);
    const offset = previousEnd ?? { distanceM: 0, ascentM: 0, descentM: 0 };
    const newPoints = previousEnd && isSamePosition(previousEnd, start) ? part.slice(1) : part;
    for (const point of newPoints) {
      joined.push({
        ...point,
        distanceM: offset.distanceM + (point.distanceM - start.distanceM),
        ascentM: offset.ascentM + (point.ascentM - start.ascentM),
        descentM: offset.descentM + (point.descentM - start.descentM),
      });
    }
  }
  return joined;
}

export function interpolatePoint(from: PathPoint, to: PathPoint, distanceM: number): PathPoint {
  const lengthM = to.distanceM - from.distanceM;
  const fraction = lengthM === 0 ? 0 : (distanceM - from.distanceM) / lengthM;
  const interpolateValue = (start: number, end: number) => start + (end - start) * fraction;
  return {
    lon: interpolateValue(from.lon, to.lon),
    lat: interpolateValue(from.lat, to.lat),
    elevationM:
      from.elevationM === null || to.elevationM === null
        ? null
        : interpolateValue(from.elevationM, to.elevationM),
    distanceM,
    ascentM: interpolateValue(from.ascentM, to.ascentM),
    descentM: interpolateValue(from.descentM, to.descentM),
  };
}

/** Splits at `distanceM`, which must be strictly between the ends. A gap there is excluded. */
export function splitPoints(
  points: readonly PathPoint[],
  distanceM: number,
): [PathPoint[], PathPoint[]] {
  const before = points.filter((point) => point.distanceM < distanceM);
  const after = points.filter((point) => point.distanceM > distanceM);
  const exactMatches = points.filter((point) => point.distanceM === distanceM);
  const interpolated = interpolatePoint(
    getPathPoint(before, -1),
    getPathPoint(after, 0),
    distanceM,
  );
  return [
    [...before, exactMatches.at(0) ?? interpolated],
    joinPoints([[exactMatches.at(-1) ?? interpolated, ...after]]),
  ];
}

export function buildRouteLine(points: readonly PathPoint[], startKm = 0): RouteLine {
  return points.map(({ lon, lat, distanceM, elevationM }) => [
    lon,
    lat,
    startKm + distanceM / 1000,
    elevationM,
  ]);
}
