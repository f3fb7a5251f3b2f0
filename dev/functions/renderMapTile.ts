import { projectToWorld } from '@vieira/core';
import { clamp, once } from 'es-toolkit';
import type { Position } from 'geojson';
import sharp from 'sharp';
import { readWorldGeometry } from '../basemap/worldData';
import type { Tile } from '../fakes/map/drawIllustrativeTerrain';
import { getTerrainColor } from '../fakes/map/getTerrainColor';
import { sampleHeight } from '../fakes/map/terrainNoise';

const TILE_SIZE = 1024;
const CELL_COUNT = 320;
const HILLS_PER_TILE = 6;
const SHADE_STRENGTH = 1100;
/** Geometry is clamped to this many pixels beyond the tile. */
const CLIP_MARGIN = TILE_SIZE;

const getWorldGeometry = once(readWorldGeometry);

/** Returns RGB pixels of hills that come from noise, not from elevation data. */
function renderRelief({ x, y }: Tile): Uint8ClampedArray {
  const getHeight = (column: number, row: number) =>
    sampleHeight(
      (x + column / CELL_COUNT) * HILLS_PER_TILE,
      (y + row / CELL_COUNT) * HILLS_PER_TILE,
    );
  const pixels = new Uint8ClampedArray(CELL_COUNT * CELL_COUNT * 3);
  for (let index = 0; index < CELL_COUNT * CELL_COUNT; index++) {
    const [column, row] = [index % CELL_COUNT, Math.floor(index / CELL_COUNT)];
    const height = getHeight(column, row);
    const slope = (getHeight(column + 1, row + 1) - height) * SHADE_STRENGTH;
    const shade = Math.min(slope, slope / 2.5);
    const color = getTerrainColor(height).map((channel) => channel + shade);
    pixels.set(color, index * 3);
  }
  return pixels;
}

function createPathData(lines: Position[][], { zoom, x, y }: Tile): string {
  const convertAxis = (worldValue: number, tileIndex: number) =>
    clamp((worldValue * 2 ** zoom - tileIndex) * TILE_SIZE, -CLIP_MARGIN, TILE_SIZE + CLIP_MARGIN);
  const formatVertex = ([lon = 0, lat = 0]: Position) => {
    const [worldX, worldY] = projectToWorld([lon, lat]);
    return `${convertAxis(worldX, x).toFixed(1)},${convertAxis(worldY, y).toFixed(1)}`;
  };
  return lines
    .map((line) => line.map(formatVertex).filter((vertex, index, all) => vertex !== all[index - 1]))
    .filter((vertices) => vertices.length > 1)
    .map((vertices) => `M${vertices.join(' ')}`)
    .join('');
}

/** Returns a JPEG with real coasts and borders over illustrative relief. */
export async function renderMapTile(tile: Tile): Promise<Buffer> {
  const { sea, borders } = await getWorldGeometry();
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}" stroke-width="2" stroke-linejoin="round">
    <path d="${createPathData(borders.coordinates, tile)}" fill="none" stroke="#8f839c" stroke-dasharray="6 5"/>
    <path d="${createPathData(sea.coordinates, tile)}" fill="#b2d7e8" fill-rule="evenodd" stroke="#8bbfd9"/>
  </svg>`;
  return sharp(renderRelief(tile), { raw: { width: CELL_COUNT, height: CELL_COUNT, channels: 3 } })
    .resize(TILE_SIZE)
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: 88 })
    .toBuffer();
}
