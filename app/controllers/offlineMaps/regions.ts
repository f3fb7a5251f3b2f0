import {
  countTilePacks,
  createRefusal,
  getPackId,
  listRangeStages,
  listStageBoxes,
  MAX_TILE_PACK_COUNT,
  offlineRegionSchema,
  type Bounds,
  type OfflineRegion,
  type Route,
  type StageRange,
} from '@vieira/core';
import { isSubset, sortBy, without } from 'es-toolkit';
import type { Runtime } from '../runtime/Runtime';
import { getDownloadStore } from './downloadState';

const KEY_PREFIX = 'offlineRegions/';

export type DownloadRefusalReason = 'alreadyRequested' | 'tilePackLimit';

export async function restoreRegions(runtime: Runtime): Promise<void> {
  const regions = await runtime.storage.readValues(KEY_PREFIX, offlineRegionSchema);
  getDownloadStore(runtime).setState({ regions: sortBy(regions, ['createdAt']) });
}

async function saveRegion(runtime: Runtime, region: OfflineRegion): Promise<void> {
  await runtime.storage.writeValue(KEY_PREFIX + region.id, region);
  getDownloadStore(runtime).setState(({ regions }) => ({
    regions: sortBy([...regions.filter(({ id }) => id !== region.id), region], ['createdAt']),
  }));
}

/** Returns why `boxes` cannot be added to `regions`, or null if they can. */
export function findRefusalReason(
  regions: readonly OfflineRegion[],
  boxes: readonly Bounds[],
): DownloadRefusalReason | null {
  const requestedBoxes = regions.flatMap((region) => region.boxes);
  if (isSubset(requestedBoxes.map(getPackId), boxes.map(getPackId))) return 'alreadyRequested';
  return countTilePacks([...requestedBoxes, ...boxes]) > MAX_TILE_PACK_COUNT
    ? 'tilePackLimit'
    : null;
}

/** Rejects with a refusal whose reason is a `DownloadRefusalReason`. */
export async function queueRegion(
  runtime: Runtime,
  route: Route,
  request: StageRange & { allowsMobileData: boolean },
): Promise<void> {
  const id = `${route.id}-${request.firstStageOrder}-${request.lastStageOrder}`;
  const boxes = listStageBoxes(route, listRangeStages(route, request));
  const reason = findRefusalReason(getDownloadStore(runtime).getState().regions, boxes);
  if (reason) throw createRefusal(reason, `Cannot queue offline region ${id}: ${reason}`);
  const createdAt = runtime.services.clock.getTime();
  await saveRegion(runtime, { ...request, id, routeId: route.id, boxes, createdAt });
}

/** Replaces the boxes of `region` with those of the edited `route`. May refuse with `tilePackLimit`. */
export async function updateRegion(
  runtime: Runtime,
  region: OfflineRegion,
  route: Route,
): Promise<void> {
  const { regions } = getDownloadStore(runtime).getState();
  const boxes = listStageBoxes(route, listRangeStages(route, region));
  const otherRegions = regions.filter(({ id }) => id !== region.id);
  const reason = findRefusalReason(otherRegions, boxes);
  if (reason === 'tilePackLimit') {
    throw createRefusal(reason, `Cannot update offline region ${region.id}: ${reason}`);
  }
  await saveRegion(runtime, { ...region, boxes, allowsMobileData: false });
  retryRegion(runtime, region.id);
}

export function allowMobileData(runtime: Runtime, region: OfflineRegion): Promise<void> {
  return saveRegion(runtime, { ...region, allowsMobileData: true });
}

export function retryRegion(runtime: Runtime, regionId: string): void {
  getDownloadStore(runtime).setState(({ failedRegionIds }) => ({
    failedRegionIds: without(failedRegionIds, regionId),
  }));
}

/** Also cancels the region's download. Packs that another region uses are kept. */
export async function deleteRegion(runtime: Runtime, regionId: string): Promise<void> {
  await runtime.storage.removeValue(KEY_PREFIX + regionId);
  getDownloadStore(runtime).setState(({ regions, failedRegionIds }) => ({
    regions: regions.filter(({ id }) => id !== regionId),
    failedRegionIds: without(failedRegionIds, regionId),
  }));
}
