import { PIN_IMAGE_SCALE, PIN_STYLES } from '../../../app/services/map/pinStyles';
import {
  LABEL_FONTS,
  type BasemapManifest,
  type BasemapSourceId,
} from '../../basemap/basemapManifest';
import { BASEMAP_COLORS, SETTLEMENT_DOT_ID } from './basemapLayers';
import { createCanvasContext } from './createCanvasContext';

const DOT_RADIUS = 3 * PIN_IMAGE_SCALE;

export interface Basemap {
  manifest: BasemapManifest;
  sources: { id: BasemapSourceId; objectUrl: string }[];
  images: { name: string; image: ImageBitmap }[];
}

export async function fetchBasemapFile(name: string): Promise<Blob> {
  const response = await fetch(`/basemap/${name}`);
  if (!response.ok) throw new Error(`GET /basemap/${name} returned status ${response.status}.`);
  return response.blob();
}

async function loadSource(id: BasemapSourceId) {
  return { id, objectUrl: URL.createObjectURL(await fetchBasemapFile(`${id}.geojson`)) };
}

async function loadPinImage(name: string) {
  return { name, image: await createImageBitmap(await fetchBasemapFile(`pins/${name}.png`)) };
}

function drawSettlementDot() {
  const context = createCanvasContext(2 * DOT_RADIUS);
  context.fillStyle = BASEMAP_COLORS.light.road;
  context.strokeStyle = BASEMAP_COLORS.light.label;
  context.lineWidth = PIN_IMAGE_SCALE;
  context.arc(DOT_RADIUS, DOT_RADIUS, DOT_RADIUS - context.lineWidth / 2, 0, 2 * Math.PI);
  context.fill();
  context.stroke();
  return { name: SETTLEMENT_DOT_ID, image: context.canvas.transferToImageBitmap() };
}

async function loadFont(family: string): Promise<void> {
  const file = await fetchBasemapFile(`${family}.ttf`);
  document.fonts.add(await new FontFace(family, await file.arrayBuffer()).load());
}

/** Holds the output of `buildBasemap` in memory, so that a map can open while the browser is offline. */
export async function loadBasemap(): Promise<Basemap> {
  const manifestFile = await fetchBasemapFile('manifest.json');
  const manifest = JSON.parse(await manifestFile.text()) as BasemapManifest;
  const [sources, pinImages] = await Promise.all([
    Promise.all(manifest.sourceIds.map(loadSource)),
    Promise.all(Object.keys(PIN_STYLES).map(loadPinImage)),
    Promise.all(Object.values(LABEL_FONTS).map(loadFont)),
  ]);
  return { manifest, sources, images: [...pinImages, drawSettlementDot()] };
}
