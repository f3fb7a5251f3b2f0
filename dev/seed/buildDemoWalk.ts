import {
  DAY_MS,
  encodeTrack,
  getLocalDate,
  HOUR_MS,
  roundSharedKm,
  sliceLine,
  type Route,
  type Stage,
  type StageLog,
  type Walk,
} from '@vieira/core';
import { getCatalogRoute } from './getCatalogRoute';

const SPEED_KM_PER_HOUR = 4.1;

export interface DemoWalk {
  route: Route;
  walk: Walk;
  stageLogs: StageLog[];
}

interface DemoWalkOptions {
  ownerId: string;
  routeId?: string;
  /** Order of the first stage. The default is Sarria on the Francés and stage 1 elsewhere. */
  firstStageOrder?: number;
  walkedStageCount?: number;
  status?: Walk['status'];
  /** The last stage was walked on the day of this timestamp. Defaults to yesterday. */
  lastDayAt?: number;
}

function buildStageLog(route: Route, stage: Stage, startedAt: number) {
  const getTimeAtKm = (km: number) =>
    startedAt + Math.round(((km - stage.startKm) / SPEED_KM_PER_HOUR) * HOUR_MS);
  const endedAt = getTimeAtKm(stage.endKm);
  const points = sliceLine(route.line, stage.startKm, stage.endKm).map(
    ([lon, lat, km, altitudeM], index) => ({
      lon,
      lat,
      altitudeM,
      accuracyM: 5,
      timestamp: getTimeAtKm(km),
      isSegmentStart: index === 0,
    }),
  );
  const hostel = route.hostels.find(({ kmAlong }) => Math.abs(kmAlong - stage.endKm) < 1);
  return {
    id: crypto.randomUUID(),
    updatedAt: endedAt,
    stageId: stage.id,
    date: getLocalDate(startedAt),
    startedAt,
    endedAt,
    durationMs: endedAt - startedAt,
    startName: stage.startName,
    endName: stage.endName,
    endKm: stage.endKm,
    track: encodeTrack(points),
    km: stage.km,
    ascentM: stage.ascentM ?? 0,
    overnightPlace: hostel?.name ?? stage.endName,
    healthSaved: true,
  };
}

/** Builds a walk with one logged stage a day and no open stage. */
export function buildDemoWalk({
  ownerId,
  routeId = 'frances',
  firstStageOrder = routeId === 'frances' ? 29 : 1,
  status = 'active',
  walkedStageCount = status === 'planned' ? 0 : 2,
  lastDayAt = Date.now() - DAY_MS,
}: DemoWalkOptions): DemoWalk {
  const route = getCatalogRoute(routeId);
  const firstStage = route.stages[firstStageOrder - 1];
  if (!firstStage) throw new Error(`Route "${routeId}" has no stage ${firstStageOrder}`);

  const walkId = crypto.randomUUID();
  const stages = route.stages.slice(firstStageOrder - 1, firstStageOrder - 1 + walkedStageCount);
  const startedAt =
    new Date(lastDayAt).setHours(7, 40, 0, 0) - Math.max(stages.length - 1, 0) * DAY_MS;
  const stageLogs = stages.map((stage, dayIndex) => ({
    ...buildStageLog(route, stage, startedAt + dayIndex * DAY_MS),
    ownerId,
    walkId,
  }));
  const lastLog = stageLogs.at(-1);
  const updatedAt = lastLog?.endedAt ?? startedAt;
  const walk: Walk = {
    id: walkId,
    ownerId,
    updatedAt,
    routeId,
    status,
    startName: firstStage.startName,
    endName: route.endName,
    startKm: firstStage.startKm,
    endKm: route.totalKm,
    createdAt: startedAt,
    startedAt: status === 'planned' ? null : startedAt,
    startDate: status === 'planned' ? null : getLocalDate(startedAt),
    finishedAt: status === 'finished' ? updatedAt : null,
    finishDate: status === 'finished' ? getLocalDate(updatedAt) : null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    progress: lastLog
      ? { kmAlong: roundSharedKm(lastLog.endKm), recordedAt: updatedAt, isOffRoute: false }
      : null,
    openStage: null,
  };
  return { route, walk, stageLogs };
}
