import {
  MEDIA_COLLECTIONS,
  MEDIA_VARIANTS,
  type MediaCollection,
  type MediaReference,
  type OwnedCollection,
} from '@vieira/core';
import * as z from 'zod';
import type { Session } from '../session/Session';
import { defineOperation } from '../sync/defineOperation';
import { getRecordKey } from '../sync/uploadRecord';
import { getMediaPath } from './localMedia';

/** Returns the queue key of the upload of a record's image and thumbnail. */
export function getMediaUploadKey(collection: MediaCollection, id: string): string {
  return `media/${collection}/${id}`;
}

async function uploadFile({ services, userId }: Session, reference: MediaReference) {
  const bytes = await services.fileStore.readFile(getMediaPath(userId, reference));
  return services.mediaStore.upload({ ...reference, ownerId: userId, bytes });
}

export const uploadMediaOperation = defineOperation({
  type: 'uploadMedia',
  payloadSchema: z.object({ collection: z.enum(MEDIA_COLLECTIONS), id: z.string() }),

  async send(session, { collection, id }) {
    const { records } = session;
    if (!records[collection].getRecord(id)) return;
    await uploadFile(session, { collection, recordId: id, variant: 'thumbnail' });
    if (records[collection].isDeleted(id)) return;
    const url = await uploadFile(session, { collection, recordId: id, variant: 'image' });
    if (collection === 'photos') await records.photos.updateRecord(id, { url });
    else await records.stamps.updateRecord(id, { photoUrl: url });
  },

  discard: (session, { collection, id }) => session.records[collection].deleteRecords([id]),
});

export function scheduleMediaUpload(
  session: Session,
  collection: MediaCollection,
  id: string,
): Promise<void> {
  return uploadMediaOperation.enqueue(session, {
    key: getMediaUploadKey(collection, id),
    payload: { collection, id },
    priority: 'bulk',
    dependsOn: [getRecordKey(collection, id)],
  });
}

/** Returns the keys of the operations that put a record and its files on the server. */
export function listUploadKeys(collection: MediaCollection, id: string): string[] {
  return [getRecordKey(collection, id), getMediaUploadKey(collection, id)];
}

export async function retryFailedUploads(
  { queue }: Session,
  collection: MediaCollection,
  ids: readonly string[],
): Promise<void> {
  for (const key of ids.flatMap((id) => listUploadKeys(collection, id))) {
    if (queue.store.getState().operations.get(key)?.hasFailed) await queue.retryOperation(key);
  }
}

/** Runs after the tombstone is on the server, where the rules then refuse any late upload. */
export async function eraseRemoteMedia(
  session: Session,
  collection: OwnedCollection,
  recordId: string,
): Promise<void> {
  if (collection !== 'photos' && collection !== 'stamps') return;
  const { mediaStore } = session.services;
  const urls = MEDIA_VARIANTS.map((variant) =>
    mediaStore.getUrl({ collection, recordId, variant }),
  );
  await Promise.all(urls.map((url) => mediaStore.remove(url)));
}
