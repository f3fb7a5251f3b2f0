import type { Clock } from '@vieira/core';

export interface FakeClock extends Clock {
  setTime: (timestamp: number) => void;
  advanceTime: (durationMs: number) => void;
}

/** A running clock with an adjustable offset from the system time. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    setTime(timestamp) {
      offsetMs = Math.round(timestamp) - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += Math.round(durationMs);
    },
  };
}
