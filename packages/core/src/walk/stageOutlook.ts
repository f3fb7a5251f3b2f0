import { clamp } from 'es-toolkit';
import { MINUTE_MS } from '../common';
import { getHostelStatus, type Amenity, type Hostel, type Route } from '../routes';
import type { Walk } from './walk';
import type { WalkEndpoint } from './walkEndpoints';

/** A stage end this close to the day's start is the town that the walker is leaving. */
const MIN_DAY_KM = 1.5;
/** A stage end stays the destination while the walker crosses its town. */
const DESTINATION_OVERSHOOT_KM = 1;
const MIN_PACE_DISTANCE_KM = 0.1;
const MIN_ESTIMATE_DISTANCE_KM = 1;
const ESTIMATE_PACES_MS = {
  fastest: 9 * MINUTE_MS,
  typical: 15 * MINUTE_MS,
  slowest: 25 * MINUTE_MS,
};
const HOSTEL_RANGE_BEHIND_KM = 1.5;
const HOSTEL_RANGE_AHEAD_KM = 30;
const MIN_HOSTEL_COUNT = 3;

/** Returns the next stage end of the guide, or the end of the walk if that comes first. */
export function findDayDestination(
  route: Route,
  walk: Pick<Walk, 'endName' | 'endKm'>,
  day: { startKm: number; kmAlong: number },
): WalkEndpoint {
  const minKm = Math.max(day.startKm + MIN_DAY_KM, day.kmAlong - DESTINATION_OVERSHOOT_KM);
  const stage = route.stages.find(({ endKm }) => endKm > minKm && endKm < walk.endKm);
  const { endName, endKm } = stage ?? walk;
  return { name: endName, kmAlong: endKm };
}

/** Returns the time per km, or null while the distance is too short to give one. */
export function calculatePaceMs(distanceKm: number, durationMs: number): number | null {
  return distanceKm < MIN_PACE_DISTANCE_KM ? null : durationMs / distanceKm;
}

/** Estimates the time for `remainingKm` from the day's pace, or from a typical one at first. */
export function estimateRemainingMs(
  remainingKm: number,
  walked: { distanceKm: number; durationMs: number },
): number {
  const { fastest, typical, slowest } = ESTIMATE_PACES_MS;
  if (walked.distanceKm < MIN_ESTIMATE_DISTANCE_KM) return remainingKm * typical;
  return remainingKm * clamp(walked.durationMs / walked.distanceKm, fastest, slowest);
}

/** Lists the hostels not closed on `localDate`, from just behind `kmAlong` to a day ahead. */
export function listReachableHostels(route: Route, kmAlong: number, localDate: string): Hostel[] {
  return route.hostels
    .filter((hostel) => hostel.kmAlong >= kmAlong - HOSTEL_RANGE_BEHIND_KM)
    .filter((hostel) => getHostelStatus(hostel, localDate) !== 'closed')
    .filter(
      (hostel, index) =>
        index < MIN_HOSTEL_COUNT || hostel.kmAlong <= kmAlong + HOSTEL_RANGE_AHEAD_KM,
    );
}

/** Returns the km to the next amenity of `type`, or null if none is listed ahead. */
export function measureKmToAmenity(
  route: Route,
  kmAlong: number,
  type: Amenity['type'],
): number | null {
  const amenity = route.amenities.find((item) => item.type === type && item.kmAlong >= kmAlong);
  return amenity ? amenity.kmAlong - kmAlong : null;
}
