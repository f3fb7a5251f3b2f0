import { findCurrentWalk, type OwnedCollection, type Route, type Walk } from '@vieira/core';
import { useMemo } from 'react';
import { expandCustomRoute } from '../controllers/session/findRoute';
import { getRestoreStore } from '../controllers/sync/pullRecords';
import type { RecordTypes, WalkChildCollection } from '../stores/createRecordStores';
import { useIsOnline, useServices } from './useRuntime';
import { useSessionStore } from './useSession';

/** Returns the user's records in no particular order, or none for a guest. */
export function useRecords<Collection extends OwnedCollection>(
  collection: Collection,
): RecordTypes[Collection][] {
  const records = useSessionStore(
    (session) => session.records[collection].store,
    (state) => state.records,
  );
  return useMemo(() => [...(records?.values() ?? [])], [records]);
}

export function useRecord<Collection extends OwnedCollection>(
  collection: Collection,
  id: string | null | undefined,
): RecordTypes[Collection] | null {
  return useSessionStore(
    (session) => session.records[collection].store,
    (state) => state.records.get(id ?? '') ?? null,
  );
}

export function useWalkRecords<Collection extends WalkChildCollection>(
  collection: Collection,
  walkId: string | undefined,
): RecordTypes[Collection][] {
  const records = useRecords(collection);
  return useMemo(() => records.filter((record) => record.walkId === walkId), [records, walkId]);
}

/** Returns the active walk, or else the most recently paused one. */
export function useCurrentWalk(): Walk | null {
  return findCurrentWalk(useRecords('walks'));
}

/** Returns a catalog route or one of the user's own routes. */
export function useRouteById(routeId: string | null | undefined): Route | null {
  const { catalog } = useServices();
  const customRoute = useRecord('routes', routeId);
  return catalog.getRoute(routeId ?? '') ?? (customRoute && expandCustomRoute(customRoute));
}

/** True while a new phone is receiving `collection` for the first time. */
export function useIsRestoring(collection: OwnedCollection): boolean {
  const isPending = useSessionStore(getRestoreStore, (state) =>
    state.pendingCollections.includes(collection),
  );
  return useIsOnline() && isPending === true;
}
