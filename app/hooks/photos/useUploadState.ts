import { getMediaCollection, type Photo, type Stamp } from '@vieira/core';
import { listUploadKeys } from '../../controllers/photos/uploadMedia';
import type { Session } from '../../controllers/session/Session';
import type { SyncOperation } from '../../controllers/sync/syncOperation';
import { useIsOnline } from '../useRuntime';
import { useSessionStore } from '../useSession';

export type UploadState = 'uploading' | 'waiting' | 'failed';

const getQueueStore = (session: Session) => session.queue.store;

function getUploadState(
  operations: ReadonlyMap<string, SyncOperation>,
  record: Photo | Stamp,
  isOnline: boolean,
): UploadState | null {
  const keys = listUploadKeys(getMediaCollection(record), record.id);
  if (!keys.some((key) => operations.has(key))) return null;
  if (keys.some((key) => operations.get(key)?.hasFailed)) return 'failed';
  return isOnline ? 'uploading' : 'waiting';
}

/** Returns null when this phone has nothing left to upload for `record`. */
export function useUploadState(record: Photo | Stamp): UploadState | null {
  const isOnline = useIsOnline();
  return useSessionStore(getQueueStore, ({ operations }) =>
    getUploadState(operations, record, isOnline),
  );
}

export function useUploadCount(records: readonly (Photo | Stamp)[], state: UploadState): number {
  const isOnline = useIsOnline();
  const count = useSessionStore(getQueueStore, ({ operations }) =>
    operations.size === 0
      ? 0
      : records.filter((record) => getUploadState(operations, record, isOnline) === state).length,
  );
  return count ?? 0;
}
