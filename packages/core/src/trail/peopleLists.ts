import { sortBy } from 'es-toolkit';
import { roundSharedKm, SHARED_KM_STEP } from '../geometry';
import type { Stage } from '../routes';
import { TRAIL_RANGE_KM, type Presence } from './presence';

const NEXT_VILLAGE_RANGE_KM = 15;
const VILLAGE_RADIUS_KM = 1;

export const PEOPLE_LIST_NAMES = ['ahead', 'behind', 'village'] as const;
export type PeopleListName = (typeof PEOPLE_LIST_NAMES)[number];

/** Both ends are inclusive. */
export interface KmRange {
  minKm: number;
  maxKm: number;
}

export interface NextStageEnd {
  name: string;
  kmAlong: number;
  /** True if it is near enough to have its own list of people. */
  isNextVillage: boolean;
}

export function isInKmRange(kmAlong: number, { minKm, maxKm }: KmRange): boolean {
  return kmAlong >= minKm && kmAlong <= maxKm;
}

export function getTrailRange(viewerKm: number): KmRange {
  return { minKm: viewerKm - TRAIL_RANGE_KM, maxKm: viewerKm + TRAIL_RANGE_KM };
}

/** A stage end that rounds to `viewerKm` has been reached, so the following one is returned. */
export function findNextStageEnd(
  stages: readonly Pick<Stage, 'endKm' | 'endName'>[],
  viewerKm: number,
): NextStageEnd | null {
  const stage = stages.find(({ endKm }) => roundSharedKm(endKm) > viewerKm);
  if (!stage) return null;
  return {
    name: stage.endName,
    kmAlong: stage.endKm,
    isNextVillage: stage.endKm - viewerKm <= NEXT_VILLAGE_RANGE_KM,
  };
}

/** Divides the rounded positions around `viewerKm` among the lists, with no overlap. */
export function getPeopleRanges(
  viewerKm: number,
  stageEnd: NextStageEnd | null,
): Record<PeopleListName, KmRange[]> {
  const { minKm, maxKm } = getTrailRange(viewerKm);
  const ahead = { minKm: viewerKm, maxKm };
  const behind = { minKm, maxKm: viewerKm - SHARED_KM_STEP };
  if (!stageEnd?.isNextVillage) return { ahead: [ahead], behind: [behind], village: [] };

  const village = {
    minKm: Math.ceil((stageEnd.kmAlong - VILLAGE_RADIUS_KM) / SHARED_KM_STEP) * SHARED_KM_STEP,
    maxKm: Math.floor((stageEnd.kmAlong + VILLAGE_RADIUS_KM) / SHARED_KM_STEP) * SHARED_KM_STEP,
  };
  return {
    ahead: subtractRange(ahead, village),
    behind: subtractRange(behind, village),
    village: [village],
  };
}

function subtractRange(range: KmRange, excluded: KmRange): KmRange[] {
  return [
    { minKm: range.minKm, maxKm: Math.min(range.maxKm, excluded.minKm - SHARED_KM_STEP) },
    { minKm: Math.max(range.minKm, excluded.maxKm + SHARED_KM_STEP), maxKm: range.maxKm },
  ].filter(({ minKm, maxKm }) => minKm <= maxKm);
}

/** Returns the people in `ranges`, nearest first and then most recently seen first. */
export function selectPeopleInRanges(
  people: readonly Presence[],
  ranges: readonly KmRange[],
  viewerKm: number,
): Presence[] {
  return sortBy(
    people.filter(({ kmAlong }) => ranges.some((range) => isInKmRange(kmAlong, range))),
    [({ kmAlong }) => Math.abs(kmAlong - viewerKm), ({ updatedAt }) => -updatedAt],
  );
}
