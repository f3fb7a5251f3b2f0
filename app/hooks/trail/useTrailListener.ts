import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { Session } from '../../controllers/session/Session';
import type { ListenerEvents } from '../../controllers/sync/watchWithStatus';
import type { RoutePosition } from '../../controllers/trail/trailLocation';
import { resetRowCounts } from '../../controllers/trail/trailStores';
import { useListener, type Listener } from '../useListener';
import { useSession } from '../useSession';

/** Listens around `position`. Leaving the screen collapses the lists, so a return reads one page. */
export function useTrailListener(
  watchList: (session: Session, position: RoutePosition, events: ListenerEvents) => () => void,
  position: RoutePosition | null,
): Listener {
  const session = useSession();
  const route = position?.route;
  const kmAlong = position?.kmAlong;

  const startListener = useMemo(() => {
    if (!route || kmAlong === undefined) return null;
    return (owner: Session, events: ListenerEvents) => watchList(owner, { route, kmAlong }, events);
  }, [watchList, route, kmAlong]);

  useFocusEffect(
    useCallback(() => (session ? () => resetRowCounts(session) : undefined), [session]),
  );
  return useListener(startListener);
}
