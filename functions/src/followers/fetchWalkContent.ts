import {
  findNearestVillage,
  getCoordinates,
  getPointAtKm,
  getUnloggedOpenStage,
  roundSharedKm,
  type Route,
  type Walk,
} from '@vieira/core';
import { sortBy, uniq } from 'es-toolkit';
import { fetchUser, fetchWalkRoute } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import type { FollowedWalk } from './followedWalk';
import { fetchPageVersion } from './pageVersion';
import {
  countDayPhotos,
  fetchLatestPlaces,
  fetchPreviewPhotos,
  fetchStages,
  type SharedPhoto,
  type SharedPlace,
  type SharedStage,
} from './sharedRecords';

const DAYS_PER_PAGE = 5;
/** Within this distance of the last stage's end, the position takes that stage's `endName`. */
const STAGE_END_RADIUS_KM = 1;

export interface TimelineDay {
  date: string;
  stages: SharedStage[];
  /** Null unless a stage of this day is still open. */
  openStageKm: number | null;
  places: SharedPlace[];
  photos: SharedPhoto[];
  photoCount: number;
}

export interface WalkContent extends FollowedWalk {
  version: string;
  walkerName: string;
  route: Route;
  position: { kmAlong: number; villageName: string };
  /** Every stage, oldest first. */
  stages: SharedStage[];
  places: SharedPlace[];
  /** One page of days, newest first. */
  days: TimelineDay[];
  hasEarlierDays: boolean;
}

function locateWalker(walk: Walk, route: Route, lastStage: SharedStage | undefined) {
  const kmAlong = roundSharedKm(walk.progress?.kmAlong ?? lastStage?.endKm ?? walk.startKm);
  if (lastStage && Math.abs(lastStage.endKm - kmAlong) <= STAGE_END_RADIUS_KM) {
    return { kmAlong, villageName: lastStage.endName };
  }
  if (!walk.progress) return { kmAlong, villageName: walk.startName };
  const village = findNearestVillage(route, getCoordinates(getPointAtKm(route.line, kmAlong)));
  return { kmAlong, villageName: village?.name ?? walk.startName };
}

/** Returns null if the walker's account or custom route is gone. */
export async function fetchWalkContent(
  services: FunctionServices,
  followedWalk: FollowedWalk,
  beforeDate: string | undefined,
): Promise<WalkContent | null> {
  const { firestore } = services;
  const { walk } = followedWalk;
  const version = await fetchPageVersion(firestore, followedWalk);
  const [user, route, unsortedStages, places, previews] = await Promise.all([
    fetchUser(firestore, walk.ownerId),
    fetchWalkRoute(services, walk),
    fetchStages(firestore, walk.id),
    fetchLatestPlaces(firestore, walk.id, beforeDate),
    // The extra day shows whether there is an earlier page.
    fetchPreviewPhotos(firestore, walk.id, beforeDate, DAYS_PER_PAGE + 1),
  ]);
  if (!user || !route) return null;

  const stages = sortBy(unsortedStages, ['endedAt']);
  const openStage = getUnloggedOpenStage(walk, stages);
  const datedRecords = [...stages, ...places, ...previews, ...(openStage ? [openStage] : [])];
  const dates = uniq(datedRecords.map(({ date }) => date))
    .filter((date) => beforeDate === undefined || date < beforeDate)
    .sort()
    .reverse();

  async function buildDay(date: string): Promise<TimelineDay> {
    const isOnDay = (record: { date: string }) => record.date === date;
    const photos = previews.filter(isOnDay);
    return {
      date,
      stages: stages.filter(isOnDay),
      openStageKm: openStage?.date === date ? openStage.km : null,
      places: places.filter(isOnDay),
      photos,
      photoCount: await countDayPhotos(firestore, walk.id, photos),
    };
  }

  return {
    ...followedWalk,
    version,
    walkerName: user.displayName,
    route,
    position: locateWalker(walk, route, stages.at(-1)),
    stages,
    places,
    days: await Promise.all(dates.slice(0, DAYS_PER_PAGE).map(buildDay)),
    hasEarlierDays: dates.length > DAYS_PER_PAGE,
  };
}
