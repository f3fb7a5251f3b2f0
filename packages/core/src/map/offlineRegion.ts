import { isSubset, range, round } from 'es-toolkit';
import * as z from 'zod';
import { idSchema, timestampSchema } from '../common';
import {
  getBounds,
  getCoordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  sliceLine,
  type Bounds,
} from '../geometry';
import type { Route, Stage } from '../routes';
import { countTilePacks } from './tiles';

/** Covers variants, and hostels beside the route. */
const BOX_PADDING_M = 2000;
/** An imported track can be one stage of hundreds of km, whose single box would be mostly unused. */
const MAX_BOX_LENGTH_KM = 50;
/** An assumption for rural Spain. It has not been measured against Mapbox. */
const ESTIMATED_TILE_PACK_BYTES = 1_300_000;

const stageRangeSchema = z.object({
  firstStageOrder: z.int().positive(),
  /** Inclusive. */
  lastStageOrder: z.int().positive(),
});
export type StageRange = z.infer<typeof stageRangeSchema>;

/** A requested download. Its status and size are derived from the packs of its `boxes`. */
export const offlineRegionSchema = stageRangeSchema.extend({
  id: z.string(),
  routeId: idSchema,
  boxes: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])).min(1),
  allowsMobileData: z.boolean(),
  createdAt: timestampSchema,
});
export type OfflineRegion = z.infer<typeof offlineRegionSchema>;

export function listRangeStages(
  route: Route,
  { firstStageOrder, lastStageOrder }: StageRange,
): Stage[] {
  return route.stages.slice(firstStageOrder - 1, lastStageOrder);
}

function padBounds([west, south, east, north]: Bounds): Bounds {
  const latPadding = BOX_PADDING_M / METERS_PER_DEGREE;
  const lonPadding = latPadding / Math.cos(north * RADIANS_PER_DEGREE);
  return [
    round(Math.max(west - lonPadding, -180), 3),
    round(Math.max(south - latPadding, -90), 3),
    round(Math.min(east + lonPadding, 180), 3),
    round(Math.min(north + latPadding, 90), 3),
  ];
}

/** Returns one padded box for each stage, or several for a stage over `MAX_BOX_LENGTH_KM`. */
export function listStageBoxes(route: Route, stages: readonly Stage[]): Bounds[] {
  return stages.flatMap(({ startKm, endKm }) => {
    const boxCount = Math.max(1, Math.ceil((endKm - startKm) / MAX_BOX_LENGTH_KM));
    const getEdgeKm = (index: number) => startKm + ((endKm - startKm) * index) / boxCount;
    return range(boxCount).map((index) => {
      const line = sliceLine(route.line, getEdgeKm(index), getEdgeKm(index + 1));
      return padBounds(getBounds(line.map(getCoordinates)));
    });
  });
}

/** Equal boxes have equal ids, so overlapping regions share packs and an edited stage gets a new one. */
export function getPackId(box: Bounds): string {
  return `box_${box.join('_')}`;
}

/** Returns whether an edit of `route` gave the stages of `region` boxes that it does not have. */
export function isRegionOutdated(region: OfflineRegion, route: Route): boolean {
  const currentBoxes = listStageBoxes(route, listRangeStages(route, region));
  return !isSubset(region.boxes.map(getPackId), currentBoxes.map(getPackId));
}

export function estimateDownloadBytes(boxes: readonly Bounds[]): number {
  return countTilePacks(boxes) * ESTIMATED_TILE_PACK_BYTES;
}
