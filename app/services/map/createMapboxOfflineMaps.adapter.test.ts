import { offlineManager } from '@rnmapbox/maps';

import { createMapboxOfflineMaps } from './createMapboxOfflineMaps';
import type { MapboxPackStatus } from './mapboxPackStatus';
import { MAPBOX_STYLE_URL } from './mapboxStyle';
import type { DownloadOptions, PackRequest } from './OfflineMaps';
import { FIRST_EVENT_TIMEOUT_MS, STALL_TIMEOUT_MS } from './runMapboxDownload';

jest.mock('@rnmapbox/maps', () => ({ offlineManager: {} }));

type ProgressListener = (pack: unknown, status: MapboxPackStatus) => void;
type ErrorListener = (pack: unknown, error: { message: string }) => void;

const REQUEST: PackRequest = { id: 'frances-29', bounds: [-7.7, 42.7, -7.4, 42.9] };

function createStatus(completedCount: number, requiredCount: number): MapboxPackStatus {
  return {
    state: completedCount === requiredCount ? 'complete' : 'active',
    completedResourceCount: completedCount,
    requiredResourceCount: requiredCount,
    completedResourceSize: completedCount * 1000,
  };
}

/** Mocks an offline manager that holds at most the pack of `REQUEST`. */
function mockOfflineManager(storedStatus?: MapboxPackStatus) {
  let status = storedStatus;
  let listeners: [ProgressListener, ErrorListener] | undefined;
  const pack = {
    name: REQUEST.id,
    status: jest.fn(() => Promise.resolve(status)),
    resume: jest.fn(() => Promise.resolve()),
    pause: jest.fn(() => Promise.resolve()),
  };
  const manager = {
    getPack: (name: string) => Promise.resolve(status && name === pack.name ? pack : undefined),
    getPacks: () => Promise.resolve(status ? [pack] : []),
    createPack: jest.fn((_options: unknown, ...newListeners: [ProgressListener, ErrorListener]) => {
      status = { state: 'unkown' };
      listeners = newListeners;
      return Promise.resolve();
    }),
    subscribe: (_name: string, ...newListeners: [ProgressListener, ErrorListener]) => {
      listeners = newListeners;
    },
    unsubscribe: jest.fn(),
    deletePack: jest.fn(() => Promise.resolve()),
  };
  Object.assign(offlineManager, manager);
  return {
    ...manager,
    pack,
    emitError: (message: string) => listeners?.[1](pack, { message }),
    emitProgress: (newStatus: MapboxPackStatus) => {
      status = newStatus;
      listeners?.[0](pack, newStatus);
    },
  };
}

/** `result` resolves with the pack or with the error. */
async function startDownload(options?: DownloadOptions) {
  const offlineMaps = createMapboxOfflineMaps();
  const result = offlineMaps.downloadPack(REQUEST, options).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { offlineMaps, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('downloadPack', () => {
  it('passes the north-east corner first, both zoom levels and the style of the map', async () => {
    const native = mockOfflineManager();
    await startDownload();
    expect(native.createPack.mock.lastCall?.[0]).toEqual({
      name: REQUEST.id,
      styleURL: MAPBOX_STYLE_URL,
      bounds: [
        [-7.4, 42.9],
        [-7.7, 42.7],
      ],
      minZoom: 0,
      maxZoom: 14,
    });
  });

  it('derives progress from the resource counts', async () => {
    const native = mockOfflineManager();
    const onProgress = jest.fn();
    await startDownload({ onProgress });
    native.emitProgress(createStatus(2, 8));
    expect(onProgress).toHaveBeenLastCalledWith(expect.objectContaining({ progress: 0.25 }));
  });

  it('resolves when every resource is stored', async () => {
    const native = mockOfflineManager();
    const { result } = await startDownload();
    native.emitProgress(createStatus(8, 8));
    expect(await result).toEqual({ id: REQUEST.id, status: 'ready', progress: 1, sizeBytes: 8000 });
  });

  it('resolves when the completion event was dropped', async () => {
    const native = mockOfflineManager();
    const { result } = await startDownload();
    native.pack.status.mockResolvedValue(createStatus(8, 8));
    await jest.advanceTimersByTimeAsync(FIRST_EVENT_TIMEOUT_MS);
    expect(await result).toMatchObject({ status: 'ready' });
  });

  it('discards a pack that completes with 0 resources', async () => {
    const native = mockOfflineManager();
    const { result } = await startDownload();
    native.emitProgress(createStatus(0, 0));
    expect(await result).toMatchObject({ reason: 'emptyPack' });
    expect(native.deletePack).toHaveBeenCalledWith(REQUEST.id);
  });

  it('times out when events repeat the same progress', async () => {
    const native = mockOfflineManager();
    const { result } = await startDownload();
    native.emitProgress(createStatus(1, 8));
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    native.emitProgress(createStatus(1, 8));
    await jest.advanceTimersByTimeAsync(1);
    expect(await result).toMatchObject({ kind: 'timeout' });
  });

  it('does not time out while progress advances', async () => {
    const native = mockOfflineManager();
    const { result } = await startDownload();
    for (const completedCount of [1, 2, 3]) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
      native.emitProgress(createStatus(completedCount, 3));
    }
    expect(await result).toMatchObject({ status: 'ready' });
  });

  it('reports a native error as unavailable', async () => {
    const native = mockOfflineManager();
    const { result } = await startDownload();
    native.emitError('Connection lost');
    expect(await result).toMatchObject({ kind: 'unavailable' });
  });

  it('resumes an interrupted pack instead of creating a duplicate', async () => {
    const native = mockOfflineManager(createStatus(3, 8));
    const { result } = await startDownload();
    native.emitProgress(createStatus(8, 8));
    await result;
    expect(native.pack.resume).toHaveBeenCalled();
    expect(native.createPack).not.toHaveBeenCalled();
  });

  it('does not download a ready pack again', async () => {
    const native = mockOfflineManager(createStatus(8, 8));
    await createMapboxOfflineMaps().downloadPack(REQUEST);
    expect(native.pack.resume).not.toHaveBeenCalled();
  });

  it('pauses the native download on abort', async () => {
    const native = mockOfflineManager();
    const abortController = new AbortController();
    const { result } = await startDownload({ signal: abortController.signal });
    abortController.abort();
    expect(await result).toMatchObject({ reason: 'cancelled' });
    expect(native.pack.pause).toHaveBeenCalled();
  });

  it('runs one download at a time', async () => {
    const native = mockOfflineManager();
    const { offlineMaps } = await startDownload();
    void offlineMaps.downloadPack({ ...REQUEST, id: 'frances-30' });
    await jest.advanceTimersByTimeAsync(0);
    expect(native.createPack).toHaveBeenCalledTimes(1);
  });
});

describe('listPacks', () => {
  it('lists 0 of 0 resources as incomplete', async () => {
    mockOfflineManager(createStatus(0, 0));
    expect(await createMapboxOfflineMaps().listPacks()).toEqual([
      { id: REQUEST.id, status: 'incomplete', progress: 0, sizeBytes: 0 },
    ]);
  });

  it('lists a running download without calling status(), which disables pause()', async () => {
    const native = mockOfflineManager();
    const { offlineMaps } = await startDownload();
    native.emitProgress(createStatus(4, 8));
    expect(await offlineMaps.listPacks()).toMatchObject([{ progress: 0.5 }]);
    expect(native.pack.status).not.toHaveBeenCalled();
  });
});
