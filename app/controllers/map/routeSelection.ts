import { idSchema, type Walk } from '@vieira/core';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Runtime } from '../runtime/Runtime';

const STORAGE_KEY = 'mapRouteSelection';
const DEFAULT_ROUTE_ID = 'frances';

const routeSelectionSchema = z.object({
  routeId: idSchema,
  /** The walk that was current when the route was selected. */
  walkId: idSchema.nullable(),
});
type RouteSelection = z.infer<typeof routeSelectionSchema>;

interface RouteSelectionState {
  selection: RouteSelection | null;
}

export const getRouteSelectionStore = memoizePerOwner<Runtime, StoreApi<RouteSelectionState>>(() =>
  createStore<RouteSelectionState>(() => ({ selection: null })),
);

export async function restoreRouteSelection(runtime: Runtime): Promise<void> {
  const selection = await runtime.storage.readValue(STORAGE_KEY, routeSelectionSchema);
  getRouteSelectionStore(runtime).setState({ selection });
}

export function saveRouteSelection(runtime: Runtime, selection: RouteSelection): Promise<void> {
  getRouteSelectionStore(runtime).setState({ selection });
  return runtime.storage.writeValue(STORAGE_KEY, selection);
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
