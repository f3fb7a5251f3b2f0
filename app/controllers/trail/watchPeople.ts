import { findNextStageEnd, getPeopleRanges, PEOPLE_LIST_NAMES, type Presence } from '@vieira/core';
import { orderBy, uniqBy } from 'es-toolkit';
import { getHiddenUserIds } from '../connections/moderation';
import type { Session } from '../session/Session';
import type { ListenerEvents } from '../sync/watchWithStatus';
import type { RoutePosition } from './trailLocation';
import { getRowCountStore, peopleCache } from './trailStores';
import { watchPages, type PagedResult } from './watchPages';

const PAGE_SIZE = 15;

/**
 * Keeps `peopleCache` current. Each km range has its own query, so that a crowd in one range never
 * uses up the rows of another. Returns the stop function.
 */
export function watchPeople(
  session: Session,
  { route, kmAlong }: RoutePosition,
  { onLive, onError }: ListenerEvents,
): () => void {
  const { clock, trailBackend } = session.services;
  const cacheStore = peopleCache.getStore(session);
  const rowCountStore = getRowCountStore(session);
  const rangesByList = getPeopleRanges(kmAlong, findNextStageEnd(route.stages, kmAlong));
  const ranges = PEOPLE_LIST_NAMES.flatMap((listName) =>
    rangesByList[listName].map((range) => ({ ...range, listName })),
  );
  const results = new Map<(typeof ranges)[number], PagedResult<Presence>>();

  function storeResults(): void {
    const people = [...results.values()].flatMap(({ items }) => items);
    cacheStore.setState({
      // A walker who moves between two ranges is briefly in both.
      people: uniqBy(orderBy(people, ['updatedAt'], ['desc']), ({ userId }) => userId),
      incompleteLists: ranges
        .filter((range) => !results.get(range)?.isComplete)
        .map(({ listName }) => listName),
      currentAt: clock.getTime(),
    });
    onLive();
  }

  function countListedPeople(people: readonly Presence[]): number {
    const hiddenUserIds = getHiddenUserIds(session);
    return people.filter(({ userId }) => userId !== session.userId && !hiddenUserIds.has(userId))
      .length;
  }

  const stopFunctions = ranges.map((range) => {
    const { listName, minKm, maxKm } = range;
    const kmOrder = listName === 'behind' ? 'desc' : 'asc';
    return watchPages<Presence>({
      pageSize: PAGE_SIZE,
      watchPage: (after, onData) =>
        trailBackend.watchPresence(
          {
            routeId: route.id,
            minKm,
            maxKm,
            kmOrder,
            after,
            now: clock.getTime(),
            pageSize: PAGE_SIZE,
          },
          onData,
          onError,
        ),
      isSufficient: (people) => countListedPeople(people) > rowCountStore.getState()[listName],
      subscribeToDemand: rowCountStore.subscribe,
      onResult(result) {
        results.set(range, result);
        if (results.size === ranges.length) storeResults();
      },
    });
  });

  return () => {
    for (const stopWatching of stopFunctions) stopWatching();
    if (results.size === ranges.length) cacheStore.setState({ currentAt: clock.getTime() });
  };
}
