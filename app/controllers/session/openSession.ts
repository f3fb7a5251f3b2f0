import type { User } from '@vieira/core';
import { createStore } from 'zustand/vanilla';
import type { Account } from '../../services/auth/AuthService';
import {
  createScopedStorage,
  type ScopedStorage,
} from '../../services/storage/createScopedStorage';
import { createRecordStores } from '../../stores/createRecordStores';
import { createCleanupList } from '../runtime/createCleanupList';
import type { Runtime } from '../runtime/Runtime';
import { reportFailures } from '../runtime/toasts';
import { createSyncQueue } from '../sync/createSyncQueue';
import { sendOperation } from '../sync/defineOperation';
import { scheduleRecordUpload } from '../sync/uploadRecord';
import type { Session, WalkPosition } from './Session';
import { getPendingUserSettings } from './userSettings';

export function getUserStorage({ services }: Runtime, userId: string): ScopedStorage {
  return createScopedStorage(services, `users/${userId}`);
}

/** Loads an account's local data, starts every feature and publishes the session. */
export async function openSession(
  runtime: Runtime,
  account: Account,
  user: User,
): Promise<Session> {
  const { services } = runtime;
  const { addCleanup, runCleanups } = createCleanupList();
  const storage = getUserStorage(runtime, account.userId);
  let hasStarted = false;

  const queue = await createSyncQueue({
    storage,
    clock: services.clock,
    canSend: () => hasStarted && runtime.deviceStore.getState().isOnline,
    sendOperation: (operation) => sendOperation(session, operation),
  });
  addCleanup(queue.stopQueue);

  const session: Session = {
    ...account,
    runtime,
    services,
    storage,
    queue,
    records: await createRecordStores({
      ownerId: account.userId,
      storage,
      clock: services.clock,
      scheduleUpload: (collection, id, record) =>
        scheduleRecordUpload(queue, collection, id, record),
    }),
    userStore: createStore(() => ({ ...user, ...getPendingUserSettings(queue) })),
    positionStore: createStore<{ position: WalkPosition | null }>(() => ({ position: null })),
    addCleanup,
    closeSession: runCleanups,
  };

  for (const feature of runtime.features) {
    await reportFailures(runtime, () => feature.startSession?.(session));
  }
  hasStarted = true;
  runtime.sessionStore.setState({ session });
  void queue.flushOperations();
  return session;
}
