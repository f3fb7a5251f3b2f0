import { getPackId, type OfflineRegion } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { difference, omit } from 'es-toolkit';
import type { OfflinePack } from '../../services/map/OfflineMaps';
import type { Runtime } from '../runtime/Runtime';
import { reportFailures, runInBackground } from '../runtime/toasts';
import { findActiveRegion, getDownloadStore, isBoxReady } from './downloadState';

interface DownloadWorker {
  /** Starts, aborts or removes downloads so that the packs match the regions and the network. */
  reconcilePacks: () => void;
  stopWorker: () => void;
}

/** Downloads one pack at a time. */
export function createDownloadWorker(runtime: Runtime): DownloadWorker {
  const { offlineMaps } = runtime.services;
  const store = getDownloadStore(runtime);
  const mutex = new Mutex();
  let currentDownload: { region: OfflineRegion; abortController: AbortController } | null = null;
  let isStopped = false;

  function getActiveRegion(): OfflineRegion | null {
    return isStopped ? null : findActiveRegion(store.getState(), runtime.deviceStore.getState());
  }

  function publishPack(pack: OfflinePack): void {
    store.setState(({ packsById }) => ({ packsById: { ...packsById, [pack.id]: pack } }));
  }

  async function removeUnusedPacks(): Promise<void> {
    const { regions, packsById } = store.getState();
    const usedPackIds = regions.flatMap((region) => region.boxes.map(getPackId));
    for (const packId of difference(Object.keys(packsById), usedPackIds)) {
      store.setState((state) => ({ packsById: omit(state.packsById, [packId]) }));
      // A pack that cannot be removed is listed again at the next launch.
      await reportFailures(runtime, () => offlineMaps.removePack(packId));
    }
  }

  /** Returns false when no pack can be downloaded. */
  async function downloadNextPack(): Promise<boolean> {
    const region = getActiveRegion();
    const bounds = region?.boxes.find((box) => !isBoxReady(store.getState(), box));
    if (!region || !bounds) return false;

    currentDownload = { region, abortController: new AbortController() };
    const { signal } = currentDownload.abortController;
    try {
      const request = { id: getPackId(bounds), bounds };
      publishPack(await offlineMaps.downloadPack(request, { signal, onProgress: publishPack }));
    } catch {
      if (!signal.aborted) {
        store.setState((state) => ({ failedRegionIds: [...state.failedRegionIds, region.id] }));
      }
    }
    currentDownload = null;
    return true;
  }

  async function drainQueue(): Promise<void> {
    do {
      await removeUnusedPacks();
    } while (await downloadNextPack());
  }

  return {
    reconcilePacks() {
      if (currentDownload?.region !== getActiveRegion()) currentDownload?.abortController.abort();
      runInBackground(runtime, mutex.runExclusive(drainQueue));
    },
    stopWorker() {
      isStopped = true;
      currentDownload?.abortController.abort();
    },
  };
}
