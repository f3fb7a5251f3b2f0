import type { Catalog, Route, RouteSummary } from '@vieira/core';
import { memoize, once } from 'es-toolkit';

/** JSON text written by scripts/catalog, which validates the content at build time. */
export interface SerializedCatalog {
  summariesJson: string;
  attributionsJson: string;
  routeJsonById: ReadonlyMap<string, string>;
}

export function createCatalog(serialized: SerializedCatalog): Catalog {
  return {
    listRoutes: once(() => JSON.parse(serialized.summariesJson) as RouteSummary[]),
    listAttributions: once(() => JSON.parse(serialized.attributionsJson) as string[]),
    getRoute: memoize((routeId: string) => {
      const routeJson = serialized.routeJsonById.get(routeId);
      return routeJson === undefined ? null : (JSON.parse(routeJson) as Route);
    }),
  };
}
