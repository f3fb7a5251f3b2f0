import { noop } from 'es-toolkit';
import type * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ScopedStorage } from '../services/storage/createScopedStorage';
import { memoizePerOwner } from './memoizePerOwner';

interface StoreOwner {
  storage: ScopedStorage;
  addCleanup: (cleanup: () => void) => void;
}

/**
 * Defines a store that is copied to storage after each change, once `restoreStore` has run. A
 * failed write is ignored, so it suits caches and preferences, not data that exists nowhere else.
 */
export function definePersistedStore<State extends object>(
  key: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
) {
  const getStore = memoizePerOwner((_owner: StoreOwner) => createStore<State>(() => initialState));

  async function restoreStore(owner: StoreOwner): Promise<void> {
    const store = getStore(owner);
    store.setState((await owner.storage.readValue(key, schema)) ?? initialState);
    owner.addCleanup(
      store.subscribe((state) => void owner.storage.writeValue(key, state).catch(noop)),
    );
  }

  return { getStore, restoreStore };
}
