import { foldText } from '../common';
import type { Hostel } from './route';

export type HostelStatus = 'open' | 'closed' | 'unknown';

export interface HostelGroup {
  villageName: string | null;
  /** Position of the group's first hostel. */
  kmAlong: number;
  hostels: Hostel[];
}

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

/** Returns whether the hostel is listed as run by a municipality or a regional government. */
export function isPublicHostel({ kind }: Pick<Hostel, 'kind'>): boolean {
  return kind === 'municipal';
}

/** Keeps the hostels whose name or village has every word of `query`, ignoring case and accents. */
export function searchHostels(hostels: readonly Hostel[], query: string): Hostel[] {
  const words = foldText(query).split(/[\s'’-]+/);
  return hostels.filter(({ name, villageName }) => {
    const searchableText = foldText(`${name} ${villageName ?? ''}`);
    return words.every((word) => searchableText.includes(word));
  });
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
