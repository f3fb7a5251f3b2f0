import { createDraftFromRoute, EMPTY_ROUTE_DRAFT, type RouteDraft } from '@vieira/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Runtime } from '../runtime/Runtime';
import { runInBackground } from '../runtime/toasts';
import { createDraftStorage } from './createDraftStorage';

const MAX_UNDO_COUNT = 100;

interface RouteEditorState {
  draft: RouteDraft;
  /** Earlier drafts, oldest first. They do not survive a restart. */
  history: readonly RouteDraft[];
}

export interface RouteEditor {
  store: StoreApi<RouteEditorState>;
  /** The saved route, or the empty draft for a new one. */
  baseDraft: RouteDraft;
  /** Applies and stores one undoable edit. */
  editDraft: (edit: (draft: RouteDraft) => RouteDraft) => void;
  undoEdit: () => void;
  removeStoredDraft: () => Promise<void>;
}

/** Opens the stored draft of a saved route, or of a new route without `routeId`. */
export async function openRouteEditor(runtime: Runtime, routeId?: string): Promise<RouteEditor> {
  const { session } = runtime.sessionStore.getState();
  const savedRoute = session?.records.routes.getRecord(routeId ?? '');
  const baseDraft = savedRoute ? createDraftFromRoute(savedRoute) : EMPTY_ROUTE_DRAFT;
  const { readDraft, writeDraft, removeDraft } = createDraftStorage(runtime, baseDraft.routeId);
  const initialDraft = (await readDraft()) ?? baseDraft;
  const store = createStore<RouteEditorState>(() => ({ draft: initialDraft, history: [] }));

  store.subscribe(({ draft }) =>
    runInBackground(runtime, draft === baseDraft ? removeDraft() : writeDraft(draft)),
  );

  return {
    store,
    baseDraft,
    removeStoredDraft: removeDraft,
    editDraft(edit) {
      const { draft, history } = store.getState();
      const nextDraft = edit(draft);
      if (nextDraft === draft) return;
      store.setState({ draft: nextDraft, history: [...history, draft].slice(-MAX_UNDO_COUNT) });
    },
    undoEdit() {
      const { history } = store.getState();
      const draft = history.at(-1);
      if (draft) store.setState({ draft, history: history.slice(0, -1) });
    },
  };
}
