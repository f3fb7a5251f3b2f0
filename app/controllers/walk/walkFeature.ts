import { SECOND_MS } from '@vieira/core';
import { noop } from 'es-toolkit';
import type { Feature } from '../runtime/Runtime';
import { reportFailures } from '../runtime/toasts';
import type { Session } from '../session/Session';
import { watchWhileConnected } from '../sync/watchWhileConnected';
import { handleFixes } from './handleFixes';
import { pollLocationAccess, updateLocationTask } from './locationTask';
import { findRecordingStage, loadOpenStages, runWithStageLock } from './openStages';
import { prefetchWalkForecasts } from './prefetchWalkForecasts';
import { reconcileStages } from './reconcileStages';
import { pauseActiveWalks } from './walkLifecycle';
import { watchWalkPosition } from './walkPosition';

const ACCESS_POLL_INTERVAL_MS = 15 * SECOND_MS;

function runStageTask(session: Session, task: (session: Session) => Promise<void>): Promise<void> {
  return reportFailures(session.runtime, () => runWithStageLock(session, () => task(session)));
}

export const walkFeature: Feature = {
  startRuntime(runtime) {
    runtime.services.location.setTrackingHandler((fixes) => handleFixes(runtime, fixes));
  },

  async startSession(session) {
    const { deviceStore, i18n } = session.runtime;
    const refreshTask = () => void runStageTask(session, updateLocationTask);
    await loadOpenStages(session);

    session.addCleanup(
      session.records.walks.store.subscribe(() => void runStageTask(session, reconcileStages)),
    );
    session.addCleanup(
      deviceStore.subscribe((state, previous) => {
        if (state.isForeground && !previous.isForeground) refreshTask();
      }),
    );
    i18n.on('languageChanged', refreshTask);
    session.addCleanup(() => i18n.off('languageChanged', refreshTask));
    const pollAccess = () => void runStageTask(session, pollLocationAccess);
    const pollTimer = setInterval(pollAccess, ACCESS_POLL_INTERVAL_MS);
    session.addCleanup(() => clearInterval(pollTimer));

    await runStageTask(session, reconcileStages);
    refreshTask();
    watchWalkPosition(session);
    session.addCleanup(
      watchWhileConnected(session.runtime, () => {
        void prefetchWalkForecasts(session);
        return noop;
      }),
    );
  },

  async prepareSignOut(session) {
    if (!findRecordingStage(session)) return;
    await runWithStageLock(session, async () => {
      await session.services.location.stopTracking();
      await pauseActiveWalks(session);
    });
    await session.queue.flushOperationsNow();
  },
};
