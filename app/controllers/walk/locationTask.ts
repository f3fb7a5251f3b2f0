import type { Session } from '../session/Session';
import {
  getLocationAccessStore,
  refreshLocationAccess,
  requestLocationAccess,
} from './locationAccess';
import { findRecordingStage, getOpenStageStore, runWithStageLock } from './openStages';

/** Starts or refreshes the system's location task if a stage is recording, and else stops it. */
export async function updateLocationTask(session: Session): Promise<void> {
  const { runtime, services } = session;
  if (!findRecordingStage(session)) return services.location.stopTracking();
  // Android refuses a start from the background. The next return to the foreground repeats this.
  if (!runtime.deviceStore.getState().isForeground) return;
  try {
    if ((await refreshLocationAccess(runtime)) !== 'granted') return;
    await services.location.startTracking({
      title: runtime.i18n.t('notification.title', { ns: 'walk' }),
      body: runtime.i18n.t('notification.body', { ns: 'walk' }),
    });
    getOpenStageStore(session).setState({ failure: null });
  } catch {
    getOpenStageStore(session).setState({ failure: 'task' });
  }
}

/** Asks again for a permission that expired, such as "Allow once", and starts the task. */
export async function restartLocationTask(session: Session): Promise<void> {
  await requestLocationAccess(session.runtime, 'tracking');
  await runWithStageLock(session, () => updateLocationTask(session));
}

/** Android's quick settings switch location on and off without taking the app to the background. */
export async function pollLocationAccess(session: Session): Promise<void> {
  const { runtime } = session;
  if (!findRecordingStage(session) || !runtime.deviceStore.getState().isForeground) return;
  const previousAccess = getLocationAccessStore(runtime).getState().access;
  if ((await refreshLocationAccess(runtime)) !== previousAccess) await updateLocationTask(session);
}
