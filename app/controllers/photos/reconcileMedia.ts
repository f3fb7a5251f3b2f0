import { isMediaUploaded, type MediaCollection, type Photo, type Stamp } from '@vieira/core';
import type { RecordState } from '../../stores/createRecordStore';
import { runInBackground } from '../runtime/toasts';
import type { Session } from '../session/Session';
import { deleteLocalMedia, getMediaPath } from './localMedia';
import { getMediaUploadKey, scheduleMediaUpload } from './uploadMedia';

type MediaRecordState = RecordState<Photo | Stamp>;

/** Does nothing for a record from another phone, which uploads the files itself. */
async function scheduleUploadIfLocal(session: Session, collection: MediaCollection, id: string) {
  const path = getMediaPath(session.userId, { collection, recordId: id, variant: 'image' });
  if (await session.services.fileStore.findUri(path)) {
    await scheduleMediaUpload(session, collection, id);
  }
}

/** Repairs the queue after the process ended between a record's write and its upload's. */
export async function repairUploadQueue(
  session: Session,
  collection: MediaCollection,
): Promise<void> {
  const { records, deletedIds }: MediaRecordState = session.records[collection].store.getState();
  const { operations } = session.queue.store.getState();
  const isQueued = (id: string) => operations.has(getMediaUploadKey(collection, id));

  for (const id of deletedIds) {
    if (isQueued(id)) await session.queue.removeOperation(getMediaUploadKey(collection, id));
  }
  for (const record of records.values()) {
    if (!isMediaUploaded(record) && !isQueued(record.id)) {
      await scheduleUploadIfLocal(session, collection, record.id);
    }
  }
}

async function applyRecordChanges(
  session: Session,
  collection: MediaCollection,
  state: MediaRecordState,
  previousState: MediaRecordState,
): Promise<void> {
  for (const [id, previousRecord] of previousState.records) {
    const record = state.records.get(id);
    if (!record) {
      await deleteLocalMedia(session, collection, id);
      await session.queue.removeOperation(getMediaUploadKey(collection, id));
    } else if (isMediaUploaded(previousRecord) && !isMediaUploaded(record)) {
      // Another phone edited the record before it received the URL, and its version won.
      await scheduleUploadIfLocal(session, collection, id);
    }
  }
}

/** Keeps files and queued uploads consistent with the records, whichever phone changes them. */
export function watchMediaRecords(session: Session, collection: MediaCollection): void {
  session.addCleanup(
    session.records[collection].store.subscribe(
      (state: MediaRecordState, previousState: MediaRecordState) =>
        runInBackground(
          session.runtime,
          applyRecordChanges(session, collection, state, previousState),
        ),
    ),
  );
}
