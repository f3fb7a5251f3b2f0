import {
  closeStage,
  convertToStageLog,
  createFinalEnding,
  getLocalDate,
  pauseStage,
  type OpenStage,
  type StageEnding,
  type Walk,
} from '@vieira/core';
import { findRoute } from '../session/findRoute';
import type { Session } from '../session/Session';
import { findRecordingStage, listOpenStages, removeOpenStage, saveOpenStage } from './openStages';
import { createProgress, getProgressFields } from './walkProgress';

export function getFinishFields(finishedAt: number) {
  const finishDate = getLocalDate(finishedAt);
  return { status: 'finished', finishedAt, finishDate, openStage: null } satisfies Partial<Walk>;
}

/** Each step is idempotent and the stage is removed last, so a repeated call adds no second log. */
async function completeEnding(session: Session, walk: Walk, stage: OpenStage, ending: StageEnding) {
  const { records, services } = session;
  const { endKm = stage.kmAlong } = ending;
  const stageLog = convertToStageLog(stage, ending, findRoute(session, walk.routeId));
  await records.stageLogs.createRecord(stageLog);
  if (walk.status !== 'finished') {
    await records.walks.updateRecord(walk.id, {
      ...getProgressFields(stage),
      ...(endKm !== stage.kmAlong && { progress: createProgress(endKm, services.clock.getTime()) }),
      openStage: walk.openStage?.id === stage.id ? null : walk.openStage,
      ...(ending.finishesWalk && getFinishFields(stageLog.endedAt)),
    });
  }
  await removeOpenStage(session, stage);
}

async function reconcileStage(session: Session, stage: OpenStage): Promise<void> {
  const { records, services } = session;
  const walk = records.walks.getRecord(stage.walkId);
  const now = services.clock.getTime();
  if (records.walks.isDeleted(stage.walkId)) {
    await removeOpenStage(session, stage);
  } else if (walk && stage.ending) {
    await completeEnding(session, walk, stage, stage.ending);
  } else if (walk?.status === 'finished') {
    const closedStage = closeStage(stage, now);
    const ending = createFinalEnding(stage, findRoute(session, walk.routeId));
    if (closedStage.distanceKm > 0) await completeEnding(session, walk, closedStage, ending);
    else await removeOpenStage(session, stage);
  } else if (walk?.status !== 'active' && stage.pausedAt === null) {
    await saveOpenStage(session, pauseStage(stage, now));
  }
}

/**
 * Makes each open stage agree with its walk, which this or another phone may have paused, finished
 * or deleted, and completes interrupted endings. The caller holds the stage lock.
 */
export async function reconcileStages(session: Session): Promise<void> {
  try {
    for (const stage of listOpenStages(session)) await reconcileStage(session, stage);
  } finally {
    if (!findRecordingStage(session)) await session.services.location.stopTracking();
  }
}
