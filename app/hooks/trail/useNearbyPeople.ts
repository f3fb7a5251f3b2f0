import {
  findNextStageEnd,
  getPeopleRanges,
  isPresenceFresh,
  selectPeopleInRanges,
  type NextStageEnd,
  type PeopleListName,
  type Presence,
} from '@vieira/core';
import { mapValues } from 'es-toolkit';
import { useStore } from 'zustand';
import type { Session } from '../../controllers/session/Session';
import type { RoutePosition } from '../../controllers/trail/trailLocation';
import { getRowCountStore, peopleCache } from '../../controllers/trail/trailStores';
import { useHiddenUserIds } from '../connections/useHiddenUserIds';

export interface PeopleList {
  /** Everyone loaded so far, nearest first. */
  people: Presence[];
  isComplete: boolean;
  rowCount: number;
}

export interface NearbyPeople {
  lists: Record<PeopleListName, PeopleList>;
  stageEnd: NextStageEnd | null;
  currentAt: number | null;
}

/** Sorts the cached people into lists. It starts no listener. */
export function useNearbyPeople(
  session: Session,
  { route, kmAlong }: RoutePosition,
  now: number,
): NearbyPeople {
  const { people, incompleteLists, currentAt } = useStore(peopleCache.getStore(session));
  const rowCounts = useStore(getRowCountStore(session));
  const hiddenUserIds = useHiddenUserIds();

  const listedPeople = people
    .filter(({ routeId, updatedAt }) => routeId === route.id && isPresenceFresh(updatedAt, now))
    .filter(({ userId }) => userId !== session.userId && !hiddenUserIds.has(userId));
  const stageEnd = findNextStageEnd(route.stages, kmAlong);
  const lists = mapValues(getPeopleRanges(kmAlong, stageEnd), (ranges, listName) => ({
    people: selectPeopleInRanges(listedPeople, ranges, kmAlong),
    isComplete: ranges.length === 0 || !incompleteLists.includes(listName),
    rowCount: rowCounts[listName],
  }));
  return { lists, stageEnd, currentAt };
}
