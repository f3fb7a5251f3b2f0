import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import type { Session } from '../controllers/session/Session';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

/**
 * `useSessionStore` for a store that changes with each GPS fix. Changes in the background, which is
 * most of a day, cause one render on the return to the foreground.
 */
export function useForegroundSessionStore<State, Selection>(
  getStore: (session: Session) => StoreApi<State>,
  select: (state: State) => Selection,
): Selection | null {
  const { deviceStore } = useRuntime();
  const session = useSession();
  const store = session && getStore(session);
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!store) return noop;
      const notifyInForeground = () => {
        if (deviceStore.getState().isForeground) onChange();
      };
      const unsubscribers = [store, deviceStore].map((source) =>
        source.subscribe(notifyInForeground),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, deviceStore],
  );
  return useSyncExternalStore(subscribe, () => (store ? select(store.getState()) : null));
}
