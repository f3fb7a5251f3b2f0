import { isInKmRange, isPresenceFresh, type BulletinPost, type Presence } from '@vieira/core';
import { isEqual, orderBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PostQuery, PresenceQuery, TrailBackend } from '../../app/services/trail/TrailBackend';
import { createFakeListWatcher } from './createFakeListWatcher';

interface FakeTrailBackend extends TrailBackend {
  store: StoreApi<{ people: Presence[]; posts: BulletinPost[] }>;
  countListeners: () => number;
}

function selectPage<Item extends Presence | BulletinPost>(
  sortedItems: Item[],
  query: PresenceQuery | PostQuery,
): Item[] {
  const items = sortedItems.filter(
    ({ routeId, kmAlong }) => routeId === query.routeId && isInKmRange(kmAlong, query),
  );
  const startIndex = items.findIndex((item) => isEqual(item, query.after)) + 1;
  return items.slice(startIndex, startIndex + query.pageSize);
}

export function createFakeTrailBackend(): FakeTrailBackend {
  const store: FakeTrailBackend['store'] = createStore(() => ({
    people: new Array<Presence>(),
    posts: new Array<BulletinPost>(),
  }));
  const openListeners = new Set<unknown>();
  const listOthers = (userId: string) =>
    store.getState().people.filter((presence) => presence.userId !== userId);

  return {
    store,
    countListeners: () => openListeners.size,
    writePresence(presence) {
      store.setState({ people: [...listOthers(presence.userId), presence] });
      return Promise.resolve();
    },
    deletePresence(userId) {
      store.setState({ people: listOthers(userId) });
      return Promise.resolve();
    },
    watchPresence: createFakeListWatcher(
      store,
      ({ people }, query) => {
        const freshPeople = people.filter(({ updatedAt }) => isPresenceFresh(updatedAt, query.now));
        return selectPage(
          orderBy(freshPeople, ['kmAlong', 'updatedAt'], [query.kmOrder, 'desc']),
          query,
        );
      },
      openListeners,
    ),
    watchPosts: createFakeListWatcher(
      store,
      ({ posts }, query) => {
        const unexpiredPosts = posts.filter(({ expiresAt }) => expiresAt > query.now);
        return selectPage(orderBy(unexpiredPosts, ['expiresAt'], ['desc']), query);
      },
      openListeners,
    ),
  };
}
