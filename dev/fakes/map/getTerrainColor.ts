import { clamp } from 'es-toolkit';
import { interpolateLinear } from './terrainNoise';

const LOWLAND_RGB = [200, 224, 178] as const;
const HIGHLAND_RGB = [235, 232, 203] as const;

/** Returns the unshaded land colour for a `height` from `sampleHeight`. */
export function getTerrainColor(height: number): [red: number, green: number, blue: number] {
  const tint = clamp((height - 0.25) * 1.6, 0, 1);
  return [
    interpolateLinear(LOWLAND_RGB[0], HIGHLAND_RGB[0], tint),
    interpolateLinear(LOWLAND_RGB[1], HIGHLAND_RGB[1], tint),
    interpolateLinear(LOWLAND_RGB[2], HIGHLAND_RGB[2], tint),
  ];
}
