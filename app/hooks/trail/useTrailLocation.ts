import { useMemo } from 'react';
import { getTrailLocation, type TrailLocation } from '../../controllers/trail/trailLocation';
import { useForegroundSessionStore } from '../useForegroundSessionStore';
import { useCurrentWalk } from '../useRecords';
import { useServices } from '../useRuntime';

export function useTrailLocation(): TrailLocation {
  const { catalog } = useServices();
  const walk = useCurrentWalk();
  const position = useForegroundSessionStore(
    (session) => session.positionStore,
    (state) => state.position,
  );
  return useMemo(() => getTrailLocation(catalog, walk, position), [catalog, walk, position]);
}
