import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { MAP_COLORS } from '@vieira/core';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

import { PIN_IMAGE_SCALE, PIN_SIZE, PIN_STYLES } from '../app/services/map/pinStyles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../app/assets/pins');
const FONT_FILE =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const GLYPH_SIZE = 16;
const DENSITY_DPI = 72 * PIN_IMAGE_SCALE;
/** The origin is the centre of the head. */
const TEARDROP_PATH = 'M-10.6 10.6A15 15 0 1 1 10.6 10.6L1.6 20.4Q0 22 -1.6 20.4Z';
const HEAD_X = PIN_SIZE.width / 2;
const HEAD_Y = PIN_SIZE.height - PIN_SIZE.headOffset;

function drawTeardrop(color: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${PIN_SIZE.width}" height="${PIN_SIZE.height}">
      <filter id="blur" x="-20%" y="-20%" width="140%" height="140%">
        <feGaussianBlur stdDeviation="1" />
      </filter>
      <g transform="translate(${HEAD_X} ${HEAD_Y})" stroke-width="2">
        <path d="${TEARDROP_PATH}" transform="translate(0 0.6)" stroke="#000" opacity="0.25" filter="url(#blur)" />
        <path d="${TEARDROP_PATH}" fill="${color}" stroke="${MAP_COLORS.casing}" />
      </g>
    </svg>`);
}

async function renderGlyph(icon: keyof typeof glyphMap): Promise<OverlayOptions> {
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${MAP_COLORS.casing}">&#${glyphMap[icon]};</span>`,
      font: `Ionicons ${GLYPH_SIZE}`,
      fontfile: FONT_FILE,
      dpi: DENSITY_DPI,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round(HEAD_X * PIN_IMAGE_SCALE - info.width / 2),
    top: Math.round(HEAD_Y * PIN_IMAGE_SCALE - info.height / 2),
  };
}

async function buildPins(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, { icon, color }] of Object.entries(PIN_STYLES)) {
    await sharp(drawTeardrop(color), { density: DENSITY_DPI })
      .composite([await renderGlyph(icon)])
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void buildPins();
