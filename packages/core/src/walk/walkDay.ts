import type { Route, Stage } from '../routes';
import type { OpenStage } from './openStage';
import { findNextStageStart, type StageLog } from './stageLog';
import { findDayDestination } from './stageOutlook';
import type { Walk } from './walk';
import type { WalkEndpoint } from './walkEndpoints';

type WalkPhase = 'planned' | 'recording' | 'paused' | 'betweenStages';

/** The stage that an unfinished walk is on, or the one that it would start next. */
export interface WalkDay {
  walk: Walk;
  route: Route;
  stage: OpenStage | null;
  phase: WalkPhase;
  start: WalkEndpoint;
  destination: WalkEndpoint;
  /** The guide's stage that leads to `destination`. */
  guideStage: Stage | null;
  kmAlong: number;
  remainingKm: number;
  /** Distance of a stage that is open on another phone. */
  otherPhoneKm: number | null;
}

function getWalkPhase({ status }: Walk, stage: OpenStage | null): WalkPhase {
  if (stage) return stage.pausedAt === null ? 'recording' : 'paused';
  return status === 'planned' || status === 'paused' ? status : 'betweenStages';
}

export function describeWalkDay(
  source: Pick<WalkDay, 'walk' | 'route' | 'stage'>,
  stageLogs: readonly StageLog[],
): WalkDay {
  const { walk, route, stage } = source;
  const start = stage
    ? { name: stage.startName, kmAlong: stage.startKm }
    : findNextStageStart(walk, stageLogs);
  const kmAlong = stage?.kmAlong ?? start.kmAlong;
  const destination = findDayDestination(route, walk, { startKm: start.kmAlong, kmAlong });
  const isKnownStage = [stage, ...stageLogs].some((known) => known?.id === walk.openStage?.id);
  return {
    ...source,
    phase: getWalkPhase(walk, stage),
    start,
    destination,
    guideStage: route.stages.find(({ endKm }) => endKm >= destination.kmAlong) ?? null,
    kmAlong,
    remainingKm: Math.max(0, destination.kmAlong - kmAlong),
    otherPhoneKm: walk.openStage && !isKnownStage ? walk.openStage.km : null,
  };
}
