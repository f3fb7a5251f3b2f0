import { MINUTE_MS, OWNED_COLLECTIONS, type OwnedCollection } from '@vieira/core';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RemoteRecord } from '../../services/records/RecordBackend';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';
import { watchWhileConnected } from './watchWhileConnected';

/** A write can commit after one with a later server timestamp, so each pull overlaps the last. */
const CURSOR_OVERLAP_MS = MINUTE_MS;

/** Lists the collections that this phone has never received from the server. */
export const getRestoreStore = memoizePerOwner((_session: Session) =>
  createStore<{ pendingCollections: readonly OwnedCollection[] }>(() => ({
    pendingCollections: OWNED_COLLECTIONS,
  })),
);

function markRestored(session: Session, collection: OwnedCollection): void {
  getRestoreStore(session).setState(({ pendingCollections }) => ({
    pendingCollections: pendingCollections.filter((pending) => pending !== collection),
  }));
}

/** Applies the server's changes to `collection` for as long as the session is open. */
export async function pullRecords(session: Session, collection: OwnedCollection): Promise<void> {
  const { storage, services, userId } = session;
  const cursorKey = `cursors/${collection}`;
  let cursor = await storage.readValue(cursorKey, z.number());
  if (cursor !== null) markRestored(session, collection);

  async function applyChanges(remoteRecords: RemoteRecord[]): Promise<void> {
    await session.records[collection].mergeRemoteRecords(remoteRecords);
    cursor = remoteRecords.reduce(
      (latest, { syncedAt }) => Math.max(latest, syncedAt),
      cursor ?? 0,
    );
    await storage.writeValue(cursorKey, cursor);
    markRestored(session, collection);
  }

  session.addCleanup(
    watchWhileConnected(session.runtime, (onFailure) => {
      // Chained, so that the cursor never passes a batch that could not be stored.
      let previousBatch = Promise.resolve();
      return services.recordBackend.watchRecords(
        {
          collection,
          ownerId: userId,
          syncedAfter: Math.max(0, (cursor ?? 0) - CURSOR_OVERLAP_MS),
        },
        (remoteRecords) => {
          previousBatch = previousBatch.then(() => applyChanges(remoteRecords));
          previousBatch.catch(onFailure);
        },
        onFailure,
      );
    }),
  );
}
