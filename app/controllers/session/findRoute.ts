import { buildCustomRoute, type Route } from '@vieira/core';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from './Session';

/** Returns the same `Route` for the same record, so that its spatial index is built once. */
export const expandCustomRoute = memoizePerOwner(buildCustomRoute);

/** Returns a catalog route or one of the user's own routes, archived ones included. */
export function findRoute({ services, records }: Session, routeId: string): Route | null {
  const customRoute = records.routes.getRecord(routeId);
  return services.catalog.getRoute(routeId) ?? (customRoute && expandCustomRoute(customRoute));
}
