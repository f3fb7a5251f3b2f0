import type { Route, Walk } from '@vieira/core';
import { useStore } from 'zustand';
import {
  mapRoutePreference,
  resolveMapRouteId,
  saveRouteSelection,
} from '../../controllers/map/routeSelection';
import { useAvailableRouteIds } from '../routes/useRouteSummaries';
import { useCurrentWalk, useRouteById } from '../useRecords';
import { useRuntime } from '../useRuntime';

interface MapRoute {
  route: Route;
  /** The current walk, if it follows `route`. */
  walk: Walk | null;
  selectRoute: (routeId: string) => void;
}

export function useMapRoute(): MapRoute {
  const runtime = useRuntime();
  const selection = useStore(mapRoutePreference.getStore(runtime), (state) => state.selection);
  const currentWalk = useCurrentWalk();
  // On a new phone, a walk can be restored before its custom route.
  const walk = useRouteById(currentWalk?.routeId) ? currentWalk : null;
  const routeId = resolveMapRouteId(selection, walk, useAvailableRouteIds());
  const route = useRouteById(routeId);
  if (!route) throw new Error(`The catalog has no route "${routeId}"`);

  function selectRoute(selectedRouteId: string): void {
    saveRouteSelection(runtime, { routeId: selectedRouteId, walkId: walk?.id ?? null });
  }

  return { route, walk: walk?.routeId === routeId ? walk : null, selectRoute };
}
