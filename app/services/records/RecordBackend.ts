import type { AppError, OwnedCollection, OwnedRecord } from '@vieira/core';

export interface RemoteRecord {
  id: string;
  /** Server time of the last write. */
  syncedAt: number;
  /** The unvalidated record, or null for a tombstone. */
  data: object | null;
}

export interface RecordQuery {
  collection: OwnedCollection;
  ownerId: string;
  syncedAfter: number;
}

/** Server copies of a user's records. Every write is idempotent. */
export interface RecordBackend {
  /** Rejects as `denied` when the server has a tombstone or a higher `updatedAt`. */
  writeRecord: (collection: OwnedCollection, record: OwnedRecord) => Promise<void>;
  /** Replaces the record with a tombstone, whether or not the server has it. */
  deleteRecord: (collection: OwnedCollection, id: string, ownerId: string) => Promise<void>;
  fetchRecord: (collection: OwnedCollection, id: string) => Promise<RemoteRecord | null>;
  /** Calls `onData` with every match, then with each set of changed records. */
  watchRecords: (
    query: RecordQuery,
    onData: (records: RemoteRecord[]) => void,
    onError: (error: AppError) => void,
  ) => () => void;
}
