import { routeDraftSchema, type RouteDraft } from '@vieira/core';
import type { Runtime } from '../runtime/Runtime';

/** Stores one route's draft with the account. A guest's draft moves to the account that edits it. */
export function createDraftStorage(runtime: Runtime, routeId: string | null) {
  const key = `routeDrafts/${routeId ?? 'new'}`;
  const guestStorage = runtime.storage;
  const getCurrentStorage = () => runtime.sessionStore.getState().session?.storage ?? guestStorage;

  return {
    readDraft: async () =>
      (await guestStorage.readValue(key, routeDraftSchema)) ??
      getCurrentStorage().readValue(key, routeDraftSchema),
    writeDraft: async (draft: RouteDraft) => {
      const storage = getCurrentStorage();
      await storage.writeValue(key, draft);
      if (storage !== guestStorage) await guestStorage.removeValue(key);
    },
    removeDraft: async () => {
      await Promise.all([getCurrentStorage().removeValue(key), guestStorage.removeValue(key)]);
    },
  };
}
