import { getLocalDate, MINUTE_MS } from '@vieira/core';
import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/** Returns the time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = MINUTE_MS / 2): number {
  const { services, deviceStore } = useRuntime();
  const { clock } = services;
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    const refreshTime = () => {
      if (deviceStore.getState().isForeground) setNow(clock.getTime());
    };
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = deviceStore.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, deviceStore, intervalMs]);

  return now;
}

/** Returns the phone's calendar date, refreshed as `useNow` is. */
export function useToday(intervalMs?: number): string {
  return getLocalDate(useNow(intervalMs));
}
