import { useMemo } from 'react';
import { getTrailLocation, type TrailLocation } from '../../controllers/trail/trailLocation';
import { useCurrentWalk } from '../useRecords';
import { useServices } from '../useRuntime';
import { useSessionStore } from '../useSession';

export function useTrailLocation(): TrailLocation {
  const { catalog } = useServices();
  const walk = useCurrentWalk();
  const position = useSessionStore(
    (session) => session.positionStore,
    (state) => state.position,
  );
  return useMemo(() => getTrailLocation(catalog, walk, position), [catalog, walk, position]);
}
