import { offlineManager } from '@rnmapbox/maps';
import { SECOND_MS } from '@vieira/core';
import { debounce } from 'es-toolkit';

import { convertPackStatus, type MapboxPackStatus } from './mapboxPackStatus';
import { MAPBOX_STYLE_URL } from './mapboxStyle';
import {
  OFFLINE_MAX_ZOOM,
  OFFLINE_MIN_ZOOM,
  type DownloadOptions,
  type PackRequest,
} from './OfflineMaps';

export const STALL_TIMEOUT_MS = 120 * SECOND_MS;
export const FIRST_EVENT_TIMEOUT_MS = 5 * SECOND_MS;

type DownloadOutcome = 'complete' | 'aborted' | 'stalled';

export async function readPackStatus(packId: string): Promise<MapboxPackStatus> {
  const pack = await offlineManager.getPack(packId);
  return pack ? pack.status() : { state: 'invalid' };
}

/** Resolves when the download has started. */
async function startDownload(
  { id, bounds: [west, south, east, north] }: PackRequest,
  onProgress: (pack: unknown, status: MapboxPackStatus) => void,
  onError: (pack: unknown, error: { message: string }) => void,
): Promise<void> {
  const existingPack = await offlineManager.getPack(id);
  if (existingPack) {
    await offlineManager.subscribe(id, onProgress, onError);
    await existingPack.resume();
    return;
  }
  await offlineManager.createPack(
    {
      name: id,
      styleURL: MAPBOX_STYLE_URL,
      bounds: [
        [east, north],
        [west, south],
      ],
      minZoom: OFFLINE_MIN_ZOOM,
      maxZoom: OFFLINE_MAX_ZOOM,
    },
    onProgress,
    onError,
  );
}

/** Starts or resumes a native download and waits for its outcome. Rejects on a native error. */
export async function runMapboxDownload(
  request: PackRequest,
  { onProgress, signal }: DownloadOptions,
): Promise<DownloadOutcome> {
  if (signal?.aborted) return 'aborted';
  const cleanups = [() => offlineManager.unsubscribe(request.id)];

  const outcome = new Promise<DownloadOutcome>((resolve, reject) => {
    const handleAbort = () => resolve('aborted');
    const restartStallTimer = debounce(() => resolve('stalled'), STALL_TIMEOUT_MS);
    // The library drops events that precede the resolution of createPack, which can be all of them
    // when the tiles are already stored. status() is the fallback because it disables pause().
    const startFirstEventTimer = debounce(() => {
      readPackStatus(request.id).then((status) => {
        if (convertPackStatus(request.id, status).status === 'ready') resolve('complete');
      }, reject);
    }, FIRST_EVENT_TIMEOUT_MS);

    let lastSizeBytes = 0;
    function handleProgress(_pack: unknown, status: MapboxPackStatus) {
      const pack = convertPackStatus(request.id, status);
      startFirstEventTimer.cancel();
      if (pack.sizeBytes !== lastSizeBytes) restartStallTimer();
      lastSizeBytes = pack.sizeBytes;
      onProgress?.(pack);
      if (status.state === 'complete') resolve('complete');
    }

    restartStallTimer();
    startFirstEventTimer();
    signal?.addEventListener('abort', handleAbort);
    cleanups.push(restartStallTimer.cancel, startFirstEventTimer.cancel, () =>
      signal?.removeEventListener('abort', handleAbort),
    );
    startDownload(request, handleProgress, (_pack, error) =>
      reject(new Error(error.message)),
    ).catch(reject);
  });

  return outcome.finally(() => cleanups.forEach((cleanup) => cleanup()));
}
