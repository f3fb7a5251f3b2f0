import {
  getFailureKind,
  ownedRecordSchema,
  type OwnedCollection,
  type OwnedRecord,
} from '@vieira/core';
import { pickBy } from 'es-toolkit';
import * as full from 'firebase/firestore';
import {
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import { awaitResponse } from '../firebase/awaitResponse';
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import { watchQuery } from '../firebase/watchQuery';
import type { RecordBackend, RemoteRecord } from './RecordBackend';

/** The server creates these records, and their owner may change only the listed fields. */
const OWNER_FIELDS: Partial<Record<OwnedCollection, string[]>> = {
  followInvites: ['status', 'updatedAt', 'syncedAt'],
  encouragements: ['readAt', 'updatedAt', 'syncedAt'],
};

function createDocument({ id, ...fields }: OwnedRecord) {
  return { ...fields, deleted: false, syncedAt: serverTimestamp() };
}

function parseDocument(id: string, document: full.DocumentData): RemoteRecord {
  const { deleted, syncedAt, ...fields } = document as {
    deleted: boolean;
    syncedAt: full.Timestamp;
  };
  return { id, syncedAt: syncedAt.toMillis(), data: deleted ? null : { ...fields, id } };
}

export function createFirestoreRecordBackend({
  firestore,
  liteFirestore,
}: FirebaseClients): RecordBackend {
  /** Makes `walk` the user's one active walk, pausing the previous one in the same batch. */
  async function activateWalk(walk: OwnedRecord): Promise<void> {
    const batch = writeBatch(liteFirestore);
    const userReference = doc(liteFirestore, 'users', walk.ownerId);
    const previousId: unknown = (await getDoc(userReference)).get('activeWalkId');
    if (typeof previousId === 'string' && previousId !== walk.id) {
      const previous = await getDoc(doc(liteFirestore, 'walks', previousId));
      if (previous.get('status') === 'active') {
        const { updatedAt } = ownedRecordSchema.parse({ ...previous.data(), id: previousId });
        batch.update(previous.ref, {
          status: 'paused',
          updatedAt: Math.max(updatedAt + 1, walk.updatedAt),
          syncedAt: serverTimestamp(),
        });
      }
    }
    batch.update(userReference, { activeWalkId: walk.id });
    await batch.set(doc(liteFirestore, 'walks', walk.id), createDocument(walk)).commit();
  }

  return {
    async writeRecord(collection, record) {
      const reference = doc(liteFirestore, collection, record.id);
      const document = createDocument(record);
      const ownerFields = OWNER_FIELDS[collection];
      if (ownerFields) {
        const changes = pickBy(document, (_value, field) => ownerFields.includes(field));
        return awaitResponse(updateDoc(reference, changes));
      }
      try {
        await awaitResponse(setDoc(reference, document));
      } catch (error) {
        // Attempting the plain write first keeps each progress update at one request.
        const isActiveWalk = 'status' in record && record.status === 'active';
        if (!isActiveWalk || getFailureKind(error) !== 'denied') throw error;
        await awaitResponse(activateWalk(record));
      }
    },

    deleteRecord(collection, id, ownerId) {
      const tombstone = { ownerId, deleted: true, syncedAt: serverTimestamp() };
      return awaitResponse(setDoc(doc(liteFirestore, collection, id), tombstone));
    },

    async fetchRecord(collection, id) {
      const snapshot = await awaitResponse(getDoc(doc(liteFirestore, collection, id)));
      return snapshot.exists() ? parseDocument(id, snapshot.data()) : null;
    },

    watchRecords({ collection, ownerId, syncedAfter }, onData, onError) {
      const query = full.query(
        full.collection(firestore, collection),
        full.where('ownerId', '==', ownerId),
        full.where('syncedAt', '>', full.Timestamp.fromMillis(syncedAfter)),
      );
      // `docChanges` would omit the changes of the unconfirmed snapshots that `watchQuery` skips.
      const deliveredVersions = new Map<string, string>();
      const getVersion = (document: full.QueryDocumentSnapshot) => String(document.get('syncedAt'));
      const deliverChanges = (snapshot: full.QuerySnapshot) => {
        const changedDocuments = snapshot.docs.filter(
          (document) => deliveredVersions.get(document.id) !== getVersion(document),
        );
        for (const document of changedDocuments) {
          deliveredVersions.set(document.id, getVersion(document));
        }
        onData(changedDocuments.map((document) => parseDocument(document.id, document.data())));
      };
      return watchQuery(query, deliverChanges, onError);
    },
  };
}
