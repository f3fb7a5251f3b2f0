import { minBy, round, sortBy, uniqBy } from 'es-toolkit';
import { getHostelStatus, type Route } from '../routes';
import { decodeTrack, downsampleTrack, encodeTrack, summarizeTracker } from '../tracking';
import type { OpenStage, StageEnding } from './openStage';
import type { StageLog } from './stageLog';
import type { Walk } from './walk';
import { listWalkEndpoints, type WalkEndpoint } from './walkEndpoints';

const NEARBY_STOP_KM = 3;
const TOWN_RADIUS_KM = 1;
const MAX_VILLAGE_COUNT = 2;
const DESTINATION_TOLERANCE_KM = 0.5;
/** Keeps the tolerance of a very short walk from covering its start. */
const MAX_TOLERANCE_FRACTION = 0.1;
const STAGE_BOUNDARY_TOLERANCE_KM = 1.5;
/** At 12 bytes a point, this stays under Firestore's limit of 1 MiB a document. */
const MAX_STORED_POINT_COUNT = 60_000;

export interface OvernightStop extends WalkEndpoint {
  kind: 'village' | 'hostel';
  villageName: string | null;
}

/** Lists the villages and then the hostels near `kmAlong`, each nearest first. */
export function listOvernightStops(
  route: Route,
  kmAlong: number,
  localDate: string,
): OvernightStop[] {
  const measureOffsetKm = (stop: WalkEndpoint) => Math.abs(stop.kmAlong - kmAlong);
  const selectNearby = <Stop extends WalkEndpoint>(stops: Stop[]) =>
    sortBy(
      stops.filter((stop) => measureOffsetKm(stop) <= NEARBY_STOP_KM),
      [measureOffsetKm],
    );
  const villages = selectNearby(listWalkEndpoints(route))
    .slice(0, MAX_VILLAGE_COUNT)
    .map((village): OvernightStop => ({ ...village, kind: 'village', villageName: village.name }));
  const hostels = selectNearby(route.hostels)
    .filter((hostel) => getHostelStatus(hostel, localDate) !== 'closed')
    .map((hostel): OvernightStop => ({ ...hostel, kind: 'hostel' }));
  return uniqBy([...villages, ...hostels], (stop) => stop.name);
}

/** Returns the town of `overnightPlace`, or else the nearest of `stops`, or the text itself. */
export function selectEndName(stops: readonly OvernightStop[], overnightPlace: string): string {
  const stop = stops.find(({ name }) => name === overnightPlace) ?? stops[0];
  if (!stop) return overnightPlace;
  if (stop.kind === 'village') return stop.name;
  // A hostel on the edge of a town is often listed under the name of a hamlet.
  const town = stops.find(
    ({ kind, kmAlong }) => kind === 'village' && Math.abs(kmAlong - stop.kmAlong) <= TOWN_RADIUS_KM,
  );
  return town?.name ?? stop.villageName ?? overnightPlace;
}

/** Returns the ending of a stage that ends because its walk is finished. */
export function createFinalEnding(stage: OpenStage, route: Route | null): StageEnding {
  const endpoints = route ? listWalkEndpoints(route) : [];
  const nearest = minBy(endpoints, ({ kmAlong }) => Math.abs(kmAlong - stage.kmAlong));
  const endName = nearest?.name ?? stage.startName;
  return { endName, overnightPlace: endName, finishesWalk: true };
}

export function isAtDestination(walk: Pick<Walk, 'startKm' | 'endKm'>, kmAlong: number): boolean {
  const maxToleranceKm = (walk.endKm - walk.startKm) * MAX_TOLERANCE_FRACTION;
  return kmAlong >= walk.endKm - Math.min(DESTINATION_TOLERANCE_KM, maxToleranceKm);
}

function findGuideStageId(route: Route | null, { startKm, kmAlong }: OpenStage): string | null {
  const guideStage = route?.stages.find(
    (candidate) =>
      Math.abs(candidate.startKm - startKm) <= STAGE_BOUNDARY_TOLERANCE_KM &&
      Math.abs(candidate.endKm - kmAlong) <= STAGE_BOUNDARY_TOLERANCE_KM,
  );
  return guideStage?.id ?? null;
}

/** `stage` must be paused, so that all its points are committed. */
export function convertToStageLog(
  stage: OpenStage,
  ending: StageEnding,
  route: Route | null,
): Omit<StageLog, 'ownerId' | 'updatedAt'> {
  const { distanceKm, ascentM } = summarizeTracker(stage.tracker);
  const points = [...stage.trackChunks, stage.trackTail].flatMap(decodeTrack);
  return {
    id: stage.id,
    walkId: stage.walkId,
    stageId: findGuideStageId(route, stage),
    date: stage.date,
    startedAt: stage.startedAt,
    endedAt: Math.max(stage.startedAt, stage.pausedAt ?? 0),
    durationMs: stage.closedDurationMs,
    startName: stage.startName,
    endName: ending.endName,
    endKm: round(stage.kmAlong, 2),
    track: encodeTrack(downsampleTrack(points, MAX_STORED_POINT_COUNT)),
    km: round(distanceKm, 3),
    ascentM,
    overnightPlace: ending.overnightPlace,
    healthSaved: false,
  };
}
