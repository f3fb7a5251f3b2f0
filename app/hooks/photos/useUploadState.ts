import { getMediaCollection, type Photo, type Stamp } from '@vieira/core';
import { listUploadKeys } from '../../controllers/photos/uploadMedia';
import type { Session } from '../../controllers/session/Session';
import type { SyncOperation } from '../../controllers/sync/syncOperation';
import { useIsOnline } from '../useRuntime';
import { useSessionStore } from '../useSession';

export type UploadState = 'uploading' | 'waiting' | 'failed';

const getQueueStore = (session: Session) => session.queue.store;

function listUploads(
  operations: ReadonlyMap<string, SyncOperation>,
  record: Photo | Stamp,
): SyncOperation[] {
  const keys = listUploadKeys(getMediaCollection(record), record.id);
  return keys.flatMap((key) => operations.get(key) ?? []);
}

const hasFailed = (operation: SyncOperation) => operation.hasFailed;

/** Returns null when this phone has nothing left to upload for `record`. */
export function useUploadState(record: Photo | Stamp): UploadState | null {
  const isOnline = useIsOnline();
  return useSessionStore(getQueueStore, ({ operations }) => {
    const uploads = listUploads(operations, record);
    if (uploads.length === 0) return null;
    if (uploads.some(hasFailed)) return 'failed';
    return isOnline ? 'uploading' : 'waiting';
  });
}

export function useFailedUploadCount(records: readonly (Photo | Stamp)[]): number {
  const count = useSessionStore(getQueueStore, ({ operations }) => {
    // The queue is usually far shorter than `records`.
    if (![...operations.values()].some(hasFailed)) return 0;
    return records.filter((record) => listUploads(operations, record).some(hasFailed)).length;
  });
  return count ?? 0;
}
