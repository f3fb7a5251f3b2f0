import { AppError } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { addWalk, startRuntime, startSession } from '../../../test/utils/startRuntime';
import { signOut } from './sessionLifecycle';
import { updateUserSettings } from './userSettings';

async function startOfflineSession() {
  const services = createTestServices();
  const session = await startSession(services);
  services.connectivity.setOnline(false);
  const { walk } = await addWalk(session, { status: 'planned' });
  return { services, session, walk };
}

it('restores the session before Auth answers', async () => {
  const { services, session } = await startOfflineSession();
  session.runtime.stopRuntime();
  const runtime = await startRuntime({
    ...services,
    auth: { ...services.auth, subscribe: () => noop },
  });
  expect(runtime.sessionStore.getState().session?.userId).toBe('anna');
});

it('shows the next account none of the previous records', async () => {
  const { services, session } = await startOfflineSession();
  await signOut(session);
  expect((await startSession(services, 'Ben')).records.walks.listRecords()).toEqual([]);
});

it('sends unsynced work when its account signs in again', async () => {
  const { services, session, walk } = await startOfflineSession();
  await signOut(session);
  services.connectivity.setOnline(true);
  await startSession(services);
  await flushPromises();
  expect(services.recordBackend.listRecords('walks')).toMatchObject([{ id: walk.id }]);
});

it('sends the work that a revoked session was denied when its account signs in again', async () => {
  const services = createTestServices();
  const denial = new AppError('denied', 'Session revoked');
  jest.spyOn(services.recordBackend, 'writeRecord').mockRejectedValueOnce(denial);
  const session = await startSession(services);
  const { walk } = await addWalk(session, { status: 'planned' });
  await flushPromises();
  await signOut(session);
  await startSession(services);
  await flushPromises();
  expect(services.recordBackend.listRecords('walks')).toMatchObject([{ id: walk.id }]);
});

it('ends the session when its credentials are revoked', async () => {
  const { services, session } = await startOfflineSession();
  await services.auth.signOut();
  await flushPromises();
  expect(session.runtime.sessionStore.getState().session).toBeNull();
});

it('keeps an offline settings change across a restart', async () => {
  const { services, session } = await startOfflineSession();
  await updateUserSettings(session, { displayName: 'Annika' });
  session.runtime.stopRuntime();
  expect((await startSession(services)).userStore.getState().displayName).toBe('Annika');
});
