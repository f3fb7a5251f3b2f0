import { minBy } from 'es-toolkit';
import { findChunks, findNearbySegment, listChunkSegments } from './chunkIndex';
import {
  interpolateCoordinates,
  measureDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from './coordinates';
import { getCoordinates, getLinePoint, type RouteLine } from './routeLine';

export interface Projection {
  kmAlong: number;
  /** Distance from the projected position to the line. */
  offsetM: number;
  coordinates: Coordinates;
}

interface SegmentProjection {
  segment: number;
  fraction: number;
  kmAlong: number;
  offsetM: number;
}

/** Two passes of a line whose offsets differ by less than this are indistinguishable by GPS. */
const AMBIGUOUS_OFFSET_M = 25;
/** Metres of offset that weigh as much as moving 1 km along the line from the previous position. */
const FORWARD_COST_M_PER_KM = 250;
/** Higher, so that a walker who turns at the end of an out-and-back spur takes the return pass. */
const BACKWARD_COST_M_PER_KM = 1000;

/** Projects in an equirectangular plane centred on the position. */
function projectOntoSegment(
  line: RouteLine,
  segment: number,
  position: Coordinates,
): SegmentProjection {
  const start = getLinePoint(line, segment);
  const end = getLinePoint(line, segment + 1);
  const longitudeScale = Math.cos(position[1] * RADIANS_PER_DEGREE);
  const segmentX = (end[0] - start[0]) * longitudeScale;
  const segmentY = end[1] - start[1];
  const positionX = (position[0] - start[0]) * longitudeScale;
  const positionY = position[1] - start[1];
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = positionX * segmentX + positionY * segmentY;
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, dotProduct / squaredLength));
  const offset = Math.hypot(positionX - segmentX * fraction, positionY - segmentY * fraction);
  const kmAlong = start[2] + (end[2] - start[2]) * fraction;
  return { segment, fraction, kmAlong, offsetM: offset * METERS_PER_DEGREE };
}

/** Returns the nearest projection, and all that are within `AMBIGUOUS_OFFSET_M` of its offset. */
function findCandidates(line: RouteLine, position: Coordinates) {
  let nearest = projectOntoSegment(line, findNearbySegment(line, position), position);
  const isCompeting = (offsetM: number) => offsetM <= nearest.offsetM + AMBIGUOUS_OFFSET_M;
  const projections: SegmentProjection[] = [];
  for (const match of findChunks(line, position, nearest.offsetM + AMBIGUOUS_OFFSET_M)) {
    if (!isCompeting(match.minOffsetM)) break;
    for (const segment of listChunkSegments(line, match.chunk)) {
      const projection = projectOntoSegment(line, segment, position);
      if (projection.offsetM < nearest.offsetM) nearest = projection;
      projections.push(projection);
    }
  }
  return { nearest, candidates: projections.filter(({ offsetM }) => isCompeting(offsetM)) };
}

/** Each pass of the line is a local minimum of the offset. */
function isPass(line: RouteLine, position: Coordinates, candidate: SegmentProjection): boolean {
  if (candidate.fraction > 0 && candidate.fraction < 1) return true;
  return [candidate.segment - 1, candidate.segment + 1]
    .filter((segment) => segment >= 0 && segment < line.length - 1)
    .every((segment) => projectOntoSegment(line, segment, position).offsetM >= candidate.offsetM);
}

function measureCostM({ kmAlong, offsetM }: SegmentProjection, previousKm: number): number {
  const costPerKm = kmAlong < previousKm ? BACKWARD_COST_M_PER_KM : FORWARD_COST_M_PER_KM;
  return offsetM + Math.abs(kmAlong - previousKm) * costPerKm;
}

function selectPass(line: RouteLine, position: Coordinates, previousKm: number | null) {
  const { nearest, candidates } = findCandidates(line, position);
  if (previousKm === null) return nearest;
  const passes = candidates.filter((candidate) => isPass(line, position, candidate));
  return minBy(passes, (pass) => measureCostM(pass, previousKm)) ?? nearest;
}

/**
 * Returns the nearest point of `line`. Where the line passes the position more than once, the pass
 * nearest to `previousKm` is preferred. A position on a gap projects to the km of the gap.
 */
export function projectOntoLine(
  line: RouteLine,
  position: Coordinates,
  previousKm: number | null = null,
): Projection {
  const { segment, fraction, kmAlong } = selectPass(line, position, previousKm);
  const coordinates = interpolateCoordinates(
    getCoordinates(getLinePoint(line, segment)),
    getCoordinates(getLinePoint(line, segment + 1)),
    fraction,
  );
  return { kmAlong, offsetM: measureDistanceM(position, coordinates), coordinates };
}
