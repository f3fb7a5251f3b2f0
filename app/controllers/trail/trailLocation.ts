import {
  MAX_TRAIL_OFFSET_M,
  roundSharedKm,
  type Catalog,
  type Route,
  type Walk,
} from '@vieira/core';
import { compact, maxBy } from 'es-toolkit';
import type { WalkPosition } from '../session/Session';

export interface RoutePosition {
  route: Route;
  /** Rounded with `roundSharedKm`. */
  kmAlong: number;
}

export interface OnRouteLocation extends RoutePosition {
  status: 'onRoute';
  walk: Walk;
  recordedAt: number;
}

export type UnavailableLocation =
  | { status: 'noWalk' | 'customRoute' }
  | { status: 'noPosition' | 'farFromRoute'; walk: Walk; route: Route };

export type TrailLocation = OnRouteLocation | UnavailableLocation;

/** Locates the user on the Trail by this phone's last fix or the walk's progress, whichever is newer. */
export function getTrailLocation(
  catalog: Catalog,
  walk: Walk | null,
  position: WalkPosition | null,
): TrailLocation {
  if (!walk) return { status: 'noWalk' };
  const route = catalog.getRoute(walk.routeId);
  if (!route) return { status: 'customRoute' };

  const fix = position?.walkId === walk.id && {
    ...position,
    isOffRoute: position.offsetM > MAX_TRAIL_OFFSET_M,
  };
  const progress = maxBy(compact([fix, walk.progress]), ({ recordedAt }) => recordedAt);
  if (!progress) return { status: 'noPosition', walk, route };
  if (progress.isOffRoute) return { status: 'farFromRoute', walk, route };
  const kmAlong = roundSharedKm(progress.kmAlong);
  return { status: 'onRoute', walk, route, kmAlong, recordedAt: progress.recordedAt };
}
