import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { GRADIENTS, LIGHT_COLORS, SCALLOP_PATH, SCALLOP_SIZE } from '@vieira/core';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../app/assets');
const GRADIENT_FILL = 'url(#primary)';
const WHITE = LIGHT_COLORS.onPrimary;
/** Keeps the scallop inside the adaptive icon's safe zone, a circle of 66 dp in 108 dp. */
const ADAPTIVE_SCALE = 0.48;

interface Icon {
  fileName: string;
  sizePx: number;
  layers: string[];
  /** The App Store rejects an icon with an alpha channel. */
  isOpaque?: boolean;
}

function drawBackground(cornerRadius = 0): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${GRADIENT_FILL}"/>`;
}

function drawScallop(scale: number, fill: string): string {
  const margin = (SCALLOP_SIZE * (1 - scale)) / 2;
  return `<path d="${SCALLOP_PATH}" fill="${fill}" transform="translate(${margin} ${margin}) scale(${scale})"/>`;
}

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    layers: [drawBackground(), drawScallop(0.7, WHITE)],
    isOpaque: true,
  },
  { fileName: 'adaptive-background.png', sizePx: 1024, layers: [drawBackground()], isOpaque: true },
  {
    fileName: 'adaptive-foreground.png',
    sizePx: 1024,
    layers: [drawScallop(ADAPTIVE_SCALE, WHITE)],
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 1024,
    layers: [drawScallop(ADAPTIVE_SCALE, 'black')],
  },
  { fileName: 'notification-icon.png', sizePx: 96, layers: [drawScallop(0.92, WHITE)] },
  { fileName: 'splash.png', sizePx: 1024, layers: [drawScallop(0.7, GRADIENT_FILL)] },
  { fileName: 'favicon.png', sizePx: 96, layers: [drawBackground(22), drawScallop(0.8, WHITE)] },
];

async function writeIcon({ fileName, sizePx, layers, isOpaque }: Icon): Promise<void> {
  const [startColor, endColor] = GRADIENTS.primary;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${SCALLOP_SIZE} ${SCALLOP_SIZE}">
    <linearGradient id="primary" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    ${layers.join('')}
  </svg>`;
  const image = sharp(Buffer.from(svg));
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function buildIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(ICONS.map(writeIcon));
  console.log(`Wrote ${ICONS.length} icons to ${OUTPUT_DIRECTORY}`);
}

void buildIcons();
