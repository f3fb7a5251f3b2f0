import { countDaysBetween } from '../common';
import { matchesQuery } from '../common/text';
import type { Hostel, Route, Stage } from './route';

type HostelStatus = 'open' | 'closed' | 'unknown';

interface HostelGroup {
  villageName: string | null;
  /** Position of the group's first hostel. */
  kmAlong: number;
  hostels: Hostel[];
}

export interface HostelFilter {
  query: string;
  isOpenOnly: boolean;
  isPublicOnly: boolean;
}

/** A part of the year, in fractions from 0 (1 January begins) to 1 (31 December ends). */
type YearSpan = [start: number, end: number];

/** A leap year, in which every `MM-DD` is a valid date. */
const REFERENCE_YEAR = 2024;
const REFERENCE_YEAR_DAY_COUNT = 366;

/** Hostels farther apart than this are in different villages, even if the names are equal. */
const MAX_VILLAGE_LENGTH_KM = 8;

/** Returns the status on `localDate` (`YYYY-MM-DD`). Both ends of the period are inclusive. */
export function getHostelStatus(
  { openFrom, openTo }: Pick<Hostel, 'openFrom' | 'openTo'>,
  localDate: string,
): HostelStatus {
  if (openFrom === null || openTo === null) return 'unknown';

  const monthDay = localDate.slice('YYYY-'.length);
  const crossesNewYear = openFrom > openTo;
  const isOpen = crossesNewYear
    ? monthDay >= openFrom || monthDay <= openTo
    : monthDay >= openFrom && monthDay <= openTo;
  return isOpen ? 'open' : 'closed';
}

export function isOpenAllYear({ openFrom, openTo }: Pick<Hostel, 'openFrom' | 'openTo'>): boolean {
  return openFrom === '01-01' && openTo === '12-31';
}

/** Returns `monthDay` (`MM-DD`) as a `YYYY-MM-DD` date whose year has no meaning. */
export function getReferenceDate(monthDay: string): string {
  return `${REFERENCE_YEAR}-${monthDay}`;
}

/** Returns the fraction of the year before `date` (`MM-DD` or `YYYY-MM-DD`) plus `dayOffset`. */
export function getYearFraction(date: string, dayOffset = 0): number {
  const monthDay = date.slice(-'MM-DD'.length);
  const dayIndex = countDaysBetween(getReferenceDate('01-01'), getReferenceDate(monthDay));
  return (dayIndex + dayOffset) / REFERENCE_YEAR_DAY_COUNT;
}

/** Returns one span, or two for a period that crosses New Year. */
export function getOpenSpans(openFrom: string, openTo: string): YearSpan[] {
  const start = getYearFraction(openFrom);
  const end = getYearFraction(openTo, 1);
  if (openFrom <= openTo) return [[start, end]];
  return [
    [0, end],
    [start, 1],
  ];
}

/** Returns whether the hostel is listed as run by a municipality or a regional government. */
export function isPublicHostel({ kind }: Pick<Hostel, 'kind'>): boolean {
  return kind === 'municipal';
}

/** Keeps the hostels whose name or village has every word of `query`, ignoring case and accents. */
export function searchHostels(hostels: readonly Hostel[], query: string): Hostel[] {
  return hostels.filter(({ name, villageName }) =>
    matchesQuery(`${name} ${villageName ?? ''}`, query),
  );
}

/** `isOpenOnly` also removes the hostels whose status on `localDate` is unknown. */
export function filterHostels(
  hostels: readonly Hostel[],
  { query, isOpenOnly, isPublicOnly }: HostelFilter,
  localDate: string,
): Hostel[] {
  return searchHostels(hostels, query)
    .filter((hostel) => !isPublicOnly || isPublicHostel(hostel))
    .filter((hostel) => !isOpenOnly || getHostelStatus(hostel, localDate) === 'open');
}

/** Counts the hostels that `filter` removes only because their opening dates are unknown. */
export function countHiddenUndatedHostels(
  hostels: readonly Hostel[],
  filter: HostelFilter,
  localDate: string,
): number {
  if (!filter.isOpenOnly) return 0;
  const undated = hostels.filter((hostel) => getHostelStatus(hostel, localDate) === 'unknown');
  return filterHostels(undated, { ...filter, isOpenOnly: false }, localDate).length;
}

export function listStageHostels({ hostels }: Route, stage: Stage): Hostel[] {
  return hostels.filter(({ stageId }) => stageId === stage.id);
}

/** Groups `hostels`, which must be sorted by `kmAlong`, by village in walking order. */
export function groupHostelsByVillage(hostels: readonly Hostel[]): HostelGroup[] {
  const groups: HostelGroup[] = [];
  const latestGroupByName = new Map<string | null, HostelGroup>();
  for (const hostel of hostels) {
    const { villageName, kmAlong } = hostel;
    const latestGroup = latestGroupByName.get(villageName);
    if (latestGroup && kmAlong - latestGroup.kmAlong <= MAX_VILLAGE_LENGTH_KM) {
      latestGroup.hostels.push(hostel);
    } else {
      const group = { villageName, kmAlong, hostels: [hostel] };
      groups.push(group);
      latestGroupByName.set(villageName, group);
    }
  }
  return groups;
}
