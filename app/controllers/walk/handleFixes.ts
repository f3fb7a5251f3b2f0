import {
  addStageFixes,
  getFailureKind,
  MINUTE_MS,
  type LocationFix,
  type OpenStage,
} from '@vieira/core';
import type { Runtime } from '../runtime/Runtime';
import { findRoute } from '../session/findRoute';
import type { Session } from '../session/Session';
import {
  findRecordingStage,
  getOpenStageStore,
  runWithStageLock,
  saveOpenStage,
} from './openStages';
import { publishProgress } from './walkProgress';

const PUBLICATION_INTERVAL_MS = 5 * MINUTE_MS;

function isPublicationDue({ position, publishedAt }: OpenStage, now: number): boolean {
  if (!position) return false;
  // The absolute value covers a clock that was set back.
  return publishedAt === null || Math.abs(now - publishedAt) >= PUBLICATION_INTERVAL_MS;
}

/** Returns the id of the walk if its progress is due for publication. */
async function storeFixes(session: Session, fixes: LocationFix[]): Promise<string | null> {
  const { clock, device, location } = session.services;
  const stage = findRecordingStage(session);
  if (!stage) {
    await location.stopTracking();
    return null;
  }

  const walk = session.records.walks.getRecord(stage.walkId);
  const nextStage = addStageFixes(stage, walk && findRoute(session, walk.routeId), fixes);
  if (nextStage === stage) return null;

  const now = clock.getTime();
  const isDue = isPublicationDue(nextStage, now);
  await saveOpenStage(session, isDue ? { ...nextStage, publishedAt: now } : nextStage);
  if (nextStage.isOffRoute && !stage.isOffRoute) device.playHaptic('warning');
  return isDue ? stage.walkId : null;
}

/** The body of the location task. Until the fixes are stored, it reads only local storage. */
export async function handleFixes(runtime: Runtime, fixes: LocationFix[]): Promise<void> {
  await runtime.waitUntilReady();
  const { session } = runtime.sessionStore.getState();
  if (!session) return runtime.services.location.stopTracking();
  try {
    const dueWalkId = await runWithStageLock(session, () => storeFixes(session, fixes));
    if (dueWalkId !== null) await publishProgress(session, dueWalkId);
  } catch (error) {
    if (getFailureKind(error) !== 'storage') throw error;
    getOpenStageStore(session).setState({ failure: 'storage' });
  }
}
