import { SECOND_MS } from '@vieira/core';
import type { Runtime } from '../runtime/Runtime';

const RESTART_DELAY_MS = 15 * SECOND_MS;

/**
 * Keeps a server listener open only while the app is online and in the foreground. `startListener`
 * receives a callback to report a failure, after which the listener is restarted. Returns the
 * function that stops watching.
 */
export function watchWhileConnected(
  { deviceStore }: Runtime,
  startListener: (onFailure: () => void) => () => void,
): () => void {
  let stopListener: (() => void) | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function closeListener(): void {
    clearTimeout(restartTimer);
    stopListener?.();
    stopListener = null;
  }

  function scheduleRestart(): void {
    if (!stopListener) return;
    closeListener();
    restartTimer = setTimeout(updateListener, RESTART_DELAY_MS);
  }

  function updateListener(): void {
    const { isOnline, isForeground } = deviceStore.getState();
    if (isOnline && isForeground) stopListener ??= startListener(scheduleRestart);
    else closeListener();
  }

  const unsubscribe = deviceStore.subscribe(updateListener);
  updateListener();
  return () => {
    unsubscribe();
    closeListener();
  };
}
