import { buildCustomRouteFields, type DefaultRouteNames, type RouteDraft } from '@vieira/core';
import { isEqual, pick } from 'es-toolkit';
import type { Session } from '../session/Session';
import { getRestoreStore } from '../sync/pullRecords';

/** Also true while the walks are being restored, because one that is still missing may use it. */
function isRouteInUse(session: Session, routeId: string): boolean {
  return (
    getRestoreStore(session).getState().pendingCollections.includes('walks') ||
    session.records.walks.listRecords().some((walk) => walk.routeId === routeId)
  );
}

/**
 * Saves a draft and returns the route's id. An edit of a route in use becomes a new route, so that
 * its walks keep their line. Throws a refusal with one of `ROUTE_DRAFT_REFUSAL_REASONS`.
 */
export async function saveCustomRoute(
  session: Session,
  draft: RouteDraft,
  defaultNames: DefaultRouteNames,
): Promise<string> {
  const { routes } = session.records;
  const { clock, createId } = session.services;
  const fields = buildCustomRouteFields(draft, defaultNames);
  const savedRoute = routes.getRecord(draft.routeId ?? '');

  if (savedRoute && !savedRoute.isArchived) {
    const isUnchanged = isEqual(pick(savedRoute, ['name', 'startName', 'stages']), fields);
    if (isUnchanged || !isRouteInUse(session, savedRoute.id)) {
      await routes.updateRecord(savedRoute.id, fields);
      return savedRoute.id;
    }
  }

  const id = createId();
  await routes.createRecord({ ...fields, id, isArchived: false, createdAt: clock.getTime() });
  if (savedRoute) await routes.updateRecord(savedRoute.id, { isArchived: true });
  return id;
}

/** Archives a route, because another phone may have a walk on it that is not uploaded yet. */
export function deleteCustomRoute({ records }: Session, routeId: string): Promise<void> {
  return records.routes.updateRecord(routeId, { isArchived: true });
}
