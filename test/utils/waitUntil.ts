import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
/** The emulator's gRPC listen stream sometimes breaks, and the SDK then waits up to 90 s each time. */
const DEFAULT_TIMEOUT_MS = 240_000;

/** Polls `condition` in real time. Rejects if it is still false after `timeoutMs`. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  for (let elapsedMs = 0; !(await condition()); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > timeoutMs) {
      throw new Error(`Condition still false after ${timeoutMs} ms: ${condition.toString()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
