import { minBy, round, sortBy, uniqBy } from 'es-toolkit';
import { foldText } from '../common';
import { getHostelStatus, type Route } from '../routes';
import { decodeTrack, downsampleTrack, encodeTrack, summarizeTracker } from '../tracking';
import type { OpenStage, StageEnding } from './openStage';
import type { StageLog } from './stageLog';
import type { Walk } from './walk';
import { listWalkEndpoints, searchWalkEndpoints, type WalkEndpoint } from './walkEndpoints';

const NEARBY_STOP_KM = 3;
/** A stop beyond a day's walk is taken to be another place with the same name. */
const MAX_STOP_OFFSET_KM = 60;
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

/** The last known position of a day. */
export interface DayPosition {
  route: Route;
  kmAlong: number;
  date: string;
}

function listStopsWithin({ route, kmAlong, date }: DayPosition, maxOffsetKm: number) {
  const measureOffsetKm = (stop: WalkEndpoint) => Math.abs(stop.kmAlong - kmAlong);
  const selectInRange = <Stop extends WalkEndpoint>(stops: Stop[]) =>
    sortBy(
      stops.filter((stop) => measureOffsetKm(stop) <= maxOffsetKm),
      [measureOffsetKm],
    );
  const villages = selectInRange(listWalkEndpoints(route)).map((village): OvernightStop => ({
    ...village,
    kind: 'village',
    villageName: village.name,
  }));
  const hostels = selectInRange(route.hostels)
    .filter((hostel) => getHostelStatus(hostel, date) !== 'closed')
    .map((hostel): OvernightStop => ({ ...hostel, kind: 'hostel' }));
  return { villages, hostels };
}

/** Lists the villages and then the hostels near `position`, each nearest first. */
export function listOvernightStops(position: DayPosition): OvernightStop[] {
  const { villages, hostels } = listStopsWithin(position, NEARBY_STOP_KM);
  return uniqBy([...villages.slice(0, MAX_VILLAGE_COUNT), ...hostels], (stop) => stop.name);
}

/** Lists the stops within a day's walk that match `text`, or the nearby ones if it needs no search. */
export function suggestOvernightStops(position: DayPosition, text: string): OvernightStop[] {
  const nearbyStops = listOvernightStops(position);
  if (text.trim() === '' || nearbyStops.some(({ name }) => name === text)) return nearbyStops;
  const { villages, hostels } = listStopsWithin(position, MAX_STOP_OFFSET_KM);
  const matches = searchWalkEndpoints([...villages, ...hostels], text);
  return matches.length > 0 ? uniqBy(matches, (stop) => stop.name) : nearbyStops;
}

/** Returns the town of `overnightPlace`, or else the nearest of `stops`, or the text itself. */
function selectEndName(stops: readonly OvernightStop[], overnightPlace: string): string {
  const stop = stops.find(({ name }) => name === overnightPlace) ?? stops[0];
  if (!stop) return overnightPlace;
  if (stop.kind === 'village') return stop.name;
  // A hostel on the edge of a town is often listed under the name of a hamlet.
  const town = stops.find(
    ({ kind, kmAlong }) => kind === 'village' && Math.abs(kmAlong - stop.kmAlong) <= TOWN_RADIUS_KM,
  );
  return town?.name ?? stop.villageName ?? overnightPlace;
}

type WalkRange = Pick<Walk, 'startKm' | 'endKm'>;

/** A distant stop means that the recording ended early. An arrival at the destination always counts. */
function selectEndKm(walk: WalkRange, lastKnownKm: number, stopKm: number): number {
  if (isAtDestination(walk, lastKnownKm)) return lastKnownKm;
  const isDistant = Math.abs(stopKm - lastKnownKm) > NEARBY_STOP_KM;
  return isDistant || isAtDestination(walk, stopKm) ? stopKm : lastKnownKm;
}

/** Returns the town and the km at which a day ends if the walker sleeps at `overnightPlace`. */
export function locateStageEnd(
  day: DayPosition & { walk: WalkRange },
  overnightPlace: string,
): WalkEndpoint {
  const stop = suggestOvernightStops(day, overnightPlace).find(
    ({ name }) => foldText(name) === foldText(overnightPlace),
  );
  const kmAlong = stop ? selectEndKm(day.walk, day.kmAlong, stop.kmAlong) : day.kmAlong;
  const nearbyStops = listOvernightStops({ ...day, kmAlong });
  return { name: selectEndName(nearbyStops, stop?.name ?? overnightPlace), kmAlong };
}

/** Returns the ending of a stage that ends because its walk is finished. */
export function createFinalEnding(stage: OpenStage, route: Route | null): StageEnding {
  const endpoints = route ? listWalkEndpoints(route) : [];
  const nearest = minBy(endpoints, ({ kmAlong }) => Math.abs(kmAlong - stage.kmAlong));
  const endName = nearest?.name ?? stage.startName;
  return { endName, overnightPlace: endName, finishesWalk: true };
}

export function isAtDestination(walk: WalkRange, kmAlong: number): boolean {
  const maxToleranceKm = (walk.endKm - walk.startKm) * MAX_TOLERANCE_FRACTION;
  return kmAlong >= walk.endKm - Math.min(DESTINATION_TOLERANCE_KM, maxToleranceKm);
}

function findGuideStageId(route: Route | null, startKm: number, endKm: number): string | null {
  const guideStage = route?.stages.find(
    (candidate) =>
      Math.abs(candidate.startKm - startKm) <= STAGE_BOUNDARY_TOLERANCE_KM &&
      Math.abs(candidate.endKm - endKm) <= STAGE_BOUNDARY_TOLERANCE_KM,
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
  const endKm = ending.endKm ?? stage.kmAlong;
  return {
    id: stage.id,
    walkId: stage.walkId,
    stageId: findGuideStageId(route, stage.startKm, endKm),
    date: stage.date,
    startedAt: stage.startedAt,
    endedAt: Math.max(stage.startedAt, stage.pausedAt ?? 0),
    durationMs: stage.closedDurationMs,
    startName: stage.startName,
    endName: ending.endName,
    endKm: round(endKm, 2),
    track: encodeTrack(downsampleTrack(points, MAX_STORED_POINT_COUNT)),
    km: round(distanceKm, 3),
    ascentM,
    overnightPlace: ending.overnightPlace,
    healthSaved: false,
  };
}
