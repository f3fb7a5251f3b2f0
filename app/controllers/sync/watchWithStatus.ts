import { SECOND_MS, type AppError, type FailureKind } from '@vieira/core';
import type { Runtime } from '../runtime/Runtime';
import { watchWhileConnected } from './watchWhileConnected';

/** With a weak signal a listener neither delivers nor fails, so silence is reported as a timeout. */
const FIRST_DATA_TIMEOUT_MS = 15 * SECOND_MS;

export type ListenerStatus = 'loading' | 'live' | FailureKind;

export interface ListenerEvents {
  onLive: () => void;
  onError: (error: AppError) => void;
}

/** Like `watchWhileConnected`, and reports whether the listener's data is current. */
export function watchWithStatus(
  runtime: Runtime,
  startListener: (events: ListenerEvents) => () => void,
  onStatus: (status: ListenerStatus) => void,
): () => void {
  return watchWhileConnected(runtime, (scheduleRestart) => {
    const timer = setTimeout(() => onStatus('timeout'), FIRST_DATA_TIMEOUT_MS);
    const stopListener = startListener({
      onLive() {
        clearTimeout(timer);
        onStatus('live');
      },
      onError(error) {
        scheduleRestart();
        onStatus(error.kind);
      },
    });
    return () => {
      clearTimeout(timer);
      stopListener();
      onStatus('loading');
    };
  });
}
