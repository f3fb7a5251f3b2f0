import { range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createFakeListWatcher } from '../../../test/fakes/createFakeListWatcher';
import { flushPromises } from '../../../test/utils/flushPromises';
import { watchPages } from './watchPages';

/** Watches the sorted numbers 10, 20 … 70 in pages of three. */
async function watchNumbers(minCount: number) {
  const serverStore = createStore(() => ({ numbers: range(10, 80, 10) }));
  const demandStore = createStore(() => ({ minCount }));
  const openListeners = new Set();
  const watchPage = createFakeListWatcher(
    serverStore,
    ({ numbers }, after: number | null) =>
      numbers.filter((value) => value > (after ?? 0)).slice(0, 3),
    openListeners,
  );
  const onResult = jest.fn();
  const stopWatching = watchPages<number>({
    pageSize: 3,
    watchPage: (after, onData) => watchPage(after, onData, jest.fn()),
    isSufficient: (items) => items.length >= demandStore.getState().minCount,
    subscribeToDemand: demandStore.subscribe,
    onResult,
  });
  await flushPromises();
  return { serverStore, demandStore, openListeners, onResult, stopWatching };
}

it('loads only the pages that the demand needs', async () => {
  const { onResult } = await watchNumbers(2);
  expect(onResult).toHaveBeenLastCalledWith({ items: [10, 20, 30], isComplete: false });
});

it('loads the remaining pages when the demand grows', async () => {
  const { demandStore, onResult } = await watchNumbers(2);
  demandStore.setState({ minCount: 100 });
  await flushPromises();
  expect(onResult).toHaveBeenLastCalledWith({ items: range(10, 80, 10), isComplete: true });
});

it.each([
  ['an insertion', [5, 10, 20, 30, 40, 50, 60]],
  ['a deletion', [20, 30, 40, 50, 60, 70]],
])('neither skips nor repeats an item after %s in the first page', async (_change, numbers) => {
  const { serverStore, onResult } = await watchNumbers(5);
  serverStore.setState({ numbers });
  await flushPromises();
  expect(onResult).toHaveBeenLastCalledWith({ items: numbers.slice(0, 6), isComplete: false });
});

it('closes the listener of every page when stopped', async () => {
  const { openListeners, stopWatching } = await watchNumbers(100);
  stopWatching();
  expect(openListeners.size).toBe(0);
});
