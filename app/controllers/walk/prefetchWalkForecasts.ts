import { getLastKnownKm } from '@vieira/core';
import { prefetchForecasts } from '../forecasts/prefetchForecasts';
import { findRoute } from '../session/findRoute';
import type { Session } from '../session/Session';

/** Caches the forecasts ahead of the active walk, if there is one. Never rejects. */
export async function prefetchWalkForecasts(session: Session): Promise<void> {
  const walk = session.records.walks.listRecords().find(({ status }) => status === 'active');
  const route = walk && findRoute(session, walk.routeId);
  if (!route) return;
  const { position } = session.positionStore.getState();
  await prefetchForecasts(session, route, getLastKnownKm(walk, position));
}
