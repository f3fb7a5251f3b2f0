import { clamp } from 'es-toolkit';
import { RADIANS_PER_DEGREE, type Coordinates } from './coordinates';

/** The latitude at which the Web Mercator world is square. */
const MAX_LATITUDE = 85.0511;

/** Web Mercator, with both axes from 0 to 1. */
export function projectToWorld([lon, lat]: Coordinates): [x: number, y: number] {
  const latitudeRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)];
}
