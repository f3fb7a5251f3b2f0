import { getTerrainColor } from './getTerrainColor';
import { interpolateLinear, sampleHeight } from './terrainNoise';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

type HeightGrid = (column: number, row: number) => number;
type Corner = [column: number, row: number];

const CELL_COUNT = 192;
/** Above this zoom level the hills grow with the map. Below it they keep their size on screen. */
const FIXED_SCALE_ZOOM = 11;
const HILLS_PER_TILE = { overview: 7, fixedScale: 3.5 };
const CONTOUR_MIN_ZOOM = 10;
const CONTOUR_INTERVAL = 0.06;
const SHADE_STRENGTH = 24;

function getHillsPerTile(zoom: number): number {
  return Math.min(
    HILLS_PER_TILE.overview,
    HILLS_PER_TILE.fixedScale * 2 ** (FIXED_SCALE_ZOOM - zoom),
  );
}

/** The grid includes the tile's right and bottom edges, so that neighbouring tiles join. */
function sampleHeightGrid({ zoom, x, y }: Tile): HeightGrid {
  const hillsPerTile = getHillsPerTile(zoom);
  const stride = CELL_COUNT + 1;
  const heights = new Float32Array(stride * stride).map((_, index) =>
    sampleHeight(
      (x + (index % stride) / CELL_COUNT) * hillsPerTile,
      (y + Math.floor(index / stride) / CELL_COUNT) * hillsPerTile,
    ),
  );
  return (column, row) => heights[row * stride + column] ?? 0;
}

/** One pixel per cell, tinted by height and lit from the north-west. */
function renderHillshade(getHeight: HeightGrid, zoom: number): ImageData {
  const image = new ImageData(CELL_COUNT, CELL_COUNT);
  const { data } = image;
  const shadeScale = (SHADE_STRENGTH * CELL_COUNT) / getHillsPerTile(zoom);
  for (let row = 0; row < CELL_COUNT; row += 1) {
    for (let column = 0; column < CELL_COUNT; column += 1) {
      const height = getHeight(column, row);
      const slope = (getHeight(column + 1, row + 1) - height) * shadeScale;
      const shade = slope > 0 ? slope / 2.5 : slope;
      const [red, green, blue] = getTerrainColor(height);
      const offset = (row * CELL_COUNT + column) * 4;
      data[offset] = red + shade;
      data[offset + 1] = green + shade * 0.9;
      data[offset + 2] = blue + shade * 0.7;
      data[offset + 3] = 255;
    }
  }
  return image;
}

/** Marching squares: joins, in pairs, the points where `level` crosses the edges of one cell. */
function traceCell(path: Path2D, getHeight: HeightGrid, [column, row]: Corner, level: number) {
  const corners: Corner[] = [
    [column + 1, row],
    [column + 1, row + 1],
    [column, row + 1],
    [column, row],
  ];
  let from: Corner = [column, row];
  let isSegmentOpen = false;
  for (const to of corners) {
    const fraction = (level - getHeight(...from)) / (getHeight(...to) - getHeight(...from));
    if (fraction >= 0 && fraction < 1) {
      const x = interpolateLinear(from[0], to[0], fraction);
      const y = interpolateLinear(from[1], to[1], fraction);
      if (isSegmentOpen) path.lineTo(x, y);
      else path.moveTo(x, y);
      isSegmentOpen = !isSegmentOpen;
    }
    from = to;
  }
}

function traceContours(getHeight: HeightGrid, interval: number): Path2D {
  const path = new Path2D();
  for (let row = 0; row < CELL_COUNT; row += 1) {
    for (let column = 0; column < CELL_COUNT; column += 1) {
      const heights = [
        getHeight(column, row),
        getHeight(column + 1, row),
        getHeight(column, row + 1),
        getHeight(column + 1, row + 1),
      ];
      const level = Math.floor(Math.max(...heights) / interval) * interval;
      if (level > Math.min(...heights)) traceCell(path, getHeight, [column, row], level);
    }
  }
  return path;
}

/** Fills the canvas with hill shading and contours that come from noise, not from elevation data. */
export async function drawIllustrativeTerrain(
  context: OffscreenCanvasRenderingContext2D,
  tile: Tile,
): Promise<void> {
  const size = context.canvas.width;
  const getHeight = sampleHeightGrid(tile);
  const hillshade = await createImageBitmap(renderHillshade(getHeight, tile.zoom));
  context.drawImage(hillshade, 0, 0, size, size);
  if (tile.zoom < CONTOUR_MIN_ZOOM) return;

  const interval = CONTOUR_INTERVAL * 1.6 ** (FIXED_SCALE_ZOOM - tile.zoom);
  context.scale(size / CELL_COUNT, size / CELL_COUNT);
  context.strokeStyle = 'rgba(128, 118, 72, 0.26)';
  context.lineWidth = 0.28;
  context.stroke(traceContours(getHeight, interval));
}
