import { setImmediate } from 'node:timers/promises';

/** Resolves when every pending promise chain has settled, under fake timers too. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
