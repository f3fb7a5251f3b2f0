import { minBy } from 'es-toolkit';
import * as z from 'zod';
import { HOUR_MS, idSchema, timestampSchema } from '../common';
import { SHARED_KM_STEP } from '../geometry';
import type { Route } from '../routes';

export const PRESENCE_LIFETIME_MS = 12 * HOUR_MS;
/** A walker farther than this from the route line is not on the Trail. */
export const MAX_TRAIL_OFFSET_M = 5000;
/** People and posts are shown up to this distance ahead and behind. */
export const TRAIL_RANGE_KM = 25;

export const sharedKmSchema = z.number().nonnegative().multipleOf(SHARED_KM_STEP);

/** The document `presence/{userId}`. It never holds coordinates. */
export const presenceSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  routeId: idSchema,
  kmAlong: sharedKmSchema,
  village: z.string(),
  /** Time of the GPS fix, not of the write. */
  updatedAt: timestampSchema,
});
export type Presence = z.infer<typeof presenceSchema>;

export function isPresenceFresh(updatedAt: number, now: number): boolean {
  return now - updatedAt < PRESENCE_LIFETIME_MS;
}

/** Takes a rounded km, not coordinates, so that the name reveals no more than the km does. */
export function findVillageName(route: Route, kmAlong: number): string {
  const village = minBy(route.villages, (candidate) => Math.abs(candidate.kmAlong - kmAlong));
  return village?.name ?? route.startName;
}
