import { measureDistanceM, type Coordinates } from '../geometry/coordinates';
import { getCoordinates, getLinePoint } from '../geometry/routeLine';
import type { Stamp } from '../photos/stamp';
import type { Route } from '../routes/route';
import type { Walk } from './walk';
import type { WalkSection } from './walkEndpoints';

export const COMPOSTELA_DAILY_STAMP_COUNT = 2;
const COMPOSTELA_DISTANCE_KM = 100;
const COMPOSTELA_TOWN = 'Santiago de Compostela';
const SANTIAGO_CATHEDRAL: Coordinates = [-8.5446, 42.8806];
const SANTIAGO_RADIUS_M = 2000;

/** Returns whether a section earns the pilgrim's certificate, or null if it ends elsewhere. */
export function getCompostelaEligibility(section: WalkSection): 'eligible' | 'tooShort' | null {
  const { start, end } = section;
  if (end.name !== COMPOSTELA_TOWN) return null;
  return end.kmAlong - start.kmAlong >= COMPOSTELA_DISTANCE_KM ? 'eligible' : 'tooShort';
}

/** True on the last 100 km of a route that ends in Santiago, custom routes included. */
function isInCompostelaZone({ line, totalKm }: Route, kmAlong: number): boolean {
  const routeEnd = getCoordinates(getLinePoint(line, line.length - 1));
  return (
    measureDistanceM(routeEnd, SANTIAGO_CATHEDRAL) <= SANTIAGO_RADIUS_M &&
    totalKm - kmAlong <= COMPOSTELA_DISTANCE_KM
  );
}

interface CompostelaQuery {
  walk: Walk;
  route: Route;
  kmAlong: number;
  stamps: readonly Stamp[];
  today: string;
}

/** Counts the stamps of `today`. Returns null where the Compostela's daily rule does not apply. */
export function countCompostelaStamps(query: CompostelaQuery): number | null {
  const { walk, route, kmAlong, stamps, today } = query;
  const isWalkingDay =
    walk.status === 'active' || walk.status === 'paused' || walk.finishDate === today;
  if (!isWalkingDay || !isInCompostelaZone(route, kmAlong)) return null;
  return stamps.filter((stamp) => stamp.date === today).length;
}
