import type { Clock, OwnedCollection, OwnedRecord } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RemoteRecord } from '../services/records/RecordBackend';
import type { ScopedStorage } from '../services/storage/createScopedStorage';

export interface RecordState<Item> {
  records: ReadonlyMap<string, Item>;
  deletedIds: ReadonlySet<string>;
}

type RecordFields<Item> = Omit<Item, 'ownerId' | 'updatedAt'>;
type RecordChanges<Item> = Partial<Omit<Item, keyof OwnedRecord>>;

/** The phone's copy of one collection. A change is durable before it appears in `store`. */
export interface RecordStore<Item extends OwnedRecord> {
  store: StoreApi<RecordState<Item>>;
  getRecord: (id: string) => Item | null;
  listRecords: () => Item[];
  isDeleted: (id: string) => boolean;
  /** Does nothing if `fields.id` exists or was deleted, so a repeated call is harmless. */
  createRecord: (fields: RecordFields<Item>) => Promise<void>;
  /** Does nothing if the record is missing or deleted. */
  updateRecord: (id: string, changes: RecordChanges<Item>) => Promise<void>;
  deleteRecords: (ids: readonly string[]) => Promise<void>;
  /** Applies server copies. A tombstone always wins; otherwise the higher `updatedAt` does. */
  mergeRemoteRecords: (remoteRecords: readonly RemoteRecord[]) => Promise<void>;
  /** Replaces the local copy, or its tombstone, with the server copy. */
  restoreRemoteRecord: (remoteRecord: RemoteRecord) => Promise<void>;
  /** Resolves when the changes requested so far are applied. */
  waitForWrites: () => Promise<void>;
}

export interface RecordStoreDependencies {
  ownerId: string;
  storage: ScopedStorage;
  clock: Clock;
  /** Durably schedules the upload of a record, or of its tombstone when `record` is null. */
  scheduleUpload: (
    collection: OwnedCollection,
    id: string,
    record: OwnedRecord | null,
  ) => Promise<void>;
}

export async function createRecordStore<Item extends OwnedRecord>(
  { ownerId, storage, clock, scheduleUpload }: RecordStoreDependencies,
  collection: OwnedCollection,
  schema: z.ZodType<Item>,
): Promise<RecordStore<Item>> {
  /** A null `record` is a tombstone. */
  interface Entry {
    id: string;
    record: Item | null;
  }
  const keyPrefix = `records/${collection}/`;
  const mutex = new Mutex();
  const store = createStore<RecordState<Item>>(() => ({
    records: new Map(),
    deletedIds: new Set(),
  }));
  const getRecord = (id: string) => store.getState().records.get(id) ?? null;
  const isDeleted = (id: string) => store.getState().deletedIds.has(id);

  function publishEntries(entries: readonly Entry[]): void {
    if (entries.length === 0) return;
    const records = new Map(store.getState().records);
    const deletedIds = new Set(store.getState().deletedIds);
    for (const { id, record } of entries) {
      if (record) {
        records.set(id, record);
        deletedIds.delete(id);
      } else {
        records.delete(id);
        deletedIds.add(id);
      }
    }
    store.setState({ records, deletedIds });
  }

  async function saveEntries(entries: readonly Entry[]): Promise<void> {
    await Promise.all(entries.map((entry) => storage.writeValue(keyPrefix + entry.id, entry)));
    publishEntries(entries);
  }

  // The upload is scheduled first and reads the record when it runs. A crash between the two
  // writes then repeats an upload, whereas the opposite order would never send the change.
  async function saveLocalChanges(entries: readonly Entry[]): Promise<void> {
    await Promise.all(entries.map(({ id, record }) => scheduleUpload(collection, id, record)));
    await saveEntries(entries);
  }

  function selectRemoteChange({ id, data }: RemoteRecord): Entry[] {
    if (isDeleted(id)) return [];
    if (data === null) return [{ id, record: null }];
    const record = schema.safeParse(data).data;
    const localRecord = getRecord(id);
    if (!record || isEqual(record, localRecord)) return [];
    return localRecord && localRecord.updatedAt > record.updatedAt ? [] : [{ id, record }];
  }

  const entrySchema = z.object({ id: z.string(), record: schema.nullable() });
  publishEntries(await storage.readValues(keyPrefix, entrySchema));

  return {
    store,
    getRecord,
    isDeleted,
    listRecords: () => [...store.getState().records.values()],
    createRecord: (fields) =>
      mutex.runExclusive(async () => {
        const record = schema.parse({ ...fields, ownerId, updatedAt: clock.getTime() });
        if (getRecord(record.id) || isDeleted(record.id)) return;
        await saveLocalChanges([{ id: record.id, record }]);
      }),
    updateRecord: (id, changes) =>
      mutex.runExclusive(async () => {
        const current = getRecord(id);
        if (!current) return;
        const record = schema.parse({ ...current, ...changes });
        if (isEqual(record, current)) return;
        const updatedAt = Math.max(clock.getTime(), current.updatedAt + 1);
        await saveLocalChanges([{ id, record: { ...record, updatedAt } }]);
      }),
    deleteRecords: (ids) =>
      mutex.runExclusive(() =>
        saveLocalChanges(ids.filter((id) => !isDeleted(id)).map((id) => ({ id, record: null }))),
      ),
    mergeRemoteRecords: (remoteRecords) =>
      mutex.runExclusive(() => saveEntries(remoteRecords.flatMap(selectRemoteChange))),
    restoreRemoteRecord: ({ id, data }) =>
      mutex.runExclusive(() => saveEntries([{ id, record: data && schema.parse(data) }])),
    waitForWrites: () => mutex.waitForUnlock(),
  };
}
