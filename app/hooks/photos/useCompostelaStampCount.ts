import { countCompostelaStamps, getLastKnownKm, type Walk } from '@vieira/core';
import { useForegroundSessionStore } from '../useForegroundSessionStore';
import { useToday } from '../useNow';
import { useRouteById, useWalkRecords } from '../useRecords';

/** Returns today's number of stamps, or null where the Compostela's daily rule does not apply. */
export function useCompostelaStampCount(walk: Walk): number | null {
  const today = useToday();
  const route = useRouteById(walk.routeId);
  const stamps = useWalkRecords('stamps', walk.id);
  return useForegroundSessionStore(
    (session) => session.positionStore,
    ({ position }) => {
      const kmAlong = getLastKnownKm(walk, position);
      return route && countCompostelaStamps({ walk, route, kmAlong, stamps, today });
    },
  );
}
