import * as z from 'zod';

export type Coordinates = [lon: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export const longitudeSchema = z.number().min(-180).max(180);
export const latitudeSchema = z.number().min(-90).max(90);

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_008.8;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance in metres. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeSine = Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from[1] * RADIANS_PER_DEGREE) * Math.cos(to[1] * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosines * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Returns the bounding box of a non-empty list of coordinates. */
export function getBounds(coordinates: readonly Coordinates[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of coordinates) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}
