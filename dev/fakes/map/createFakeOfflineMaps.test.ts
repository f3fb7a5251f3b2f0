import { noop } from 'es-toolkit';

import type { PackRequest } from '../../../app/services/map/OfflineMaps';
import { createFakeOfflineMaps } from './createFakeOfflineMaps';

const REQUEST: PackRequest = { id: 'frances-29', bounds: [-7.7, 42.7, -7.4, 42.9] };

function createOfflineMaps({ isOnline = true, storedValues = new Map<string, string>() } = {}) {
  return createFakeOfflineMaps({
    storage: {
      multiGet: (keys) => Promise.resolve(keys.map((key) => [key, storedValues.get(key) ?? null])),
      setItem: (key, value) => {
        storedValues.set(key, value);
        return Promise.resolve();
      },
    },
    connectivity: {
      subscribe: (listener) => {
        listener({ isOnline, isMetered: false });
        return noop;
      },
    },
  });
}

it('restores packs from storage', async () => {
  const storedValues = new Map<string, string>();
  const pack = await createOfflineMaps({ storedValues }).downloadPack(REQUEST);
  expect(await createOfflineMaps({ storedValues }).listPacks()).toEqual([pack]);
});

it('rejects a download while offline', async () => {
  const download = createOfflineMaps({ isOnline: false }).downloadPack(REQUEST);
  await expect(download).rejects.toMatchObject({ kind: 'offline' });
});

it('applies failNextPack to one download', async () => {
  const offlineMaps = createOfflineMaps();
  offlineMaps.failNextPack('empty');
  await expect(offlineMaps.downloadPack(REQUEST)).rejects.toMatchObject({ reason: 'emptyPack' });
  await expect(offlineMaps.downloadPack(REQUEST)).resolves.toMatchObject({ status: 'ready' });
});

it('keeps an aborted pack as incomplete', async () => {
  const offlineMaps = createOfflineMaps();
  const abortController = new AbortController();
  const options = { signal: abortController.signal, onProgress: () => abortController.abort() };
  await offlineMaps.downloadPack(REQUEST, options).catch(noop);
  expect(await offlineMaps.listPacks()).toMatchObject([{ status: 'incomplete' }]);
});

it('reports the bounds of a pack from its completion to its removal', async () => {
  const offlineMaps = createOfflineMaps();
  const listener = jest.fn();
  offlineMaps.subscribeToReadyBounds(listener);
  await offlineMaps.downloadPack(REQUEST);
  expect(listener).toHaveBeenLastCalledWith([REQUEST.bounds]);
  await offlineMaps.removePack(REQUEST.id);
  expect(listener).toHaveBeenLastCalledWith([]);
});
