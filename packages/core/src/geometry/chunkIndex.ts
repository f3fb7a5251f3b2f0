import { range } from 'es-toolkit';
import Flatbush from 'flatbush';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinates } from './coordinates';
import type { RouteLine } from './routeLine';

/** Indexing runs of consecutive segments instead of single segments keeps the first call short. */
const SEGMENTS_PER_CHUNK = 32;

interface ChunkMatch {
  chunk: number;
  /** Distance to the bounding box: a lower bound for the offset of each segment in the chunk. */
  minOffsetM: number;
}

const chunkIndexes = new WeakMap<RouteLine, Flatbush>();

function getChunkIndex(line: RouteLine): Flatbush {
  const cachedIndex = chunkIndexes.get(line);
  if (cachedIndex) return cachedIndex;
  if (line.length < 2) throw new RangeError(`line needs at least 2 points, got ${line.length}`);

  const index = new Flatbush(Math.ceil((line.length - 1) / SEGMENTS_PER_CHUNK), 8);
  for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_CHUNK) {
    const points = line.slice(start, start + SEGMENTS_PER_CHUNK + 1);
    const lons = points.map((point) => point[0]);
    const lats = points.map((point) => point[1]);
    index.add(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
  }
  index.finish();
  chunkIndexes.set(line, index);
  return index;
}

export function listChunkSegments(line: RouteLine, chunk: number): number[] {
  const start = chunk * SEGMENTS_PER_CHUNK;
  return range(start, Math.min(start + SEGMENTS_PER_CHUNK, line.length - 1));
}

/** Returns a segment of the chunk that is nearest in degrees. It need not be the nearest segment. */
export function findNearbySegment(line: RouteLine, position: Coordinates): number {
  const [chunk = 0] = getChunkIndex(line).neighbors(position[0], position[1], 1);
  return chunk * SEGMENTS_PER_CHUNK;
}

/** Returns the chunks whose bounding box is within `radiusM` of `position`, nearest first. */
export function findChunks(line: RouteLine, position: Coordinates, radiusM: number): ChunkMatch[] {
  const [lon, lat] = position;
  const longitudeScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / longitudeScale;
  const matches: ChunkMatch[] = [];

  function collectMatch(chunk: number, west: number, south: number, east: number, north: number) {
    const deltaX = Math.max(west - lon, 0, lon - east) * longitudeScale;
    const deltaY = Math.max(south - lat, 0, lat - north);
    const minOffsetM = Math.hypot(deltaX, deltaY) * METERS_PER_DEGREE;
    const isMatch = minOffsetM <= radiusM;
    if (isMatch) matches.push({ chunk, minOffsetM });
    return isMatch;
  }

  const index = getChunkIndex(line);
  index.search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius, collectMatch);
  return matches.sort((first, second) => first.minOffsetM - second.minOffsetM);
}
