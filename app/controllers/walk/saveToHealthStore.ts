import { decodeTrack, SECOND_MS, type StageLog } from '@vieira/core';
import { createStore } from 'zustand/vanilla';
import type { HealthAccess, Hike } from '../../services/health/HealthStore';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Session } from '../session/Session';

type HealthAttempt = 'saving' | 'saved' | 'failed' | Exclude<HealthAccess, 'granted'>;

/** The latest attempt since launch, by stage log id. */
export const getHealthAttemptStore = memoizePerOwner((_session: Session) =>
  createStore<Partial<Record<string, HealthAttempt>>>(() => ({})),
);

function createHike({ runtime, services }: Session, stageLog: StageLog): Hike {
  const { id, startedAt, endedAt, startName, endName } = stageLog;
  const points = decodeTrack(stageLog.track);
  return {
    id,
    // The time increases with each attempt, across launches and phones, without a stored counter.
    version: services.clock.getTime(),
    title: runtime.i18n.t('fromTo', { from: startName, to: endName }),
    startedAt,
    endedAt: Math.max(endedAt, (points.at(-1)?.timestamp ?? startedAt) + SECOND_MS),
    distanceM: Math.round(stageLog.km * 1000),
    points,
  };
}

async function attemptSave(session: Session, stageLog: StageLog): Promise<HealthAttempt> {
  const { healthStore } = session.services;
  try {
    const access = await healthStore.requestAccess();
    if (access !== 'granted') return access;
    await healthStore.saveHike(createHike(session, stageLog));
    await session.records.stageLogs.updateRecord(stageLog.id, { healthSaved: true });
    return 'saved';
  } catch {
    return 'failed';
  }
}

/** Writes a stage log as a hike. It never rejects; the outcome is in `getHealthAttemptStore`. */
export async function saveToHealthStore(session: Session, stageLogId: string): Promise<void> {
  const store = getHealthAttemptStore(session);
  const stageLog = session.records.stageLogs.getRecord(stageLogId);
  if (!stageLog || stageLog.healthSaved || store.getState()[stageLogId] === 'saving') return;
  store.setState({ [stageLogId]: 'saving' });
  store.setState({ [stageLogId]: await attemptSave(session, stageLog) });
}
