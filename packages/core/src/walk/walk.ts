import { maxBy } from 'es-toolkit';
import * as z from 'zod';
import { idSchema, localDateSchema, ownedRecordSchema, timestampSchema } from '../common';
import { locationNameSchema } from '../common/text';

const walkProgressSchema = z.object({
  /** Last known position on the route, rounded with `roundSharedKm`. */
  kmAlong: z.number().nonnegative(),
  /** Time of the latest GPS fix, or the time at which the walker named a distant overnight stop. */
  recordedAt: timestampSchema,
  /** The latest fix failed `isProgressMeasurable`, so `kmAlong` is where the walker left the route. */
  isOffRoute: z.boolean().default(false),
});

const openStageSummarySchema = z.object({
  /** Id of the stage log that this stage becomes when it ends. */
  id: idSchema,
  date: localDateSchema,
  km: z.number().nonnegative(),
});

export const walkSchema = ownedRecordSchema.extend({
  routeId: idSchema,
  status: z.enum(['planned', 'active', 'paused', 'finished']),
  startName: locationNameSchema,
  endName: locationNameSchema,
  startKm: z.number().nonnegative(),
  endKm: z.number().nonnegative(),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  /** Date of day 1. */
  startDate: localDateSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  finishDate: localDateSchema.nullable(),
  /** IANA time zone of the walker's phone. */
  timeZone: z.string().max(64),
  progress: walkProgressSchema.nullable(),
  openStage: openStageSummarySchema.nullable(),
});
export type Walk = z.infer<typeof walkSchema>;

/** Returns the active walk, or else the most recently paused one. */
export function findCurrentWalk(walks: readonly Walk[]): Walk | null {
  const pausedWalks = walks.filter((walk) => walk.status === 'paused');
  const activeWalk = walks.find((walk) => walk.status === 'active');
  return activeWalk ?? maxBy(pausedWalks, (walk) => walk.updatedAt) ?? null;
}

/** Returns the current walk among those on `routeId`, or else the most recently planned one. */
export function findUnfinishedWalk(walks: readonly Walk[], routeId: string): Walk | null {
  const routeWalks = walks.filter((walk) => walk.routeId === routeId);
  const plannedWalks = routeWalks.filter((walk) => walk.status === 'planned');
  return findCurrentWalk(routeWalks) ?? maxBy(plannedWalks, (walk) => walk.createdAt) ?? null;
}
