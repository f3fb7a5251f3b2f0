import { listStageBoxes, type OfflineRegion, type Route } from '@vieira/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  getDownloadStore,
  isBoxReady,
  listRegionDownloads,
  type RegionDownload,
} from '../../controllers/offlineMaps/downloadState';
import { useRuntime } from '../useRuntime';

export function useOfflineRegions(): readonly OfflineRegion[] {
  return useStore(getDownloadStore(useRuntime()), (state) => state.regions);
}

/** Returns null until the packs are listed. It re-renders on every progress event. */
export function useRegionDownloads(): RegionDownload[] | null {
  const runtime = useRuntime();
  const state = useStore(getDownloadStore(runtime));
  const network = useStore(runtime.deviceStore);
  return state.isLoaded ? listRegionDownloads(state, network) : null;
}

/** True when no stage of `route` has a downloaded map. */
export function useIsOfflineMapMissing(route: Route): boolean {
  const boxes = useMemo(() => listStageBoxes(route, route.stages), [route]);
  return useStore(
    getDownloadStore(useRuntime()),
    (state) => state.isLoaded && !boxes.some((box) => isBoxReady(state, box)),
  );
}
