import { isRouteLocked, type Route, type RouteSummary, type Walk } from '@vieira/core';
import { useStore } from 'zustand';
import {
  getRouteSelectionStore,
  resolveMapRouteId,
  saveRouteSelection,
} from '../../controllers/map/routeSelection';
import { runInBackground } from '../../controllers/runtime/toasts';
import { useCustomRoutes } from '../routes/useCustomRoutes';
import { useCurrentWalk, useRouteById } from '../useRecords';
import { useRuntime, useServices } from '../useRuntime';
import { useUser } from '../useSession';

interface MapRoute {
  route: Route;
  /** The current walk, if it follows `route`. */
  walk: Walk | null;
  selectRoute: (routeId: string) => void;
}

/** Returns the current walk's route if it is archived, the user's own routes, then the catalog's. */
export function useRouteSummaries(): RouteSummary[] {
  const routes = [...useCustomRoutes(), ...useServices().catalog.listRoutes()];
  const walkRoute = useRouteById(useCurrentWalk()?.routeId);
  return walkRoute && !routes.some(({ id }) => id === walkRoute.id)
    ? [walkRoute, ...routes]
    : routes;
}

export function useAvailableRouteIds(): string[] {
  const entitlements = useUser()?.entitlements ?? [];
  return useRouteSummaries()
    .filter((route) => !isRouteLocked(route, entitlements))
    .map(({ id }) => id);
}

export function useMapRoute(): MapRoute {
  const runtime = useRuntime();
  const selection = useStore(getRouteSelectionStore(runtime), (state) => state.selection);
  const currentWalk = useCurrentWalk();
  // On a new phone, a walk can be restored before its custom route.
  const walk = useRouteById(currentWalk?.routeId) ? currentWalk : null;
  const routeId = resolveMapRouteId(selection, walk, useAvailableRouteIds());
  const route = useRouteById(routeId);
  if (!route) throw new Error(`The catalog has no route "${routeId}"`);

  function selectRoute(selectedRouteId: string): void {
    runInBackground(
      runtime,
      saveRouteSelection(runtime, { routeId: selectedRouteId, walkId: walk?.id ?? null }),
    );
  }

  return { route, walk: walk?.routeId === routeId ? walk : null, selectRoute };
}
