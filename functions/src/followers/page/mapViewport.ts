import { getBounds, projectToWorld, type Coordinates } from '@vieira/core';
import { range, round } from 'es-toolkit';

export type MapPoint = [x: number, y: number];

/** The SVG view box, which is visible at every window size. */
export const MAP_WIDTH = 720;
export const MAP_HEIGHT = 480;
const PADDING = { x: 64, y: 84 };
/** Side of the square that tiles cover. A wide or tall window shows more than the view box. */
const TILED_SIZE = 1040;
/** A 512 px tile spans between one and two times this many SVG units. */
const MIN_TILE_SIZE = 440;
/** Limits the scale of a very short route to zoom level 14. */
const MAX_WORLD_SIZE = 512 * 2 ** 14;
/** A vertex closer than this to the previous one is dropped, which bounds the size of a path. */
const MIN_VERTEX_SPACING = 2.5;

/** Returns the projection that centres `framedCoordinates` in the view box. */
export function createMapViewport(framedCoordinates: readonly Coordinates[]) {
  const [left, top, right, bottom] = getBounds(framedCoordinates.map(projectToWorld));
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
  const worldSize = Math.min(
    (MAP_WIDTH - 2 * PADDING.x) / (right - left),
    (MAP_HEIGHT - 2 * PADDING.y) / (bottom - top),
    MAX_WORLD_SIZE,
  );

  const convertWorldPoint = ([x, y]: MapPoint): MapPoint => [
    round((x - centerX) * worldSize + MAP_WIDTH / 2, 1),
    round((y - centerY) * worldSize + MAP_HEIGHT / 2, 1),
  ];
  const projectPoint = (coordinates: Coordinates) => convertWorldPoint(projectToWorld(coordinates));

  function createPathData(line: readonly Coordinates[]): string {
    const vertices: MapPoint[] = [];
    for (const [index, [x, y]] of line.map(projectPoint).entries()) {
      const [previousX, previousY] = vertices.at(-1) ?? [Infinity, Infinity];
      const isDistinct = Math.hypot(x - previousX, y - previousY) >= MIN_VERTEX_SPACING;
      if (isDistinct || index === line.length - 1) vertices.push([x, y]);
    }
    return `M${vertices.join(' ')}`;
  }

  function listTiles() {
    const zoom = Math.max(Math.floor(Math.log2(worldSize / MIN_TILE_SIZE)), 0);
    const tileCount = 2 ** zoom;
    const radius = TILED_SIZE / 2 / worldSize;
    const listIndexes = (center: number) =>
      range(
        Math.floor(Math.max(center - radius, 0) * tileCount),
        Math.ceil(Math.min(center + radius, 1) * tileCount),
      );
    return listIndexes(centerY).flatMap((row) =>
      listIndexes(centerX).map((column) => ({
        zoom,
        column,
        row,
        origin: convertWorldPoint([column / tileCount, row / tileCount]),
        // The overlap hides the seams that antialiasing leaves between tiles.
        size: round(worldSize / tileCount + 2, 1),
      })),
    );
  }

  return { projectPoint, createPathData, listTiles };
}

export type MapViewport = ReturnType<typeof createMapViewport>;
