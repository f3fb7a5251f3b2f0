import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';

/** Android's defaults. The app raises the total, so staying under these leaves a wide margin. */
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Set it to 0 to simulate a full disk. */
  capacityBytes: number;
  writtenBytes: number;
}

/** In-memory AsyncStorage with Android's size limits. */
export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  const measureEntry = (key: string, value = values.get(key)) =>
    value === undefined ? 0 : Buffer.byteLength(key + value);
  let usedBytes = 0;

  const storage: FakeStorage = {
    values,
    capacityBytes: MAX_TOTAL_BYTES,
    writtenBytes: 0,
    getAllKeys: () => Promise.resolve([...values.keys()]),
    multiGet: (keys) =>
      keys.some((key) => measureEntry(key) > MAX_VALUE_BYTES)
        ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
        : Promise.resolve(keys.map((key) => [key, values.get(key) ?? null] as const)),
    setItem(key, value) {
      const nextUsedBytes = usedBytes - measureEntry(key) + measureEntry(key, value);
      if (nextUsedBytes > storage.capacityBytes) {
        return Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'));
      }
      usedBytes = nextUsedBytes;
      storage.writtenBytes += measureEntry(key, value);
      values.set(key, value);
      return Promise.resolve();
    },
    multiRemove(keys) {
      for (const key of keys) {
        usedBytes -= measureEntry(key);
        values.delete(key);
      }
      return Promise.resolve();
    },
  };
  return storage;
}
