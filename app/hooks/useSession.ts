import { useNavigation } from '@react-navigation/native';
import type { User } from '@vieira/core';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Session } from '../controllers/session/Session';
import { useRuntime } from './useRuntime';

/** Returns null for a guest. */
export function useSession(): Session | null {
  return useStore(useRuntime().sessionStore, (state) => state.session);
}

const subscribeToNothing = () => noop;

/**
 * Selects from a store that belongs to the session, or returns null for a guest. `select` must
 * return a primitive or a value that the store holds, not a new object.
 */
export function useSessionStore<State, Selection>(
  getStore: (session: Session) => StoreApi<State>,
  select: (state: State) => Selection,
): Selection | null {
  const session = useSession();
  const store = session && getStore(session);
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store ? select(store.getState()) : null,
  );
}

export function useUser(): User | null {
  return useSessionStore(
    (session) => session.userStore,
    (user) => user,
  );
}

/** Returns a function that runs `action` now or, for a guest, after they sign in. */
export function useRequireSession(): (action?: (session: Session) => void) => void {
  const { sessionStore } = useRuntime();
  const navigation = useNavigation();
  return (action = noop) => {
    const { session } = sessionStore.getState();
    if (session) {
      action(session);
    } else {
      sessionStore.setState({ pendingAction: action });
      navigation.navigate('SignIn');
    }
  };
}
