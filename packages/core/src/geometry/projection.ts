import Flatbush from 'flatbush';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinates } from './coordinates';
import { getLinePoint, type RouteLine } from './routeLine';

export interface Projection {
  kmAlong: number;
  /** Distance from the projected position to the line. */
  offsetM: number;
  coordinates: Coordinates;
}

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
/** Two passes of a line whose offsets differ by less than this are indistinguishable by GPS. */
const AMBIGUOUS_OFFSET_M = 25;
/** A competing pass must be this much nearer to the previous position to be preferred. */
const MIN_PASS_SEPARATION_KM = 0.1;

const segmentIndexes = new WeakMap<RouteLine, Flatbush>();

function getSegmentIndex(line: RouteLine): Flatbush {
  const cachedIndex = segmentIndexes.get(line);
  if (cachedIndex) return cachedIndex;

  const index = new Flatbush(line.length - 1, 8);
  for (let segment = 0; segment < line.length - 1; segment++) {
    const start = getLinePoint(line, segment);
    const end = getLinePoint(line, segment + 1);
    index.add(
      Math.min(start[0], end[0]),
      Math.min(start[1], end[1]),
      Math.max(start[0], end[0]),
      Math.max(start[1], end[1]),
    );
  }
  index.finish();
  segmentIndexes.set(line, index);
  return index;
}

/** Projects in an equirectangular plane centred on the position. */
function projectOntoSegment(line: RouteLine, segment: number, position: Coordinates): Projection {
  const start = getLinePoint(line, segment);
  const end = getLinePoint(line, segment + 1);
  const longitudeScale = Math.cos(position[1] * RADIANS_PER_DEGREE);
  const segmentX = (end[0] - start[0]) * longitudeScale;
  const segmentY = end[1] - start[1];
  const positionX = (position[0] - start[0]) * longitudeScale;
  const positionY = position[1] - start[1];
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const dotProduct = positionX * segmentX + positionY * segmentY;
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, dotProduct / squaredLength));
  const offset = Math.hypot(positionX - segmentX * fraction, positionY - segmentY * fraction);
  return {
    kmAlong: start[2] + (end[2] - start[2]) * fraction,
    offsetM: offset * METERS_PER_DEGREE,
    coordinates: [start[0] + (end[0] - start[0]) * fraction, start[1] + segmentY * fraction],
  };
}

/** Returns, in walking order, every segment that can hold the nearest point or a competing pass. */
function findCandidateSegments(line: RouteLine, position: Coordinates): number[] {
  const [lon, lat] = position;
  const index = getSegmentIndex(line);
  const [nearbySegment = 0] = index.neighbors(lon, lat, 1);
  const radiusM = projectOntoSegment(line, nearbySegment, position).offsetM + AMBIGUOUS_OFFSET_M;
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return index
    .search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)
    .sort((first, second) => first - second);
}

/**
 * Returns the nearest point of `line`. Where the line passes the position more than once, the pass
 * nearest to `previousKm` is preferred.
 */
export function projectOntoLine(
  line: RouteLine,
  position: Coordinates,
  previousKm: number | null = null,
): Projection {
  const candidates = findCandidateSegments(line, position).map((segment) =>
    projectOntoSegment(line, segment, position),
  );
  const nearest = candidates.reduce((best, next) => (next.offsetM < best.offsetM ? next : best));
  if (previousKm === null) return nearest;

  const measureJumpKm = (projection: Projection) => Math.abs(projection.kmAlong - previousKm);
  // Each pass of the line is a local minimum of the offset.
  const passes = candidates.filter(
    ({ offsetM }, index) =>
      offsetM <= nearest.offsetM + AMBIGUOUS_OFFSET_M &&
      offsetM <= (candidates[index - 1]?.offsetM ?? Infinity) &&
      offsetM <= (candidates[index + 1]?.offsetM ?? Infinity),
  );
  return passes.reduce(
    (best, pass) =>
      measureJumpKm(pass) + MIN_PASS_SEPARATION_KM < measureJumpKm(best) ? pass : best,
    nearest,
  );
}
