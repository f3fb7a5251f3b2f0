import {
  findCurrentWalk,
  getLocalDate,
  locatePlace,
  type Coordinates,
  type PlaceDetails,
} from '@vieira/core';
import { findRoute } from '../session/findRoute';
import type { Session } from '../session/Session';

/** A place that is not saved yet. Saving it twice creates one place. */
export interface PlaceDraft {
  id: string;
  coordinates: Coordinates;
}

function findNearbyWalkId(session: Session, coordinates: Coordinates): string | null {
  const walk = findCurrentWalk(session.records.walks.listRecords());
  const route = walk && findRoute(session, walk.routeId);
  return route && locatePlace(route, coordinates).isNearRoute ? walk.id : null;
}

export function addPlace(
  session: Session,
  { id, coordinates }: PlaceDraft,
  details: PlaceDetails,
): Promise<void> {
  const createdAt = session.services.clock.getTime();
  const [lon, lat] = coordinates;
  return session.records.places.createRecord({
    ...details,
    id,
    walkId: findNearbyWalkId(session, coordinates),
    lon,
    lat,
    date: getLocalDate(createdAt),
    createdAt,
  });
}
