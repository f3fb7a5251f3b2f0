import { isPostVisible, type BulletinPost } from '@vieira/core';
import { useMemo } from 'react';
import { listQueuedPostDeletions } from '../../controllers/trail/posts';
import type { RoutePosition } from '../../controllers/trail/trailLocation';
import { postCache } from '../../controllers/trail/trailStores';
import { watchPosts } from '../../controllers/trail/watchPosts';
import { useHiddenUserIds } from '../connections/useHiddenUserIds';
import { useNow } from '../useNow';
import { useQueuedOperations } from '../useQueuedOperations';
import { useSessionStore } from '../useSession';
import { useTrailListener } from './useTrailListener';
import { useTrailLocation } from './useTrailLocation';

/** Returns the cached posts that are visible from `position`, newest first. It starts no listener. */
export function useVisiblePosts(
  position: RoutePosition | null,
  now: number,
): readonly BulletinPost[] {
  const posts = useSessionStore(postCache.getStore, (state) => state.posts);
  const hiddenUserIds = useHiddenUserIds();
  const operations = useQueuedOperations();
  const routeId = position?.route.id;
  const kmAlong = position?.kmAlong;

  return useMemo(() => {
    if (!posts || routeId === undefined || kmAlong === undefined) return [];
    const deletedIds = listQueuedPostDeletions(operations).map(({ id }) => id);
    return posts
      .filter((post) => isPostVisible(post, { routeId, kmAlong }, now))
      .filter(({ id, authorId }) => !hiddenUserIds.has(authorId) && !deletedIds.includes(id));
  }, [posts, routeId, kmAlong, now, hiddenUserIds, operations]);
}

/** Unexpired posts within range of the current walk, live while the screen is focused. */
export function useNearbyPosts(): readonly BulletinPost[] {
  const location = useTrailLocation();
  const position = location.status === 'onRoute' ? location : null;
  useTrailListener(watchPosts, position);
  return useVisiblePosts(position, useNow());
}
