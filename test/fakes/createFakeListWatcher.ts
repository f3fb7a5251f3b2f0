import type { StoreApi } from 'zustand/vanilla';
import type { WatchList } from '../../app/services/firebase/createDocumentWatcher';

/** Creates a listener that delivers `selectItems` asynchronously, then on each change of `store`. */
export function createFakeListWatcher<State, Query, Item>(
  store: StoreApi<State>,
  selectItems: (state: State, query: Query) => Item[],
  openListeners = new Set<unknown>(),
): WatchList<Query, Item> {
  return (query, onData) => {
    const deliverItems = () => {
      if (openListeners.has(deliverItems)) onData(selectItems(store.getState(), query));
    };
    openListeners.add(deliverItems);
    void Promise.resolve().then(deliverItems);
    const unsubscribe = store.subscribe(deliverItems);
    return () => {
      openListeners.delete(deliverItems);
      unsubscribe();
    };
  };
}
