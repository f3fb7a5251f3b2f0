import { isEqual, noop } from 'es-toolkit';

export interface PagedResult<Item> {
  items: Item[];
  isComplete: boolean;
}

interface PagedQuery<Item> {
  pageSize: number;
  /** Listens to the page that follows the item `after`. It must call `onData` asynchronously. */
  watchPage: (after: Item | null, onData: (items: Item[]) => void) => () => void;
  /** Pages are added until this is true or the results end. */
  isSufficient: (items: readonly Item[]) => boolean;
  /** Calls `listener` whenever `isSufficient` may have changed. Returns the unsubscriber. */
  subscribeToDemand: (listener: () => void) => () => void;
  onResult: (result: PagedResult<Item>) => void;
}

interface Page<Item> {
  after: Item | null;
  /** Null until the first snapshot. */
  items: Item[] | null;
  stopListener: () => void;
}

/**
 * Listens to consecutive pages of one query. When a page's last item changes, the following pages
 * restart after the new one, so that no item is skipped or repeated. Returns the stop function.
 */
export function watchPages<Item>(query: PagedQuery<Item>): () => void {
  const pages: Page<Item>[] = [];

  function closePages(startIndex: number): void {
    for (const page of pages.splice(startIndex)) page.stopListener();
  }

  function openPage(after: Item | null): void {
    const page: Page<Item> = { after, items: null, stopListener: noop };
    pages.push(page);
    page.stopListener = query.watchPage(after, (items) => {
      page.items = items;
      reconcilePages();
    });
  }

  function reconcilePages(): void {
    const items: Item[] = [];
    for (let index = 0; ; index++) {
      const page = pages[index];
      const after = items.at(-1) ?? null;
      if (!page || !isEqual(page.after, after)) {
        closePages(index);
        openPage(after);
        return;
      }
      if (!page.items) return;

      items.push(...page.items);
      const isComplete = page.items.length < query.pageSize;
      if (isComplete || query.isSufficient(items)) {
        closePages(index + 1);
        query.onResult({ items, isComplete });
        return;
      }
    }
  }

  const unsubscribe = query.subscribeToDemand(reconcilePages);
  reconcilePages();
  return () => {
    unsubscribe();
    closePages(0);
  };
}
