import {
  closeStage,
  createOpenStage,
  createRefusal,
  findLatestStageLog,
  findNextStageStart,
  getLocalDate,
  isRouteLocked,
  pauseStage,
  resumeStage,
  stageEndingSchema,
  type OpenStage,
  type Route,
  type StageEnding,
  type StageLog,
  type Walk,
  type WalkEndpoint,
} from '@vieira/core';
import type { Session } from '../session/Session';
import { updateLocationTask } from './locationTask';
import { findOpenStage, removeOpenStage, runWithStageLock, saveOpenStage } from './openStages';
import { prefetchWalkForecasts } from './prefetchWalkForecasts';
import { getFinishFields, reconcileStages } from './reconcileStages';
import { saveToHealthStore } from './saveToHealthStore';
import { resetWalkPosition } from './walkPosition';
import { createProgress, getProgressFields, sendProgress } from './walkProgress';

/** Creates a planned walk and returns its id. */
export async function planWalk(
  session: Session,
  route: Route,
  { start, end }: { start: WalkEndpoint; end: WalkEndpoint },
): Promise<string> {
  const { clock, createId, device } = session.services;
  if (isRouteLocked(route, session.userStore.getState().entitlements)) {
    throw createRefusal('routeLocked', `Route "${route.id}" needs an entitlement`);
  }
  const id = createId();
  await session.records.walks.createRecord({
    id,
    routeId: route.id,
    status: 'planned',
    startName: start.name,
    endName: end.name,
    startKm: start.kmAlong,
    endKm: end.kmAlong,
    createdAt: clock.getTime(),
    startedAt: null,
    startDate: null,
    finishedAt: null,
    finishDate: null,
    timeZone: device.getTimeZone(),
    progress: null,
    openStage: null,
  });
  return id;
}

/** Pauses the active walks other than `exceptWalkId`. The caller holds the stage lock. */
export async function pauseActiveWalks(session: Session, exceptWalkId?: string): Promise<void> {
  const { walks } = session.records;
  for (const { id, status } of walks.listRecords()) {
    if (status !== 'active' || id === exceptWalkId) continue;
    const stage = findOpenStage(session, id);
    const pausedStage = stage && pauseStage(stage, session.services.clock.getTime());
    if (pausedStage) await saveOpenStage(session, pausedStage);
    await walks.updateRecord(id, {
      ...(pausedStage && getProgressFields(pausedStage)),
      status: 'paused',
    });
  }
}

/** Starts a stage, or resumes the open one, and makes its walk the one active walk. */
export function startRecording(session: Session, walkId: string): Promise<void> {
  const { records, services } = session;
  return runWithStageLock(session, async () => {
    await reconcileStages(session);
    const walk = records.walks.getRecord(walkId);
    if (!walk || walk.status === 'finished') {
      throw createRefusal('walkClosed', `Walk ${walkId} is finished or deleted`);
    }
    await pauseActiveWalks(session, walkId);

    const now = services.clock.getTime();
    const start = findNextStageStart(walk, records.stageLogs.listRecords());
    const openStage = findOpenStage(session, walkId);
    const stage = openStage
      ? resumeStage(openStage, now)
      : createOpenStage({ id: services.createId(), walkId }, start, now);
    await saveOpenStage(session, stage);
    await records.walks.updateRecord(walkId, {
      ...getProgressFields(stage),
      status: 'active',
      startedAt: walk.startedAt ?? now,
      startDate: walk.startDate ?? getLocalDate(now),
      timeZone: services.device.getTimeZone(),
    });
    await updateLocationTask(session);
    services.device.playHaptic('impact');
    void prefetchWalkForecasts(session);
  });
}

export async function pauseWalk(session: Session): Promise<void> {
  await runWithStageLock(session, async () => {
    await pauseActiveWalks(session);
    await updateLocationTask(session);
  });
  void sendProgress(session);
}

/** Starts the work that follows a stored ending. None of it can undo the ending. */
function startPostEndingTasks(session: Session, stage: OpenStage | null): void {
  session.services.device.playHaptic('success');
  void sendProgress(session);
  if (stage) void saveToHealthStore(session, stage.id);
}

/** Turns the walk's open stage into a stage log with the same id. Does nothing without one. */
export function endStage(session: Session, walkId: string, ending: StageEnding): Promise<void> {
  return runWithStageLock(session, async () => {
    const stage = findOpenStage(session, walkId);
    if (!stage) return;
    const closedStage = closeStage(stage, session.services.clock.getTime());
    await saveOpenStage(session, { ...closedStage, ending: stageEndingSchema.parse(ending) });
    await reconcileStages(session);
    startPostEndingTasks(session, stage);
    void prefetchWalkForecasts(session);
  });
}

/** Finishes the walk where it is. An open stage is logged if it has any distance. */
export function finishWalk(session: Session, walkId: string): Promise<void> {
  const { records, services } = session;
  return runWithStageLock(session, async () => {
    if (records.walks.getRecord(walkId)?.status === 'finished') return;
    const stage = findOpenStage(session, walkId);
    await records.walks.updateRecord(walkId, {
      ...(stage && getProgressFields(stage)),
      ...getFinishFields(services.clock.getTime()),
    });
    await reconcileStages(session);
    startPostEndingTasks(session, stage);
  });
}

/** Returns the fields that `walk` had before `stage` was started. */
function getFieldsBeforeStage(walk: Walk, stage: OpenStage, stageLogs: StageLog[]): Partial<Walk> {
  const latestLog = findLatestStageLog(stageLogs, walk.id);
  // Missing logs alone do not identify the first stage: a new phone may still be restoring them.
  const isFirstStage = !latestLog && walk.startedAt === stage.startedAt;
  return {
    openStage: null,
    progress: latestLog && createProgress(latestLog.endKm, latestLog.endedAt),
    ...(isFirstStage && { status: 'planned', startedAt: null, startDate: null }),
  };
}

/** Drops the walk's open stage without logging it, and reverts its changes to the walk. */
export function discardStage(session: Session, walkId: string): Promise<void> {
  const { walks, stageLogs } = session.records;
  return runWithStageLock(session, async () => {
    const walk = walks.getRecord(walkId);
    const stage = findOpenStage(session, walkId);
    if (!walk || !stage) return;
    const isOtherPhoneRecording = walk.openStage !== null && walk.openStage.id !== stage.id;
    if (!isOtherPhoneRecording) {
      await walks.updateRecord(walkId, getFieldsBeforeStage(walk, stage, stageLogs.listRecords()));
    }
    await removeOpenStage(session, stage);
    resetWalkPosition(session);
    await updateLocationTask(session);
    void sendProgress(session);
  });
}
