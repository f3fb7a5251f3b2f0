import { minBy } from 'es-toolkit';
import {
  getCoordinates,
  getLinePoint,
  measureDistanceM,
  sliceLine,
  type Coordinates,
} from '../geometry';
import type { Route, Stage, Village } from './route';

const MAX_VILLAGE_DISTANCE_M = 5000;

/** Returns the stage being walked at `kmAlong`. A stage boundary belongs to the later stage. */
export function findStageAtKm(route: Route, kmAlong: number): Stage | null {
  return route.stages.find((stage) => kmAlong < stage.endKm) ?? route.stages.at(-1) ?? null;
}

/** If a gap follows the stage, returns the position before the gap. */
export function getStageEndCoordinates(route: Route, { startKm, endKm }: Stage): Coordinates {
  const stageLine = sliceLine(route.line, startKm, endKm);
  return getCoordinates(getLinePoint(stageLine, stageLine.length - 1));
}

export function findNearestVillage(route: Route, position: Coordinates): Village | null {
  return minBy(route.villages, ({ lon, lat }) => measureDistanceM(position, [lon, lat])) ?? null;
}

/** Returns the nearest village if it is within `MAX_VILLAGE_DISTANCE_M` of `position`. */
export function findNearbyVillage(route: Route, position: Coordinates): Village | null {
  const village = findNearestVillage(route, position);
  if (!village) return null;
  const distanceM = measureDistanceM(position, [village.lon, village.lat]);
  return distanceM <= MAX_VILLAGE_DISTANCE_M ? village : null;
}
