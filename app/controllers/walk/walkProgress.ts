import {
  isProgressMeasurable,
  roundSharedKm,
  SECOND_MS,
  type OpenStage,
  type Walk,
} from '@vieira/core';
import { noop, round } from 'es-toolkit';
import pTimeout from 'p-timeout';
import type { Session } from '../session/Session';
import { publishPresence } from '../trail/publishPresence';
import { findRecordingStage, runWithStageLock } from './openStages';
import { prefetchWalkForecasts } from './prefetchWalkForecasts';

/** Each of a publication's three requests gets this long. Android ends a task after 15 s. */
const REQUEST_TIMEOUT_MS = 4 * SECOND_MS;

/** Stops waiting after the timeout. The request itself continues for as long as the process runs. */
function waitForRequest(request: Promise<void>): Promise<void> {
  return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS, fallback: noop });
}

export function createProgress(kmAlong: number, recordedAt: number, isOffRoute = false) {
  return { kmAlong: roundSharedKm(kmAlong), recordedAt, isOffRoute } satisfies Walk['progress'];
}

/** Returns the fields of a walk through which followers and other phones see `stage`. */
export function getProgressFields(stage: OpenStage): Partial<Pick<Walk, 'openStage' | 'progress'>> {
  const { id, date, distanceKm, position } = stage;
  const openStage = { id, date, km: round(distanceKm, 2) };
  if (!position) return { openStage };
  const progress = createProgress(
    stage.kmAlong,
    position.recordedAt,
    !isProgressMeasurable(position),
  );
  return { openStage, progress };
}

/** Sends the queued changes and the presence without a timer, as the background requires. */
export async function sendProgress(session: Session): Promise<void> {
  await waitForRequest(session.queue.flushOperationsNow());
  await waitForRequest(publishPresence(session));
}

/** Listeners are closed in the background, so an update would undo another phone's pause. */
async function pullWalk({ runtime, services, records }: Session, walkId: string): Promise<void> {
  const { isOnline, isForeground } = runtime.deviceStore.getState();
  if (isForeground || !isOnline) return;
  const remoteWalk = await services.recordBackend.fetchRecord('walks', walkId);
  if (remoteWalk) await records.walks.mergeRemoteRecords([remoteWalk]);
}

/** Copies the recording stage's progress to its walk and sends it. */
export async function publishProgress(session: Session, walkId: string): Promise<void> {
  await waitForRequest(pullWalk(session, walkId).catch(noop));
  const isRecording = await runWithStageLock(session, async () => {
    const stage = findRecordingStage(session);
    if (stage) await session.records.walks.updateRecord(stage.walkId, getProgressFields(stage));
    return stage !== null;
  });
  if (!isRecording) return;
  await Promise.all([sendProgress(session), waitForRequest(prefetchWalkForecasts(session))]);
}
