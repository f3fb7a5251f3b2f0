import { userSchema, userSettingsSchema, type User, type UserSettings } from '@vieira/core';
import { Mutex } from 'async-mutex';
import type { ScopedStorage } from '../../services/storage/createScopedStorage';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { SyncQueue } from '../sync/createSyncQueue';
import { defineOperation } from '../sync/defineOperation';
import { watchWhileConnected } from '../sync/watchWhileConnected';
import type { Session } from './Session';

/** Storage key of the user document as last confirmed by the server, and queue key of its edits. */
export const USER_KEY = 'user';

const changesSchema = userSettingsSchema.partial();
const getUserMutex = memoizePerOwner((_session: Session) => new Mutex());

export function readStoredUser(storage: ScopedStorage): Promise<User | null> {
  return storage.readValue(USER_KEY, userSchema);
}

export function writeStoredUser(storage: ScopedStorage, user: User): Promise<void> {
  return storage.writeValue(USER_KEY, user);
}

export function getPendingUserSettings(queue: SyncQueue): Partial<UserSettings> {
  return changesSchema.parse(queue.store.getState().operations.get(USER_KEY)?.payload ?? {});
}

/** Stores fields that the server has confirmed. Edits still in the queue stay visible. */
export function receiveUserFields(session: Session, fields: Partial<User>): Promise<void> {
  const { storage, userStore, queue } = session;
  return getUserMutex(session).runExclusive(async () => {
    const user = { ...userStore.getState(), ...(await readStoredUser(storage)), ...fields };
    await writeStoredUser(storage, user);
    userStore.setState({ ...user, ...getPendingUserSettings(queue) });
  });
}

// Only changed fields are sent, so a phone with a stale copy cannot turn visibility back on.
export const uploadUserSettingsOperation = defineOperation({
  type: 'uploadUserSettings',
  payloadSchema: changesSchema,
  async send(session, changes) {
    await session.services.userBackend.updateUser(session.userId, changes);
    await receiveUserFields(session, changes);
  },
  async discard({ storage, userStore }) {
    userStore.setState((await readStoredUser(storage)) ?? {});
  },
});

export function updateUserSettings(
  session: Session,
  changes: Partial<UserSettings>,
): Promise<void> {
  return getUserMutex(session).runExclusive(async () => {
    const payload = changesSchema.parse({ ...getPendingUserSettings(session.queue), ...changes });
    await uploadUserSettingsOperation.enqueue(session, {
      key: USER_KEY,
      payload,
      priority: payload.visibleOnTrail === false ? 'urgent' : 'normal',
    });
    session.userStore.setState(payload);
  });
}

/** Applies the server's changes to the user document for as long as the session is open. */
export function pullUser(session: Session): void {
  session.addCleanup(
    watchWhileConnected(session.runtime, (onFailure) =>
      session.services.userBackend.watchUser(
        session.userId,
        (user) => void receiveUserFields(session, user).catch(onFailure),
        onFailure,
      ),
    ),
  );
}
