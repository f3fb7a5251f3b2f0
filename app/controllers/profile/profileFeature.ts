import { noop } from 'es-toolkit';
import { completeUnfinishedPurchases } from '../purchases/purchases';
import type { Feature, Runtime } from '../runtime/Runtime';
import { watchWhileConnected } from '../sync/watchWhileConnected';
import { completeInterruptedDeletions, watchRemoteDeletion } from './deleteAccount';

/** Runs `task` each time the app is online in the foreground again. Returns the stop function. */
function runWhenConnected(runtime: Runtime, task: () => Promise<void>): () => void {
  return watchWhileConnected(runtime, (onFailure) => {
    task().catch(onFailure);
    return noop;
  });
}

export const profileFeature: Feature = {
  startRuntime(runtime) {
    runtime.addCleanup(runWhenConnected(runtime, () => completeInterruptedDeletions(runtime)));
  },
  startSession(session) {
    watchRemoteDeletion(session);
    session.addCleanup(
      runWhenConnected(session.runtime, () => completeUnfinishedPurchases(session)),
    );
  },
};
