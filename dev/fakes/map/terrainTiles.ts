import { range } from 'es-toolkit';
import { addProtocol, type RasterSourceSpecification } from 'maplibre-gl';

import { createCanvasContext } from './createCanvasContext';
import { drawIllustrativeTerrain, type Tile } from './drawIllustrativeTerrain';
import { fetchBasemapFile } from './loadBasemap';

const PROTOCOL = 'terrain';
const TILE_SIZE = 512;
/** In pixels of the source tile. */
const RELIEF_BLUR_RADIUS = 0.45;
const MAX_CACHED_TILE_COUNT = 32;
/** Software WebGL pays for every pixel. */
const MAX_PIXEL_RATIO = 2;

export const TERRAIN_SOURCE: RasterSourceSpecification = {
  type: 'raster',
  tiles: [`${PROTOCOL}://{z}/{x}/{y}`],
  tileSize: TILE_SIZE,
  maxzoom: 16,
};

export function getPixelRatio(): number {
  return Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO);
}

function magnifyRelief(
  image: ImageBitmap,
  scale: number,
  column: number,
  row: number,
): ImageBitmap {
  const context = createCanvasContext(TILE_SIZE);
  context.setTransform(scale, 0, 0, scale, -column * TILE_SIZE, -row * TILE_SIZE);
  context.drawImage(image, 0, 0);
  // The blur hides compression blocks. The first pass fills the edges that it makes transparent.
  context.filter = `blur(${scale * RELIEF_BLUR_RADIUS}px)`;
  context.drawImage(image, 0, 0);
  return context.canvas.transferToImageBitmap();
}

/** Returns the part of the most detailed relief tile that covers `tile`, or null if none does. */
async function loadRelief(
  { zoom, x, y }: Tile,
  reliefTileIds: string[],
): Promise<ImageBitmap | null> {
  for (const zoomOffset of range(zoom)) {
    const scale = 2 ** zoomOffset;
    const tileId = [zoom - zoomOffset, Math.floor(x / scale), Math.floor(y / scale)].join('/');
    if (reliefTileIds.includes(tileId)) {
      const file = await fetchBasemapFile(`relief/${tileId}.webp`);
      const image = await createImageBitmap(file);
      return scale === 1 ? image : magnifyRelief(image, scale, x % scale, y % scale);
    }
  }
  return null;
}

async function renderTile(tile: Tile, reliefTileIds: string[]): Promise<ImageBitmap> {
  // The request fails while the browser is offline, where a ready pack must still show terrain.
  const relief = await loadRelief(tile, reliefTileIds).catch(() => null);
  if (relief) return relief;

  const context = createCanvasContext(Math.round(TILE_SIZE * getPixelRatio()));
  await drawIllustrativeTerrain(context, tile);
  return context.canvas.transferToImageBitmap();
}

/** Serves `TERRAIN_SOURCE`: the content pack's relief where it exists, illustrative terrain elsewhere. */
export function registerTerrainProtocol(reliefTileIds: string[]): void {
  const imagesByUrl = new Map<string, ImageBitmap>();
  addProtocol(PROTOCOL, async ({ url }) => {
    const [zoom = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
    const image = imagesByUrl.get(url) ?? (await renderTile({ zoom, x, y }, reliefTileIds));
    if (imagesByUrl.size >= MAX_CACHED_TILE_COUNT) imagesByUrl.clear();
    imagesByUrl.set(url, image);
    return { data: image };
  });
}
