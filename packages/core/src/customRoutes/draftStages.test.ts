import { range } from 'es-toolkit';
import {
  createGpxFile,
  createGpxPoint,
  createPosition,
  createSavedRoute,
  DEFAULT_ROUTE_NAMES,
  generateRecording,
} from '../../../../test/utils/customRouteFixtures';
import { MAX_LOCATION_NAME_LENGTH } from '../common/text';
import { MAX_CUSTOM_STAGE_COUNT } from './customRoute';
import {
  buildCustomRouteFields,
  buildDraftLine,
  listDraftSegments,
  listDraftStages,
} from './draftStages';
import {
  addDraftWaypoint,
  endDraftStage,
  moveDraftWaypoint,
  renameDraft,
  renameDraftStageEnd,
} from './editDraft';
import { importGpx } from './importGpx';
import {
  createDraftFromRoute,
  EMPTY_ROUTE_DRAFT,
  type RouteDraft,
  type RouteDraftRefusalReason,
} from './routeDraft';

/** Draws `stageCount` stages of 1 km. */
function drawStages(stageCount: number): RouteDraft {
  return range(stageCount + 1).reduce(
    (draft, index) => endDraftStage(addDraftWaypoint(draft, createPosition(index)), index),
    EMPTY_ROUTE_DRAFT,
  );
}

describe('listDraftStages', () => {
  it('starts each stage at the end of the previous stage', () => {
    const draft = renameDraftStageEnd(drawStages(2), 1, 'Lugo');
    expect(listDraftStages(draft, DEFAULT_ROUTE_NAMES)).toMatchObject([
      { order: 1, startName: 'Start', endName: 'Lugo', endWaypointIndex: 1 },
      { order: 2, startName: 'Lugo', endName: 'Stop 2', endWaypointIndex: 2 },
    ]);
  });
});

describe('buildDraftLine', () => {
  it('returns null for a single waypoint', () => {
    expect(buildDraftLine(drawStages(0))).toBeNull();
  });
});

describe('buildCustomRouteFields', () => {
  it('trims the names', () => {
    const draft = renameDraft(drawStages(1), { name: ' Invierno ', startName: 'Ponferrada\n' });
    expect(createSavedRoute(draft)).toMatchObject({ name: 'Invierno', startName: 'Ponferrada' });
  });

  it('replaces a blank name by its default', () => {
    expect(createSavedRoute(renameDraft(drawStages(1), { name: ' ' })).name).toBe('My route');
  });

  it('returns no undefined value, which Firestore rejects', () => {
    const fields = buildCustomRouteFields(drawStages(1), DEFAULT_ROUTE_NAMES);
    expect(fields).toStrictEqual(JSON.parse(JSON.stringify(fields)));
  });

  it.each<[RouteDraftRefusalReason, RouteDraft]>([
    ['tooFewWaypoints', drawStages(0)],
    ['tooManyStages', drawStages(MAX_CUSTOM_STAGE_COUNT + 1)],
    ['emptyStage', moveDraftWaypoint(drawStages(2), 1, createPosition(0))],
    ['nameTooLong', renameDraft(drawStages(1), { name: 'a'.repeat(MAX_LOCATION_NAME_LENGTH + 1) })],
  ])('refuses with %s', (reason, draft) => {
    expect(() => createSavedRoute(draft)).toThrow(expect.objectContaining({ reason }) as Error);
  });
});

describe('createDraftFromRoute', () => {
  const drawnDraft = [createPosition(3, 1), createPosition(4)].reduce(
    addDraftWaypoint,
    drawStages(2),
  );
  const segments = [generateRecording(500), [createGpxPoint(0), createGpxPoint(1)]];

  it.each([
    ['a drawn', drawnDraft],
    ['an imported', importGpx(createGpxFile(segments))],
  ])('saves %s route again without a change', (_, draft) => {
    const route = createSavedRoute(draft);
    expect(createSavedRoute(createDraftFromRoute(route))).toEqual(route);
  });

  it('restores every drawn waypoint', () => {
    const { waypoints } = createDraftFromRoute(createSavedRoute(drawnDraft));
    expect(waypoints).toMatchObject(
      drawnDraft.waypoints.map(({ coordinates }) => ({ coordinates })),
    );
  });

  it('refers to the saved route', () => {
    const route = createSavedRoute(drawnDraft);
    expect(createDraftFromRoute(route).routeId).toBe(route.id);
  });
});

describe('listDraftSegments', () => {
  it('joins connected stages', () => {
    expect(listDraftSegments(drawStages(2)).map((segment) => segment.length)).toEqual([3]);
  });

  it('draws no line across a gap between imported segments', () => {
    const segments = [1, 5].map((eastKm) => [createGpxPoint(eastKm), createGpxPoint(eastKm + 1)]);
    expect(listDraftSegments(importGpx(createGpxFile(segments)))).toHaveLength(2);
  });
});
