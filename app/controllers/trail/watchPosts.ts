import { getTrailRange, type BulletinPost } from '@vieira/core';
import { getHiddenUserIds } from '../connections/moderation';
import type { Session } from '../session/Session';
import type { ListenerEvents } from '../sync/watchWithStatus';
import type { RoutePosition } from './trailLocation';
import { getRowCountStore, postCache } from './trailStores';
import { watchPages } from './watchPages';

const PAGE_SIZE = 30;

/** Keeps `postCache` current. Returns the stop function. */
export function watchPosts(
  session: Session,
  { route, kmAlong }: RoutePosition,
  events: ListenerEvents,
): () => void {
  const { clock, trailBackend } = session.services;
  const cacheStore = postCache.getStore(session);
  const rowCountStore = getRowCountStore(session);
  const query = { ...getTrailRange(kmAlong), routeId: route.id, pageSize: PAGE_SIZE };
  let isLive = false;

  const stopWatching = watchPages<BulletinPost>({
    pageSize: PAGE_SIZE,
    watchPage: (after, onData) =>
      trailBackend.watchPosts({ ...query, after, now: clock.getTime() }, onData, events.onError),
    isSufficient(posts) {
      const hiddenUserIds = getHiddenUserIds(session);
      const listedPosts = posts.filter(({ authorId }) => !hiddenUserIds.has(authorId));
      return listedPosts.length > rowCountStore.getState().posts;
    },
    subscribeToDemand: rowCountStore.subscribe,
    onResult({ items, isComplete }) {
      isLive = true;
      cacheStore.setState({ posts: items, isComplete, currentAt: clock.getTime() });
      events.onLive();
    },
  });

  return () => {
    stopWatching();
    if (isLive) cacheStore.setState({ currentAt: clock.getTime() });
  };
}
