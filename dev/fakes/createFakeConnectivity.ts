import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connectivity, NetworkState } from '../../app/services/connectivity/Connectivity';

export interface FakeConnectivity extends Connectivity {
  store: StoreApi<NetworkState>;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore<NetworkState>(() => ({ isOnline: true, isMetered: false }));
  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((state) => listener(state));
    },
  };
}
