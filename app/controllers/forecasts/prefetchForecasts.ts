// SKELETON(guide)
import type { Route } from '@vieira/core';
import type { Session } from '../session/Session';
/** Caches the forecasts of the three stages ahead. Never rejects. */
export async function prefetchForecasts(
  _session: Session,
  _route: Route,
  _kmAlong: number,
): Promise<void> {}
