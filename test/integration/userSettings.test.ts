import { isRetryableFailure } from '@vieira/core';
import { getAdminClients } from '../../dev/adminClients';
import { seedAccount } from '../../dev/seed/seedRecords';
import { startEmulatorSession } from '../utils/startEmulatorSession';

const admin = getAdminClients();

/** Delays the next Firestore commit until `task` has finished. */
function delayNextCommit(task: () => Promise<void>): void {
  const originalFetch = fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (typeof url === 'string' && url.includes(':commit')) {
      fetchSpy.mockRestore();
      await task();
    }
    return originalFetch(url, options);
  });
}

/** Turns visibility on with a request that reaches the server after one that turns it off. */
async function sendLateUpdate() {
  const account = await seedAccount(admin);
  const { services } = await startEmulatorSession(account);
  const setVisibility = (visibleOnTrail: boolean) =>
    services.userBackend.updateUser(account.userId, { visibleOnTrail });
  delayNextCommit(() => setVisibility(false));
  const failure = await setVisibility(true).catch((error: unknown) => error);
  return { failure, user: await admin.firestore.doc(`users/${account.userId}`).get() };
}

it('keeps a user hidden when an earlier update arrives late', async () => {
  const { user } = await sendLateUpdate();
  expect(user.get('visibleOnTrail')).toBe(false);
});

it('lets the queue retry an update that conflicts with another write', async () => {
  const { failure } = await sendLateUpdate();
  expect(isRetryableFailure(failure)).toBe(true);
});
