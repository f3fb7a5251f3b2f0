import { AppError, HOUR_MS } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { addWalk, startSession } from '../../../test/utils/startRuntime';
import type { WalkPosition } from '../session/Session';
import { signOut } from '../session/sessionLifecycle';
import { publishPresence } from './publishPresence';
import { chooseTrailVisibility } from './trailVisibility';

async function startWalking({ isVisible = true } = {}) {
  const services = createTestServices();
  const session = await startSession(services);
  const { walk } = await addWalk(session, { walkedStageCount: 0 });
  await chooseTrailVisibility(session, isVisible);
  await flushPromises();

  async function publishPosition(fields: Partial<WalkPosition>): Promise<void> {
    const recordedAt = services.clock.getTime();
    session.positionStore.setState({
      position: {
        walkId: walk.id,
        coordinates: [-7.5, 42.8],
        kmAlong: 100,
        offsetM: 5,
        recordedAt,
        ...fields,
      },
    });
    await publishPresence(session);
    await flushPromises();
  }
  await publishPosition({});
  return {
    services,
    session,
    walk,
    publishPosition,
    listPresence: () => services.trailBackend.store.getState().people,
  };
}

it('publishes the rounded km and the time of the fix, without coordinates', async () => {
  const { session, publishPosition, listPresence } = await startWalking();
  const recordedAt = Date.now() - HOUR_MS;
  await publishPosition({ kmAlong: 100.37, recordedAt });
  expect(listPresence()).toEqual([
    {
      userId: session.userId,
      displayName: 'Anna',
      routeId: 'frances',
      kmAlong: 100.5,
      village: expect.any(String) as string,
      updatedAt: recordedAt,
    },
  ]);
});

it('publishes nothing while the user is hidden', async () => {
  const { listPresence } = await startWalking({ isVisible: false });
  expect(listPresence()).toEqual([]);
});

it('publishes as soon as the user becomes visible', async () => {
  const { session, listPresence } = await startWalking({ isVisible: false });
  await chooseTrailVisibility(session, true);
  await flushPromises();
  expect(listPresence()).toHaveLength(1);
});

it('does not queue a write that fails', async () => {
  const { services, session, publishPosition } = await startWalking();
  services.trailBackend.writePresence = () =>
    Promise.reject(new AppError('timeout', 'No response'));
  await publishPosition({ kmAlong: 101 });
  expect(session.queue.store.getState().operations.size).toBe(0);
});

it('removes presence more than 5 km from the route', async () => {
  const { publishPosition, listPresence } = await startWalking();
  await publishPosition({ offsetM: 5001 });
  expect(listPresence()).toEqual([]);
});

it.each([
  [false, [{ kmAlong: 110 }]],
  [true, []],
])(
  "prefers another phone's newer progress with isOffRoute %s",
  async (isOffRoute, expectedPresence) => {
    const { session, walk, publishPosition, listPresence } = await startWalking();
    const progress = { kmAlong: 110, recordedAt: Date.now(), isOffRoute };
    await session.records.walks.updateRecord(walk.id, { progress });
    await publishPosition({ recordedAt: Date.now() - HOUR_MS });
    expect(listPresence()).toMatchObject(expectedPresence);
  },
);

it('removes presence at sign-out', async () => {
  const { session, listPresence } = await startWalking();
  await signOut(session);
  expect(listPresence()).toEqual([]);
});

it('removes presence after a restart when the walk was finished offline', async () => {
  const { services, session, walk, listPresence } = await startWalking();
  services.connectivity.setOnline(false);
  await session.records.walks.updateRecord(walk.id, { status: 'finished' });
  await flushPromises();
  session.runtime.stopRuntime();
  expect(listPresence()).toHaveLength(1);

  services.connectivity.setOnline(true);
  await startSession(services);
  await flushPromises();
  expect(listPresence()).toEqual([]);
});

it('republishes after a queued removal when the walker is back on the route', async () => {
  const { services, publishPosition, listPresence } = await startWalking();
  services.connectivity.setOnline(false);
  await publishPosition({ offsetM: 9000 });
  await publishPosition({ kmAlong: 104 });
  services.connectivity.setOnline(true);
  await flushPromises();
  expect(listPresence()).toMatchObject([{ kmAlong: 104 }]);
});

it('does not let a slow write undo a removal', async () => {
  const { services, session, publishPosition, listPresence } = await startWalking();
  const { writePresence } = services.trailBackend;
  let releaseWrite = noop;
  const delay = new Promise<void>((resolve) => (releaseWrite = resolve));
  services.trailBackend.writePresence = (presence) => delay.then(() => writePresence(presence));
  void publishPresence(session);
  await flushPromises();

  await publishPosition({ offsetM: 9000 });
  releaseWrite();
  await flushPromises();
  expect(listPresence()).toEqual([]);
});
