import { AppError, type Bounds } from '@vieira/core';
import { Mutex } from 'async-mutex';
import { delay, omit } from 'es-toolkit';
import * as z from 'zod';

import type { Connectivity } from '../../../app/services/connectivity/Connectivity';
import {
  createCancelledError,
  createEmptyPackError,
  type DownloadOptions,
  type OfflineMaps,
  type OfflinePack,
  type PackRequest,
} from '../../../app/services/map/OfflineMaps';
import type { KeyValueStorage } from '../../../app/services/storage/KeyValueStorage';

const STORAGE_KEY = 'fakeOfflineMaps';
const STEP_COUNT = 4;
const STEP_DURATION_MS = 30;
const BASE_SIZE_BYTES = 1_000_000;
const BYTES_PER_SQUARE_DEGREE = 60_000_000;

const storedPackSchema = z.object({
  id: z.string(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  completedStepCount: z.int(),
});
type StoredPack = z.infer<typeof storedPackSchema>;

const FAILURE_FACTORIES = {
  error: (packId: string) => new AppError('unavailable', `Simulated failure of pack ${packId}.`),
  timeout: (packId: string) => new AppError('timeout', `Simulated timeout of pack ${packId}.`),
  empty: createEmptyPackError,
};
type PackFailure = keyof typeof FAILURE_FACTORIES;

export interface FakeOfflineMaps extends OfflineMaps {
  /** Makes the next download reject. `failure` defaults to `error`. */
  failNextPack: (failure?: PackFailure) => void;
  /** Calls `listener` with the bounds of the ready packs, now and on each change. */
  subscribeToReadyBounds: (listener: (readyBounds: Bounds[]) => void) => () => void;
}

function describePack({ id, bounds, completedStepCount }: StoredPack): OfflinePack {
  const [west, south, east, north] = bounds;
  const fullSizeBytes = BASE_SIZE_BYTES + (east - west) * (north - south) * BYTES_PER_SQUARE_DEGREE;
  const progress = completedStepCount / STEP_COUNT;
  const status = progress === 1 ? 'ready' : 'incomplete';
  return { id, status, progress, sizeBytes: Math.round(fullSizeBytes * progress) };
}

export function createFakeOfflineMaps({
  storage,
  connectivity,
}: {
  storage: Pick<KeyValueStorage, 'multiGet' | 'setItem'>;
  connectivity: Connectivity;
}): FakeOfflineMaps {
  const downloadMutex = new Mutex();
  const listeners = new Set<(readyBounds: Bounds[]) => void>();
  let packsById: Record<string, StoredPack> = {};
  let nextFailure: PackFailure | null = null;
  let isOnline = true;

  function getReadyBounds() {
    return Object.values(packsById)
      .filter((pack) => pack.completedStepCount === STEP_COUNT)
      .map((pack) => pack.bounds);
  }

  function notifyListeners() {
    listeners.forEach((listener) => listener(getReadyBounds()));
  }

  async function restorePacks() {
    const [entry] = await storage.multiGet([STORAGE_KEY]);
    packsById = z.record(z.string(), storedPackSchema).parse(JSON.parse(entry?.[1] ?? '{}'));
    notifyListeners();
  }

  async function savePacks(nextPacksById: Record<string, StoredPack>) {
    packsById = nextPacksById;
    await storage.setItem(STORAGE_KEY, JSON.stringify(packsById));
  }

  function assertCanDownload(packId: string, signal?: AbortSignal) {
    if (signal?.aborted) throw createCancelledError(packId);
    if (!isOnline) throw new AppError('offline', `Cannot download pack ${packId} while offline.`);
    const failure = nextFailure;
    nextFailure = null;
    if (failure) throw FAILURE_FACTORIES[failure](packId);
  }

  async function runDownload({ id, bounds }: PackRequest, { onProgress, signal }: DownloadOptions) {
    await restoration;
    let pack = packsById[id] ?? { id, bounds, completedStepCount: 0 };
    while (pack.completedStepCount < STEP_COUNT) {
      await delay(STEP_DURATION_MS);
      assertCanDownload(id, signal);
      pack = { ...pack, completedStepCount: pack.completedStepCount + 1 };
      await savePacks({ ...packsById, [id]: pack });
      onProgress?.(describePack(pack));
    }
    notifyListeners();
    return describePack(pack);
  }

  const restoration = restorePacks();
  connectivity.subscribe((state) => {
    isOnline = state.isOnline;
  });

  return {
    downloadPack: (request, options = {}) =>
      downloadMutex.runExclusive(() => runDownload(request, options)),
    listPacks: async () => {
      await restoration;
      return Object.values(packsById).map(describePack);
    },
    removePack: async (packId) => {
      await restoration;
      await savePacks(omit(packsById, [packId]));
      notifyListeners();
    },
    failNextPack: (failure = 'error') => {
      nextFailure = failure;
    },
    subscribeToReadyBounds: (listener) => {
      listeners.add(listener);
      listener(getReadyBounds());
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
