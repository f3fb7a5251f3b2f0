import { AppError, type OwnedCollection, type OwnedRecord } from '@vieira/core';
import type { RecordBackend, RemoteRecord } from '../../app/services/records/RecordBackend';

interface StoredRecord extends RemoteRecord {
  collection: OwnedCollection;
  ownerId: string;
  data: OwnedRecord | null;
}

export interface FakeRecordBackend extends RecordBackend {
  /** Lists the records that are not deleted. */
  listRecords: (collection: OwnedCollection) => OwnedRecord[];
}

/** In-memory server with the tombstone, version and parent rules of `firestore.rules`. */
export function createFakeRecordBackend(): FakeRecordBackend {
  const documents = new Map<string, StoredRecord>();
  const listeners = new Set<(documents: StoredRecord[]) => void>();

  function saveDocument(fields: Omit<StoredRecord, 'syncedAt'>): Promise<void> {
    const document = { ...fields, syncedAt: Date.now() };
    documents.set(`${fields.collection}/${fields.id}`, document);
    for (const listener of listeners) listener([document]);
    return Promise.resolve();
  }

  function isWriteAllowed(collection: OwnedCollection, record: OwnedRecord): boolean {
    const existing = documents.get(`${collection}/${record.id}`);
    if (existing && (!existing.data || existing.data.updatedAt > record.updatedAt)) return false;
    const walkId = 'walkId' in record ? record.walkId : null;
    return typeof walkId !== 'string' || Boolean(documents.get(`walks/${walkId}`)?.data);
  }

  return {
    listRecords: (collection) =>
      [...documents.values()].flatMap((document) =>
        document.collection === collection && document.data ? [document.data] : [],
      ),
    writeRecord: (collection, record) =>
      isWriteAllowed(collection, record)
        ? saveDocument({ collection, id: record.id, ownerId: record.ownerId, data: record })
        : Promise.reject(new AppError('denied', `Write to ${collection}/${record.id} denied`)),
    deleteRecord: (collection, id, ownerId) =>
      saveDocument({ collection, id, ownerId, data: null }),
    fetchRecord: (collection, id) => Promise.resolve(documents.get(`${collection}/${id}`) ?? null),
    watchRecords(query, onData) {
      const isMatch = ({ collection, ownerId, syncedAt }: StoredRecord) =>
        collection === query.collection &&
        ownerId === query.ownerId &&
        syncedAt > query.syncedAfter;
      const listener = (changed: StoredRecord[]) => {
        if (changed.some(isMatch)) onData(changed);
      };
      onData([...documents.values()].filter(isMatch));
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
