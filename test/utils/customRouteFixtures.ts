import {
  buildCustomRouteFields,
  formatGpx,
  METERS_PER_DEGREE,
  type Coordinates,
  type CustomRoute,
  type DefaultRouteNames,
  type GpxPoint,
  type RouteDraft,
} from '@vieira/core';

const KM_PER_DEGREE = METERS_PER_DEGREE / 1000;
const RECORDING_START_TIME = Date.UTC(2026, 4, 1, 6);

export const DEFAULT_ROUTE_NAMES: DefaultRouteNames = {
  routeName: 'My route',
  startName: 'Start',
  getStageEndName: (order) => `Stop ${order}`,
};

/** Returns a position relative to 0° N 0° E, where distances follow plane geometry. */
export function createPosition(eastKm: number, northKm = 0): Coordinates {
  return [eastKm / KM_PER_DEGREE, northKm / KM_PER_DEGREE];
}

export function createGpxPoint(
  eastKm: number,
  northKm = 0,
  elevationM: number | null = null,
): GpxPoint {
  const [lon, lat] = createPosition(eastKm, northKm);
  return { lon, lat, elevationM, timestamp: null };
}

/** Generates a winding, hilly recording with a point about every 6 m. */
export function generateRecording(pointCount: number): GpxPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    lon: -1.2 - index * 0.00005 + Math.sin(index * 2.3) * 0.00001,
    lat: 42.8 + Math.sin(index / 300) * 0.01 + Math.sin(index / 7) * 0.0003,
    elevationM: 700 + Math.sin(index / 900) * 400 + Math.sin(index * 1.7),
    timestamp: RECORDING_START_TIME + index * 5000,
  }));
}

export function createGpxFile(segments: GpxPoint[][], name = 'Camino'): Uint8Array {
  return Buffer.from(formatGpx({ name, tracks: [{ name, segments }], waypoints: [] }));
}

export function createSavedRoute(draft: RouteDraft): CustomRoute {
  return {
    id: 'route-1',
    ownerId: 'user-1',
    createdAt: 0,
    updatedAt: 0,
    isArchived: false,
    ...buildCustomRouteFields(draft, DEFAULT_ROUTE_NAMES),
  };
}
