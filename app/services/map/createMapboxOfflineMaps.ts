import { offlineManager } from '@rnmapbox/maps';
import { AppError } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import { convertPackStatus, isEmptyPack } from './mapboxPackStatus';
import {
  createCancelledError,
  createEmptyPackError,
  type DownloadOptions,
  type OfflineMaps,
  type OfflinePack,
  type PackRequest,
} from './OfflineMaps';
import { readPackStatus, runMapboxDownload, STALL_TIMEOUT_MS } from './runMapboxDownload';

/** Native errors carry no code, so their causes cannot be told apart. */
function throwAppError(cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  throw new AppError('unavailable', `Mapbox offlineManager failed: ${String(cause)}`, { cause });
}

async function pauseDownload(packId: string): Promise<void> {
  const pack = await offlineManager.getPack(packId);
  // pause() rejects when the download has ended or status() has discarded its handle.
  await pack?.pause().catch(noop);
}

async function completePack(request: PackRequest, options: DownloadOptions): Promise<OfflinePack> {
  const { id } = request;
  const storedPack = convertPackStatus(id, await readPackStatus(id));
  if (storedPack.status === 'ready') return storedPack;
  options.onProgress?.(storedPack);

  const outcome = await runMapboxDownload(request, options);
  if (outcome !== 'complete') await pauseDownload(id);
  if (outcome === 'aborted') throw createCancelledError(id);

  const status = await readPackStatus(id);
  const pack = convertPackStatus(id, status);
  if (pack.status === 'ready') return pack;
  if (outcome === 'stalled') {
    throw new AppError('timeout', `Offline pack ${id} made no progress in ${STALL_TIMEOUT_MS} ms.`);
  }
  if (isEmptyPack(status)) {
    await offlineManager.deletePack(id);
    throw createEmptyPackError(id);
  }
  throw new AppError('unavailable', `Offline pack ${id} completed at progress ${pack.progress}.`);
}

/** Downloads use the access token that `createMapboxMapView` sets. */
export function createMapboxOfflineMaps(): OfflineMaps {
  const downloadMutex = new Mutex();
  let activePack: OfflinePack | null = null;

  async function trackDownload(request: PackRequest, { onProgress, signal }: DownloadOptions) {
    try {
      return await completePack(request, {
        signal,
        onProgress: (pack) => {
          activePack = pack;
          onProgress?.(pack);
        },
      });
    } finally {
      activePack = null;
    }
  }

  async function readPacks() {
    const nativePacks = await offlineManager.getPacks();
    return Promise.all(
      nativePacks.map(async (nativePack) => {
        const id = String(nativePack.name);
        // status() would discard the cancellation handle of the running download.
        if (activePack?.id === id) return activePack;
        return convertPackStatus(id, await nativePack.status());
      }),
    );
  }

  return {
    downloadPack: (request, options = {}) =>
      downloadMutex.runExclusive(() => trackDownload(request, options)).catch(throwAppError),
    listPacks: () => readPacks().catch(throwAppError),
    removePack: (packId) => offlineManager.deletePack(packId).catch(throwAppError),
  };
}
