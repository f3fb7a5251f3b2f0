import { getPackId, type Bounds, type OfflineRegion } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkState } from '../../services/connectivity/Connectivity';
import type { OfflinePack } from '../../services/map/OfflineMaps';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Runtime } from '../runtime/Runtime';

export interface DownloadState {
  /** False until the map library has listed its packs. */
  isLoaded: boolean;
  /** In download order. */
  regions: readonly OfflineRegion[];
  packsById: Readonly<Record<string, OfflinePack>>;
  /** Not stored, so that a restart retries them. */
  failedRegionIds: readonly string[];
}

export type RegionStatus = 'queued' | 'downloading' | 'ready' | 'failed';
type RequiredNetwork = 'signal' | 'wifi';

export interface RegionDownload {
  region: OfflineRegion;
  status: RegionStatus;
  /** What a queued region waits for. Null when it only waits for an earlier region. */
  requiredNetwork: RequiredNetwork | null;
  /** From 0 to 1. */
  progress: number;
  downloadedBytes: number;
}

export const getDownloadStore = memoizePerOwner<Runtime, StoreApi<DownloadState>>(() =>
  createStore<DownloadState>(() => ({
    isLoaded: false,
    regions: [],
    packsById: {},
    failedRegionIds: [],
  })),
);

export function isBoxReady({ packsById }: DownloadState, box: Bounds): boolean {
  return packsById[getPackId(box)]?.status === 'ready';
}

function isRegionReady(state: DownloadState, region: OfflineRegion): boolean {
  return region.boxes.every((box) => isBoxReady(state, box));
}

function getRequiredNetwork(region: OfflineRegion, network: NetworkState): RequiredNetwork | null {
  if (!network.isOnline) return 'signal';
  return network.isMetered && !region.allowsMobileData ? 'wifi' : null;
}

/** Returns the one region that may download now. */
export function findActiveRegion(
  state: DownloadState,
  network: NetworkState,
): OfflineRegion | null {
  const isDownloadable = (region: OfflineRegion) =>
    !isRegionReady(state, region) &&
    !state.failedRegionIds.includes(region.id) &&
    getRequiredNetwork(region, network) === null;
  return state.regions.find(isDownloadable) ?? null;
}

function getRegionStatus(
  state: DownloadState,
  network: NetworkState,
  region: OfflineRegion,
): RegionStatus {
  if (isRegionReady(state, region)) return 'ready';
  if (state.failedRegionIds.includes(region.id)) return 'failed';
  return region === findActiveRegion(state, network) ? 'downloading' : 'queued';
}

export function listRegionDownloads(state: DownloadState, network: NetworkState): RegionDownload[] {
  return state.regions.map((region) => {
    const packs = region.boxes.flatMap((box) => state.packsById[getPackId(box)] ?? []);
    const status = getRegionStatus(state, network, region);
    return {
      region,
      status,
      requiredNetwork: status === 'queued' ? getRequiredNetwork(region, network) : null,
      progress: sumBy(packs, (pack) => pack.progress) / region.boxes.length,
      downloadedBytes: sumBy(packs, (pack) => pack.sizeBytes),
    };
  });
}
