import { isRouteLocked, type RouteSummary } from '@vieira/core';
import { useEntitlements } from '../purchases/useEntitlements';
import { useCurrentWalk, useRouteById } from '../useRecords';
import { useServices } from '../useRuntime';
import { useCustomRoutes } from './useCustomRoutes';

/** Returns the current walk's route if it is archived, the user's own routes, then the catalog's. */
export function useRouteSummaries(): RouteSummary[] {
  const routes = [...useCustomRoutes(), ...useServices().catalog.listRoutes()];
  const walkRoute = useRouteById(useCurrentWalk()?.routeId);
  return walkRoute && !routes.some(({ id }) => id === walkRoute.id)
    ? [walkRoute, ...routes]
    : routes;
}

export function useAvailableRouteIds(): string[] {
  const entitlements = useEntitlements();
  return useRouteSummaries()
    .filter((route) => !isRouteLocked(route, entitlements))
    .map(({ id }) => id);
}
