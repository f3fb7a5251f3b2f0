import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HealthAccess, HealthStore, Hike } from '../../app/services/health/HealthStore';

export interface FakeHealthStore extends HealthStore {
  store: StoreApi<{ access: HealthAccess }>;
  setAccess: (access: HealthAccess) => void;
  listHikes: () => Hike[];
}

export function createFakeHealthStore(): FakeHealthStore {
  const store = createStore<{ access: HealthAccess }>(() => ({ access: 'granted' }));
  const hikes = new Map<string, Hike>();
  return {
    store,
    name: 'Apple Health',
    setAccess: (access) => store.setState({ access }),
    listHikes: () => [...hikes.values()],
    requestAccess: () => Promise.resolve(store.getState().access),
    saveHike(hike) {
      const { access } = store.getState();
      if (access !== 'granted') return Promise.reject(new Error(`Health access is "${access}"`));
      if (hike.version > (hikes.get(hike.id)?.version ?? 0)) hikes.set(hike.id, hike);
      return Promise.resolve();
    },
    openSettings: () => Promise.resolve(),
  };
}
