import {
  addDraftWaypoint,
  EMPTY_ROUTE_DRAFT,
  MAX_GPX_SIZE_BYTES,
  type RouteDraft,
} from '@vieira/core';
import { noop } from 'es-toolkit';
import { createTestServices, type TestServices } from '../../../test/utils/createTestServices';
import { createPosition, DEFAULT_ROUTE_NAMES } from '../../../test/utils/customRouteFixtures';
import { createWalk } from '../../../test/utils/journalFixtures';
import { startRuntime, startSession } from '../../../test/utils/startRuntime';
import { findRoute } from '../session/findRoute';
import type { Session } from '../session/Session';
import { signOut } from '../session/sessionLifecycle';
import { getRestoreStore } from '../sync/pullRecords';
import { deleteCustomRoute, saveCustomRoute } from './customRoutes';
import { openRouteEditor } from './openRouteEditor';
import { pickGpxDraft } from './pickGpxDraft';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

function createDraft(lengthKm: number, routeId: string | null = null): RouteDraft {
  const positions = [createPosition(0), createPosition(lengthKm)];
  return positions.reduce(addDraftWaypoint, { ...EMPTY_ROUTE_DRAFT, routeId });
}

describe('a saved route of 5 km', () => {
  let session: Session;
  let routeId: string;
  const saveDraft = (draft: RouteDraft) => saveCustomRoute(session, draft, DEFAULT_ROUTE_NAMES);

  beforeEach(async () => {
    session = await startSession(services);
    getRestoreStore(session).setState({ pendingCollections: [] });
    routeId = await saveDraft(createDraft(5));
  });

  it('is edited in place', async () => {
    await saveDraft(createDraft(8, routeId));
    expect(findRoute(session, routeId)?.totalKm).toBeCloseTo(8);
  });

  it("is archived on deletion, so that another phone's walk keeps its line", async () => {
    await deleteCustomRoute(session, routeId);
    expect(session.records.routes.getRecord(routeId)?.isArchived).toBe(true);
  });

  it('is not edited in place while the walks are being restored', async () => {
    getRestoreStore(session).setState({ pendingCollections: ['walks'] });
    await saveDraft(createDraft(8, routeId));
    expect(findRoute(session, routeId)?.totalKm).toBeCloseTo(5);
  });

  it('is saved as a new route if it was deleted during the edit', async () => {
    await deleteCustomRoute(session, routeId);
    const newId = await saveDraft(createDraft(8, routeId));
    expect(findRoute(session, newId)?.totalKm).toBeCloseTo(8);
  });

  describe('that a walk refers to', () => {
    const listVisibleIds = () =>
      session.records.routes.listRecords().flatMap(({ id, isArchived }) => (isArchived ? [] : id));
    beforeEach(() =>
      session.records.walks.createRecord(createWalk({ routeId, status: 'finished' })),
    );

    it('keeps its line after an edit', async () => {
      await saveDraft(createDraft(8, routeId));
      expect(findRoute(session, routeId)?.totalKm).toBeCloseTo(5);
    });

    it('is replaced in the list by its edit', async () => {
      const newId = await saveDraft(createDraft(8, routeId));
      expect(listVisibleIds()).toEqual([newId]);
    });

    it('is not copied when it is saved without a change', async () => {
      const editor = await openRouteEditor(session.runtime, routeId);
      expect(await saveDraft(editor.baseDraft)).toBe(routeId);
    });

    it('leaves the list but keeps its line when it is deleted', async () => {
      await deleteCustomRoute(session, routeId);
      expect(listVisibleIds()).toEqual([]);
      expect(findRoute(session, routeId)?.totalKm).toBeCloseTo(5);
    });
  });
});

describe('the editor', () => {
  it("keeps a guest's draft across a restart and a sign-in", async () => {
    const guestRuntime = await startRuntime(services);
    (await openRouteEditor(guestRuntime)).editDraft(() => createDraft(5));
    guestRuntime.stopRuntime();
    const { runtime } = await startSession(services);
    expect((await openRouteEditor(runtime)).store.getState().draft).toEqual(createDraft(5));
  });

  it("hides an account's draft after sign-out", async () => {
    const session = await startSession(services);
    (await openRouteEditor(session.runtime)).editDraft(() => createDraft(5));
    await signOut(session);
    expect((await openRouteEditor(session.runtime)).store.getState().draft).toBe(EMPTY_ROUTE_DRAFT);
  });

  it('undoes one edit at a time', async () => {
    const editor = await openRouteEditor(await startRuntime(services));
    editor.editDraft(() => createDraft(5));
    editor.editDraft(() => createDraft(8));
    editor.undoEdit();
    expect(editor.store.getState().draft).toEqual(createDraft(5));
  });
});

describe('choosing a GPX file', () => {
  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();
    services.documentPicker.setDocument({ sizeBytes: MAX_GPX_SIZE_BYTES + 1, readBytes });
    await expect(pickGpxDraft(services, noop)).rejects.toMatchObject({ reason: 'fileTooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('returns null when the picker is cancelled', async () => {
    expect(await pickGpxDraft(services, noop)).toBeNull();
  });
});
