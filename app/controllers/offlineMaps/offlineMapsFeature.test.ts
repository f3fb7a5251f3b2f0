import type { Route } from '@vieira/core';
import { createTestServices, type TestServices } from '../../../test/utils/createTestServices';
import { getCatalogStage } from '../../../test/utils/guideFixtures';
import { startRuntime } from '../../../test/utils/startRuntime';
import type { Runtime } from '../runtime/Runtime';
import { getDownloadStore, listRegionDownloads } from './downloadState';
import { allowMobileData, deleteRegion, queueRegion, retryRegion } from './regions';

/** The fake has then finished one pack and is downloading the second. */
const PARTIAL_DURATION_MS = 190;
const COMPLETE_DURATION_MS = 5000;

const { route } = getCatalogStage('primitivo', 1);
let services: TestServices;
let runtime: Runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  runtime = await startRuntime(services);
});

const listDownloads = () =>
  listRegionDownloads(getDownloadStore(runtime).getState(), runtime.deviceStore.getState());
const listStatuses = () => listDownloads().map(({ status }) => status);
const finishDownloads = () => jest.advanceTimersByTimeAsync(COMPLETE_DURATION_MS);
const setMetered = (isMetered: boolean) => services.connectivity.store.setState({ isMetered });

function queueStages(firstStageOrder: number, lastStageOrder: number, queuedRoute = route) {
  return queueRegion(runtime, queuedRoute, {
    firstStageOrder,
    lastStageOrder,
    allowsMobileData: false,
  });
}

async function startPartialDownload(): Promise<void> {
  await queueStages(1, 3);
  await jest.advanceTimersByTimeAsync(PARTIAL_DURATION_MS);
}

async function failDownload(): Promise<void> {
  services.offlineMaps.failNextPack();
  await queueStages(1, 3);
  await finishDownloads();
}

async function relaunchRuntime(): Promise<void> {
  runtime.stopRuntime();
  runtime = await startRuntime(services);
}

it('downloads one pack for each stage', async () => {
  await queueStages(2, 4);
  await finishDownloads();
  expect(await services.offlineMaps.listPacks()).toHaveLength(3);
  expect(listDownloads()).toMatchObject([{ status: 'ready', progress: 1 }]);
});

it('downloads one region at a time', async () => {
  await startPartialDownload();
  await queueStages(5, 6);
  expect(listStatuses()).toEqual(['downloading', 'queued']);
});

it('resumes after a restart without downloading a finished pack again', async () => {
  await startPartialDownload();
  const downloadPack = jest.spyOn(services.offlineMaps, 'downloadPack');
  await relaunchRuntime();
  await finishDownloads();
  expect(listStatuses()).toEqual(['ready']);
  expect(downloadPack).toHaveBeenCalledTimes(2);
});

describe('after losing the signal', () => {
  beforeEach(async () => {
    await startPartialDownload();
    services.connectivity.setOnline(false);
    await finishDownloads();
  });

  it('waits instead of failing', () => {
    expect(listDownloads()).toMatchObject([{ status: 'queued', requiredNetwork: 'signal' }]);
  });

  it('resumes on reconnect', async () => {
    services.connectivity.setOnline(true);
    await finishDownloads();
    expect(listStatuses()).toEqual(['ready']);
  });
});

describe('after changing to mobile data', () => {
  beforeEach(async () => {
    await startPartialDownload();
    setMetered(true);
    await finishDownloads();
  });

  it('pauses', () => {
    expect(listDownloads()).toMatchObject([{ status: 'queued', requiredNetwork: 'wifi' }]);
  });

  it('stays paused after a restart', async () => {
    await relaunchRuntime();
    await finishDownloads();
    expect(listStatuses()).toEqual(['queued']);
  });

  it('resumes when the user agrees', async () => {
    for (const { region } of listDownloads()) await allowMobileData(runtime, region);
    await finishDownloads();
    expect(listStatuses()).toEqual(['ready']);
  });

  it('resumes on Wi-Fi', async () => {
    setMetered(false);
    await finishDownloads();
    expect(listStatuses()).toEqual(['ready']);
  });
});

describe('a failure', () => {
  it.each(['error', 'timeout', 'empty'] as const)(
    'of kind %s blocks no other region',
    async (failure) => {
      services.offlineMaps.failNextPack(failure);
      await queueStages(1, 2);
      await queueStages(5, 6);
      await finishDownloads();
      expect(listStatuses()).toEqual(['failed', 'ready']);
    },
  );

  it('is retried on request', async () => {
    await failDownload();
    retryRegion(runtime, 'primitivo-1-3');
    await finishDownloads();
    expect(listStatuses()).toEqual(['ready']);
  });

  it('is retried when the app returns to the foreground', async () => {
    services.device.setForeground(false);
    await failDownload();
    services.device.setForeground(true);
    await finishDownloads();
    expect(listStatuses()).toEqual(['ready']);
  });
});

describe('deleting a region', () => {
  it('leaves no pack when it is still downloading', async () => {
    await startPartialDownload();
    await deleteRegion(runtime, 'primitivo-1-3');
    await finishDownloads();
    expect(await services.offlineMaps.listPacks()).toEqual([]);
  });

  it('keeps the packs of an overlapping region', async () => {
    await queueStages(1, 3);
    await queueStages(3, 4);
    await finishDownloads();
    services.connectivity.setOnline(false);
    await deleteRegion(runtime, 'primitivo-1-3');
    await finishDownloads();
    expect(await services.offlineMaps.listPacks()).toHaveLength(2);
    expect(listStatuses()).toEqual(['ready']);
  });

  it('removes a leftover pack at the next launch', async () => {
    await queueStages(1, 1);
    await finishDownloads();
    jest
      .spyOn(services.offlineMaps, 'removePack')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await deleteRegion(runtime, 'primitivo-1-1');
    await finishDownloads();
    await relaunchRuntime();
    await finishDownloads();
    expect(await services.offlineMaps.listPacks()).toEqual([]);
  });
});

it('refuses stages that another region contains', async () => {
  await queueStages(1, 3);
  await expect(queueStages(2, 3)).rejects.toMatchObject({ reason: 'alreadyRequested' });
});

it('refuses a region over the tile pack limit', async () => {
  const wideRoute: Route = {
    ...route,
    line: [
      [-9, 37, 0, null],
      [3, 43, 10, null],
    ],
  };
  await expect(queueStages(1, 1, wideRoute)).rejects.toMatchObject({ reason: 'tilePackLimit' });
});

it('lists no packs until the app is first in the foreground', async () => {
  const listPacks = jest.spyOn(services.offlineMaps, 'listPacks');
  services.device.setForeground(false);
  await relaunchRuntime();
  expect(listPacks).not.toHaveBeenCalled();
  services.device.setForeground(true);
  expect(listPacks).toHaveBeenCalledTimes(1);
});
