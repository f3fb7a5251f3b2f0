import { useSessionStore } from './useSession';

export type SyncStatus = 'synced' | 'pending' | 'failed';

/** Returns the state of the queued operation with `key`, such as `getRecordKey('places', id)`. */
export function useSyncStatus(key: string): SyncStatus {
  const operation = useSessionStore(
    (session) => session.queue.store,
    (state) => state.operations.get(key),
  );
  if (!operation) return 'synced';
  return operation.hasFailed ? 'failed' : 'pending';
}
