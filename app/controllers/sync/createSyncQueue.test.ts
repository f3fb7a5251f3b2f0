import { AppError, HOUR_MS, systemClock } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { flushPromises } from '../../../test/utils/flushPromises';
import { createScopedStorage } from '../../services/storage/createScopedStorage';
import { createSyncQueue } from './createSyncQueue';
import type { SyncOperation, SyncRequest } from './syncOperation';

beforeEach(() => jest.useFakeTimers());

/** Creates a queue that is offline until `goOnline` is called. */
async function createFixture(
  requests: Omit<SyncRequest, 'type' | 'payload'>[],
  storage = createFakeStorage(),
) {
  let isOnline = false;
  const sendOperation = jest.fn<Promise<void>, [SyncOperation]>().mockResolvedValue();
  const queue = await createSyncQueue({
    storage: createScopedStorage({ storage, createId: () => 'id' }, 'test'),
    clock: systemClock,
    canSend: () => isOnline,
    sendOperation,
  });
  for (const request of requests) {
    await queue.enqueueOperation({ type: 'test', payload: 'first', ...request });
  }
  return {
    queue,
    storage,
    sendOperation,
    listSentKeys: () => sendOperation.mock.calls.map(([operation]) => operation.key),
    goOnline: () => {
      isOnline = true;
      void queue.flushOperations();
      return flushPromises();
    },
  };
}

it('sends urgent operations first and bulk operations last', async () => {
  const { goOnline, listSentKeys } = await createFixture([
    { key: 'photo', priority: 'bulk' },
    { key: 'entry' },
    { key: 'revocation', priority: 'urgent' },
  ]);
  await flushPromises();
  await goOnline();
  expect(listSentKeys()).toEqual(['revocation', 'entry', 'photo']);
});

it('sends a dependency before the operation that names it', async () => {
  const { goOnline, listSentKeys } = await createFixture([
    { key: 'child', dependsOn: ['parent'] },
    { key: 'parent' },
  ]);
  await goOnline();
  expect(listSentKeys()).toEqual(['parent', 'child']);
});

it('replaces a queued operation that has the same key', async () => {
  const { goOnline, listSentKeys } = await createFixture([{ key: 'walk' }, { key: 'walk' }]);
  await goOnline();
  expect(listSentKeys()).toEqual(['walk']);
});

it('sends a replacement that was queued while its predecessor was in flight', async () => {
  const { queue, sendOperation, goOnline } = await createFixture([{ key: 'walk' }]);
  sendOperation.mockImplementationOnce(() =>
    queue.enqueueOperation({ key: 'walk', type: 'test', payload: 'second' }),
  );
  await goOnline();
  expect(sendOperation.mock.calls.map(([{ payload }]) => payload)).toEqual(['first', 'second']);
});

it('keeps operations and their order across a restart', async () => {
  const { storage } = await createFixture([{ key: 'b' }, { key: 'a' }]);
  const { goOnline, listSentKeys } = await createFixture([], storage);
  await goOnline();
  expect(listSentKeys()).toEqual(['b', 'a']);
});

it('retries a request that fails while the phone reports a connection', async () => {
  const { sendOperation, goOnline, listSentKeys } = await createFixture([{ key: 'walk' }]);
  sendOperation.mockRejectedValueOnce(new AppError('timeout', 'no response'));
  await goOnline();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listSentKeys()).toEqual(['walk', 'walk']);
});

it('backs off while the server stays unavailable', async () => {
  const { sendOperation, goOnline, listSentKeys } = await createFixture([{ key: 'walk' }]);
  sendOperation.mockRejectedValue(new AppError('unavailable', 'down'));
  await goOnline();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listSentKeys().length).toBeLessThan(40);
});

it('keeps the order of a group through a retry', async () => {
  const { sendOperation, goOnline, listSentKeys } = await createFixture([
    { key: 'first', group: 'conversation' },
    { key: 'second', group: 'conversation' },
  ]);
  sendOperation.mockRejectedValueOnce(new AppError('timeout', 'no response'));
  await goOnline();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listSentKeys()).toEqual(['first', 'first', 'second']);
});

it('keeps a permanent failure without blocking other operations', async () => {
  const { queue, sendOperation, goOnline } = await createFixture([{ key: 'a' }, { key: 'b' }]);
  sendOperation.mockRejectedValueOnce(new AppError('denied', 'refused by rules'));
  await goOnline();
  expect([...queue.store.getState().operations.values()]).toMatchObject([
    { key: 'a', hasFailed: true },
  ]);
});

it('sends a message while a bulk upload hangs', async () => {
  const fixture = await createFixture([{ key: 'photo', priority: 'bulk' }]);
  fixture.sendOperation.mockReturnValueOnce(new Promise(noop));
  await fixture.goOnline();
  await fixture.queue.enqueueOperation({ key: 'message', type: 'test', payload: null });
  await flushPromises();
  expect(fixture.listSentKeys()).toEqual(['photo', 'message']);
});
