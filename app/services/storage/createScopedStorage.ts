import { AppError } from '@vieira/core';
import { attempt } from 'es-toolkit';
import * as z from 'zod';
import type { KeyValueStorage } from './KeyValueStorage';

const FORMAT_VERSION = 1;
const UNREADABLE_PREFIX = 'unreadable/';

/** Versioned, validated JSON values under one key prefix. */
export interface ScopedStorage {
  readValue: <Value>(key: string, schema: z.ZodType<Value>) => Promise<Value | null>;
  /** Reads every value whose key starts with `keyPrefix`, in key order. */
  readValues: <Value>(keyPrefix: string, schema: z.ZodType<Value>) => Promise<Value[]>;
  /** Rejects with a `storage` failure, for example when the disk is full. */
  writeValue: (key: string, value: unknown) => Promise<void>;
  removeValue: (key: string) => Promise<void>;
  removeValues: (keyPrefix: string) => Promise<void>;
  /** Counts the values that failed validation. They are kept under a separate key. */
  countUnreadableValues: () => Promise<number>;
}

export function createScopedStorage(
  { storage, createId }: { storage: KeyValueStorage; createId: () => string },
  scope: string,
): ScopedStorage {
  const getFullKey = (key: string) => `${scope}/${key}`;

  async function listFullKeys(keyPrefix: string): Promise<string[]> {
    const fullPrefix = getFullKey(keyPrefix);
    return (await storage.getAllKeys()).filter((key) => key.startsWith(fullPrefix)).sort();
  }

  async function quarantineValue(fullKey: string, text: string): Promise<void> {
    await storage.setItem(getFullKey(`${UNREADABLE_PREFIX}${createId()}/${fullKey}`), text);
    await storage.multiRemove([fullKey]);
  }

  async function readFullKeys<Value>(fullKeys: string[], schema: z.ZodType<Value>) {
    const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
    const values: Value[] = [];
    for (const [fullKey, text] of fullKeys.length > 0 ? await storage.multiGet(fullKeys) : []) {
      if (text === null) continue;
      const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(text)));
      if (envelope) values.push(envelope.value);
      else await quarantineValue(fullKey, text);
    }
    return values;
  }

  return {
    readValue: async (key, schema) => (await readFullKeys([getFullKey(key)], schema))[0] ?? null,
    readValues: async (keyPrefix, schema) => readFullKeys(await listFullKeys(keyPrefix), schema),
    async writeValue(key, value) {
      try {
        await storage.setItem(getFullKey(key), JSON.stringify({ version: FORMAT_VERSION, value }));
      } catch (cause) {
        throw new AppError('storage', `Cannot write key "${getFullKey(key)}"`, { cause });
      }
    },
    removeValue: (key) => storage.multiRemove([getFullKey(key)]),
    async removeValues(keyPrefix) {
      const fullKeys = await listFullKeys(keyPrefix);
      // AsyncStorage on Android rejects an empty key list.
      if (fullKeys.length > 0) await storage.multiRemove(fullKeys);
    },
    countUnreadableValues: async () => (await listFullKeys(UNREADABLE_PREFIX)).length,
  };
}
