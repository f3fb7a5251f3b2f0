import { idSchema, type Walk } from '@vieira/core';
import * as z from 'zod';
import { definePersistedStore } from '../../stores/definePersistedStore';
import type { Runtime } from '../runtime/Runtime';

const DEFAULT_ROUTE_ID = 'frances';

const routeSelectionSchema = z.object({
  routeId: idSchema,
  /** The walk that was current when the route was selected. */
  walkId: idSchema.nullable(),
});
type RouteSelection = z.infer<typeof routeSelectionSchema>;

export const mapRoutePreference = definePersistedStore(
  'mapRoutePreference',
  z.object({ selection: routeSelectionSchema.nullable() }),
  { selection: null },
);

export function saveRouteSelection(runtime: Runtime, selection: RouteSelection): void {
  mapRoutePreference.getStore(runtime).setState({ selection });
}

/** Returns the route of the Map tab. A selection holds until another walk becomes current. */
export function resolveMapRouteId(
  selection: RouteSelection | null,
  currentWalk: Pick<Walk, 'id' | 'routeId'> | null,
  availableRouteIds: readonly string[],
): string {
  const fallbackRouteId = currentWalk?.routeId ?? DEFAULT_ROUTE_ID;
  if (!selection || !availableRouteIds.includes(selection.routeId)) return fallbackRouteId;
  return currentWalk && currentWalk.id !== selection.walkId ? fallbackRouteId : selection.routeId;
}
