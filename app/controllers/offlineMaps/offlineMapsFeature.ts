import { keyBy, once } from 'es-toolkit';
import type { Feature, Runtime } from '../runtime/Runtime';
import { runInBackground } from '../runtime/toasts';
import { createDownloadWorker } from './createDownloadWorker';
import { getDownloadStore } from './downloadState';
import { restoreRegions } from './regions';

async function loadPacks(runtime: Runtime): Promise<void> {
  // Without the list every pack is requested again, and a complete one resolves at once.
  const packs = await runtime.services.offlineMaps.listPacks().catch(() => []);
  getDownloadStore(runtime).setState({ isLoaded: true, packsById: keyBy(packs, ({ id }) => id) });
}

/** After a process kill, Android starts a short-lived background runtime for each batch of fixes. */
function loadPacksInForeground(runtime: Runtime): void {
  const { deviceStore } = runtime;
  const loadOnce = once(() => runInBackground(runtime, loadPacks(runtime)));
  const loadIfForeground = () => {
    if (deviceStore.getState().isForeground) loadOnce();
  };
  runtime.addCleanup(deviceStore.subscribe(loadIfForeground));
  loadIfForeground();
}

function startDownloadWorker(runtime: Runtime): void {
  const store = getDownloadStore(runtime);
  const { reconcilePacks, stopWorker } = createDownloadWorker(runtime);
  runtime.addCleanup(stopWorker);
  runtime.addCleanup(
    store.subscribe((state, previous) => {
      const hasQueueChanged =
        state.regions !== previous.regions || state.failedRegionIds !== previous.failedRegionIds;
      if (state.isLoaded && (hasQueueChanged || !previous.isLoaded)) reconcilePacks();
    }),
  );
  runtime.addCleanup(
    runtime.deviceStore.subscribe((device, previous) => {
      // A lost signal or a suspended app can fail a download before the change is reported.
      const hasRecovered =
        (device.isOnline && !previous.isOnline) || (device.isForeground && !previous.isForeground);
      if (hasRecovered) store.setState({ failedRegionIds: [] });
      if (store.getState().isLoaded) reconcilePacks();
    }),
  );
}

export const offlineMapsFeature: Feature = {
  async startRuntime(runtime) {
    startDownloadWorker(runtime);
    await restoreRegions(runtime);
    loadPacksInForeground(runtime);
  },
};
