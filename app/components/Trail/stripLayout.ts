import type { Presence } from '@vieira/core';
import { clamp, partition, range } from 'es-toolkit';

export type StripSlot = { kind: 'viewer' | 'stageEnd' } | { kind: 'people'; people: Presence[] };

interface StripContent {
  slotCount: number;
  viewerKm: number;
  /** Null at the end of the route. */
  stageEndKm: number | null;
  ahead: readonly Presence[];
  behind: readonly Presence[];
}

/** Keeps one nearby walker from being drawn at the far end of the strip. */
const MIN_SPAN_KM = 5;

/** Returns `slotCount` slots that cover `spanKm` from `originKm`, nearest first. */
function distributePeople(
  people: readonly Presence[],
  originKm: number,
  spanKm: number,
  slotCount: number,
): StripSlot[] {
  const getSlotIndex = ({ kmAlong }: Presence) =>
    clamp(Math.floor((Math.abs(kmAlong - originKm) / spanKm) * slotCount), 0, slotCount - 1);
  return range(slotCount).map((index) => ({
    kind: 'people',
    people: people.filter((presence) => getSlotIndex(presence) === index),
  }));
}

/** Divides the strip into equal slots, left to right, so that no two markers overlap. */
export function layOutStrip({
  slotCount,
  viewerKm,
  stageEndKm,
  ahead,
  behind,
}: StripContent): StripSlot[] {
  const measureSpanKm = (people: readonly Presence[]) =>
    Math.max(MIN_SPAN_KM, ...people.map(({ kmAlong }) => Math.abs(kmAlong - viewerKm)));
  const [beforeStageEnd, afterStageEnd] = partition(
    ahead,
    ({ kmAlong }) => kmAlong <= (stageEndKm ?? Infinity),
  );

  const endSlots: StripSlot[] = [];
  if (stageEndKm !== null) endSlots.push({ kind: 'stageEnd' });
  if (afterStageEnd.length > 0) endSlots.push({ kind: 'people', people: afterStageEnd });

  const behindSlotCount = Math.floor(slotCount / 3);
  const aheadSlotCount = slotCount - behindSlotCount - 1 - endSlots.length;
  const aheadSpanKm = stageEndKm === null ? measureSpanKm(ahead) : stageEndKm - viewerKm;
  return [
    ...distributePeople(behind, viewerKm, measureSpanKm(behind), behindSlotCount).reverse(),
    { kind: 'viewer' },
    ...distributePeople(beforeStageEnd, viewerKm, aheadSpanKm, aheadSlotCount),
    ...endSlots,
  ];
}
