import { MINUTE_MS, SECOND_MS, type Clock } from '@vieira/core';

const INITIAL_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 4 * MINUTE_MS;

interface Retry {
  attemptCount: number;
  dueAt: number;
  timer: ReturnType<typeof setTimeout>;
}

/** Tracks exponential backoff with jitter for each key, and calls `onDue` when a delay ends. */
export function createRetrySchedule(clock: Clock, onDue: () => void) {
  const retries = new Map<string, Retry>();

  function clearRetry(key: string): void {
    clearTimeout(retries.get(key)?.timer);
    retries.delete(key);
  }

  function scheduleRetry(key: string): void {
    const attemptCount = (retries.get(key)?.attemptCount ?? 0) + 1;
    const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    const retry: Retry = {
      attemptCount,
      // Timers do not run in the background, where `dueAt` alone ends the delay.
      dueAt: clock.getTime() + delayMs,
      timer: setTimeout(() => {
        retry.dueAt = 0;
        onDue();
      }, delayMs),
    };
    clearRetry(key);
    retries.set(key, retry);
  }

  return {
    scheduleRetry,
    clearRetry,
    clearAllRetries: () => [...retries.keys()].forEach(clearRetry),
    isDue: (key: string) => (retries.get(key)?.dueAt ?? 0) <= clock.getTime(),
  };
}
