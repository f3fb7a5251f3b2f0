import {
  getFailureKind,
  OWNED_COLLECTIONS,
  walkSchema,
  type OwnedCollection,
  type OwnedRecord,
  type Walk,
} from '@vieira/core';
import { pick } from 'es-toolkit';
import * as z from 'zod';
import type { Session } from '../session/Session';
import type { SyncQueue } from './createSyncQueue';
import { defineOperation } from './defineOperation';

/** Returns the queue key of a record's upload. */
export function getRecordKey(collection: OwnedCollection, id: string): string {
  return `${collection}/${id}`;
}

function getParent(record: OwnedRecord): [collection: OwnedCollection, id: string] | null {
  if ('walkId' in record && typeof record.walkId === 'string') return ['walks', record.walkId];
  if ('routeId' in record && typeof record.routeId === 'string') return ['routes', record.routeId];
  return null;
}

async function pullRecord(session: Session, collection: OwnedCollection, id: string) {
  const remoteRecord = await session.services.recordBackend.fetchRecord(collection, id);
  if (remoteRecord) await session.records[collection].mergeRemoteRecords([remoteRecord]);
  return remoteRecord;
}

/** The server never reopens a finished walk, even for a copy with a higher `updatedAt`. */
function applyRemoteFinish({ records }: Session, finishedWalk: Walk): Promise<void> {
  const changes = pick(finishedWalk, ['status', 'finishedAt', 'finishDate', 'openStage']);
  return records.walks.updateRecord(finishedWalk.id, changes);
}

/** Returns true if another phone's edit or deletion explains why the server refused `record`. */
async function resolveConflict(
  session: Session,
  collection: OwnedCollection,
  record: OwnedRecord,
): Promise<boolean> {
  const remoteRecord = await pullRecord(session, collection, record.id);
  if (collection === 'walks') {
    const remoteWalk = walkSchema.safeParse(remoteRecord?.data).data;
    if (remoteWalk?.status === 'finished') await applyRemoteFinish(session, remoteWalk);
  }
  if (session.records[collection].getRecord(record.id) !== record) return true;
  const parent = getParent(record);
  if (parent?.[0] !== 'walks') return false;
  await pullRecord(session, ...parent);
  return session.records.walks.isDeleted(parent[1]);
}

export const recordReferenceSchema = z.object({
  collection: z.enum(OWNED_COLLECTIONS),
  id: z.string(),
});

export const uploadRecordOperation = defineOperation({
  type: 'uploadRecord',
  payloadSchema: recordReferenceSchema,

  async send(session, { collection, id }) {
    const { recordBackend } = session.services;
    const records = session.records[collection];
    await records.waitForWrites();
    if (records.isDeleted(id)) {
      await recordBackend.deleteRecord(collection, id, session.userId);
      for (const feature of session.runtime.features) {
        await feature.eraseAttachments?.(session, collection, id);
      }
      return;
    }
    const record = records.getRecord(id);
    if (!record) return;
    try {
      await recordBackend.writeRecord(collection, record);
    } catch (error) {
      const isDenied = getFailureKind(error) === 'denied';
      if (!isDenied || !(await resolveConflict(session, collection, record))) throw error;
    }
  },

  async discard(session, { collection, id }) {
    const remoteRecord = await session.services.recordBackend.fetchRecord(collection, id);
    if (remoteRecord) await session.records[collection].restoreRemoteRecord(remoteRecord);
    else await session.records[collection].deleteRecords([id]);
  },
});

export function scheduleRecordUpload(
  queue: SyncQueue,
  collection: OwnedCollection,
  id: string,
  record: OwnedRecord | null,
): Promise<void> {
  const parent = record && getParent(record);
  const isRevocation = collection === 'followInvites' || (collection === 'walks' && !record);
  return uploadRecordOperation.enqueue(
    { queue },
    {
      key: getRecordKey(collection, id),
      payload: { collection, id },
      priority: isRevocation ? 'urgent' : 'normal',
      dependsOn: parent ? [getRecordKey(...parent)] : [],
    },
  );
}
