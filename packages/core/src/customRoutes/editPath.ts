import { isEqual, round } from 'es-toolkit';
import { projectOntoLine, type Coordinates } from '../geometry';
import {
  decodePath,
  encodeDrawnPath,
  encodeMeasuredPath,
  getPathEnds,
  MEASUREMENT_PRECISION,
  type EncodedPath,
} from './encodedPath';
import {
  buildRouteLine,
  createSample,
  getPathPoint,
  joinPoints,
  measurePoints,
  splitPoints,
  type PathPoint,
} from './pathPoints';

function replacePoints(path: EncodedPath, points: readonly PathPoint[]): EncodedPath {
  return path.measurements ? encodeMeasuredPath(points) : encodeDrawnPath(points);
}

export function createStraightPath(start: Coordinates, end: Coordinates): EncodedPath {
  return encodeDrawnPath([createSample(start), createSample(end)]);
}

export function hasGapBetween(first: EncodedPath, second: EncodedPath): boolean {
  return !isEqual(getPathEnds(first).end, getPathEnds(second).start);
}

export function joinPaths(paths: readonly EncodedPath[]): EncodedPath {
  const points = joinPoints(paths.map(decodePath));
  // Only measurements can express a gap: a drawn path counts the distance between all its points.
  const needsMeasurements = paths.some((path, index) => {
    const nextPath = paths[index + 1];
    return path.measurements !== undefined || (nextPath && hasGapBetween(path, nextPath));
  });
  return needsMeasurements ? encodeMeasuredPath(points) : encodeDrawnPath(points);
}

/** Splits at `distanceM`, which must be strictly between the ends of `path`. */
export function splitPath(path: EncodedPath, distanceM: number): [EncodedPath, EncodedPath] {
  const [before, after] = splitPoints(decodePath(path), distanceM);
  return [replacePoints(path, before), replacePoints(path, after)];
}

export function movePathStart(path: EncodedPath, position: Coordinates): EncodedPath {
  const keptPoints = decodePath(path).slice(1);
  const firstEdge = measurePoints([createSample(position), getPathPoint(keptPoints, 0)]);
  return replacePoints(path, joinPoints([firstEdge, keptPoints]));
}

export function movePathEnd(path: EncodedPath, position: Coordinates): EncodedPath {
  const keptPoints = decodePath(path).slice(0, -1);
  const lastEdge = measurePoints([getPathPoint(keptPoints, -1), createSample(position)]);
  return replacePoints(path, joinPoints([keptPoints, lastEdge]));
}

/** Returns the distance along `path` of its nearest point, and the offset of `position` from it. */
export function projectOntoPath(
  path: EncodedPath,
  position: Coordinates,
): { distanceM: number; offsetM: number } {
  const { kmAlong, offsetM } = projectOntoLine(buildRouteLine(decodePath(path)), position);
  // Rounding makes a projection onto a stored point or a gap equal to its stored distance.
  return { distanceM: round(kmAlong * 1000, MEASUREMENT_PRECISION), offsetM };
}
