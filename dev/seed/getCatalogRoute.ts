import { catalog } from '@vieira/catalog';
import type { Route } from '@vieira/core';

export function getCatalogRoute(routeId: string): Route {
  const route = catalog.getRoute(routeId);
  if (!route) throw new Error(`routeId "${routeId}" is not in the catalog`);
  return route;
}
