import { projectOntoLine, type Coordinates } from '../geometry';
import type { Route } from '../routes';
import { findNearbyVillage } from '../routes/routePosition';

const MAX_ON_ROUTE_OFFSET_M = 150;
const MAX_NEAR_ROUTE_OFFSET_M = 2000;

export interface PlaceLocation {
  /** Null when no village of the route is nearby. */
  villageName: string | null;
  /** Distance from the route line. */
  offsetM: number;
  isOnRoute: boolean;
  /** A place that is added near the route of the current walk belongs to that walk. */
  isNearRoute: boolean;
}

export function locatePlace(route: Route, coordinates: Coordinates): PlaceLocation {
  const { offsetM } = projectOntoLine(route.line, coordinates);
  return {
    villageName: findNearbyVillage(route, coordinates)?.name ?? null,
    offsetM,
    isOnRoute: offsetM <= MAX_ON_ROUTE_OFFSET_M,
    isNearRoute: offsetM <= MAX_NEAR_ROUTE_OFFSET_M,
  };
}
