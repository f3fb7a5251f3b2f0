import { countCompostelaStamps, getLocalDate, type Walk } from '@vieira/core';
import { getLastKnownKm } from '../../controllers/photos/stamps';
import { useNow } from '../useNow';
import { useRouteById, useWalkRecords } from '../useRecords';
import { useSessionStore } from '../useSession';

/** Returns today's number of stamps, or null where the Compostela's daily rule does not apply. */
export function useCompostelaStampCount(walk: Walk): number | null {
  const today = getLocalDate(useNow());
  const route = useRouteById(walk.routeId);
  const stamps = useWalkRecords('stamps', walk.id);
  return useSessionStore(
    (session) => session.positionStore,
    ({ position }) => {
      const kmAlong = getLastKnownKm(walk, position);
      return route && countCompostelaStamps({ walk, route, kmAlong, stamps, today });
    },
  );
}
