import { clamp, sortBy, sum, sumBy, uniq } from 'es-toolkit';
import type { Bounds } from '../geometry';
import { projectToWorld } from '../geometry/mercator';

/** Mapbox stores at most this many tile packs on one phone. */
export const MAX_TILE_PACK_COUNT = 750;

/** A tile pack spans one tile at the lowest zoom of its band: 0–5, 6–10 or 11–14. */
const TILE_PACK_ZOOMS = [0, 6, 11];

/** Web Mercator tile indices. `right` and `bottom` are exclusive. */
interface TileRange {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function getTileRange([west, south, east, north]: Bounds, zoom: number): TileRange {
  const tilesPerAxis = 2 ** zoom;
  const getIndex = (fraction: number) =>
    clamp(Math.floor(fraction * tilesPerAxis), 0, tilesPerAxis - 1);
  const [left, top] = projectToWorld([west, north]);
  const [right, bottom] = projectToWorld([east, south]);
  return {
    left: getIndex(left),
    right: getIndex(right) + 1,
    top: getIndex(top),
    bottom: getIndex(bottom) + 1,
  };
}

function countCoveredRows(ranges: readonly TileRange[]): number {
  let rowCount = 0;
  let nextRow = 0;
  for (const { top, bottom } of sortBy(ranges, ['top'])) {
    rowCount += Math.max(0, bottom - Math.max(top, nextRow));
    nextRow = Math.max(nextRow, bottom);
  }
  return rowCount;
}

/**
 * Counts the distinct tiles that `boxes` touch at `zoom`. It sums vertical strips instead of
 * listing tiles, because a custom route can span millions of them.
 */
export function countTiles(boxes: readonly Bounds[], zoom: number): number {
  const ranges = boxes.map((box) => getTileRange(box, zoom));
  const edges = uniq(ranges.flatMap(({ left, right }) => [left, right])).sort((a, b) => a - b);
  const stripTileCounts = edges.map((column, index) => {
    const columnCount = (edges[index + 1] ?? column) - column;
    return (
      columnCount *
      countCoveredRows(ranges.filter(({ left, right }) => left <= column && column < right))
    );
  });
  return sum(stripTileCounts);
}

export function countTilePacks(boxes: readonly Bounds[]): number {
  return sumBy(TILE_PACK_ZOOMS, (zoom) => countTiles(boxes, zoom));
}
