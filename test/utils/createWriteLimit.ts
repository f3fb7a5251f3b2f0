import { noop } from 'es-toolkit';
import type { Interceptor } from './interceptSideEffects';

/** Simulates a killed process: after `remainingCount` more calls, no call runs or settles. */
export function createWriteLimit(remainingCount = Infinity) {
  const writeLimit: { remainingCount: number; interceptCall: Interceptor } = {
    remainingCount,
    interceptCall: (call) => (writeLimit.remainingCount-- > 0 ? call() : new Promise(noop)),
  };
  return writeLimit;
}

export type WriteLimit = ReturnType<typeof createWriteLimit>;
