import { range, round, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import {
  createGpxFile,
  createGpxPoint,
  createPosition,
  createSavedRoute,
  DEFAULT_ROUTE_NAMES,
} from '../../../../test/utils/customRouteFixtures';
import { measureDistanceM, type Coordinates } from '../geometry';
import { buildCustomRoute } from './buildCustomRoute';
import { buildDraftLine, listDraftStages, measureDraftKm } from './draftStages';
import {
  addDraftWaypoint,
  endDraftStage,
  mergeDraftStages,
  moveDraftWaypoint,
  removeDraftWaypoint,
  renameDraftStageEnd,
  splitDraftStage,
} from './editDraft';
import { importGpx } from './importGpx';
import {
  EMPTY_ROUTE_DRAFT,
  getWaypoint,
  MAX_DRAFT_WAYPOINT_COUNT,
  routeDraftSchema,
  type RouteDraft,
} from './routeDraft';

/** 3 km east, then 4 km north. */
const CORNER = [createGpxPoint(0, 0, 100), createGpxPoint(3, 0, 400), createGpxPoint(3, 4, 200)];
const drawnDraft = drawDraft(CORNER.map(({ lon, lat }) => [lon, lat]));
const importedDraft = importGpx(createGpxFile([CORNER]));
const draftWithGap = importGpx(createGpxFile([CORNER, [createGpxPoint(10), createGpxPoint(12)]]));

function drawDraft(positions: Coordinates[]): RouteDraft {
  return positions.reduce(addDraftWaypoint, EMPTY_ROUTE_DRAFT);
}

function listStageKm(draft: RouteDraft): number[] {
  return listDraftStages(draft, DEFAULT_ROUTE_NAMES).map(({ km }) => round(km, 2));
}

describe('addDraftWaypoint', () => {
  it('extends the last stage by a straight line', () => {
    expect(listStageKm(addDraftWaypoint(drawnDraft, createPosition(3, 6)))).toEqual([9]);
  });

  it('starts a new stage after a stage end', () => {
    const draft = endDraftStage(drawnDraft, 2);
    expect(listStageKm(addDraftWaypoint(draft, createPosition(3, 6)))).toEqual([7, 2]);
  });

  it('ignores a repeated tap', () => {
    expect(addDraftWaypoint(drawnDraft, createPosition(3, 4))).toBe(drawnDraft);
  });

  it('refuses a waypoint beyond the limit', () => {
    const draft = drawDraft(range(MAX_DRAFT_WAYPOINT_COUNT).map((km) => createPosition(km)));
    expect(() => addDraftWaypoint(draft, createPosition(0, 1))).toThrow('maximum');
  });
});

describe('moveDraftWaypoint', () => {
  it('measures both adjacent lines again', () => {
    expect(listStageKm(moveDraftWaypoint(drawnDraft, 1, createPosition(6, 8)))).toEqual([15]);
  });

  it('moves the start of the route', () => {
    expect(listStageKm(moveDraftWaypoint(drawnDraft, 0, createPosition(2)))).toEqual([5]);
  });

  it('snaps a stage end inside an imported track to the track', () => {
    const draft = splitDraftStage(importedDraft, createPosition(1));
    expect(listStageKm(moveDraftWaypoint(draft, 1, createPosition(3.5, 2)))).toEqual([5, 2]);
  });

  it('leaves the other side of a gap unchanged', () => {
    expect(listStageKm(moveDraftWaypoint(draftWithGap, 2, createPosition(11)))).toEqual([7, 1]);
  });
});

describe('removeDraftWaypoint', () => {
  it('connects drawn neighbours by a straight line', () => {
    expect(listStageKm(removeDraftWaypoint(drawnDraft, 1))).toEqual([5]);
  });

  it('starts the route at the second waypoint when the first is removed', () => {
    expect(listStageKm(removeDraftWaypoint(drawnDraft, 0))).toEqual([4]);
  });

  it('keeps a start that has no path yet', () => {
    expect(removeDraftWaypoint(importedDraft, 1).waypoints).toHaveLength(1);
  });

  it('keeps the shape of an imported track', () => {
    const draft = splitDraftStage(importedDraft, createPosition(3));
    expect(listStageKm(removeDraftWaypoint(draft, 1))).toEqual([7]);
  });

  it('removes both ends of an isolated segment', () => {
    const draft = removeDraftWaypoint(draftWithGap, 3);
    expect(draft.waypoints).toEqual(importedDraft.waypoints);
  });
});

describe('splitDraftStage', () => {
  it.each([
    ['a drawn', drawnDraft],
    ['an imported', importedDraft],
  ])('splits %s stage at the nearest point of its line', (_, draft) => {
    expect(listStageKm(splitDraftStage(draft, createPosition(2, -0.3)))).toEqual([2, 5]);
  });

  it('divides ascent and descent between the stages', () => {
    const draft = splitDraftStage(importedDraft, createPosition(2));
    expect(buildCustomRoute(createSavedRoute(draft)).stages).toMatchObject([
      { ascentM: 200, descentM: 0 },
      { ascentM: 100, descentM: 200 },
    ]);
  });

  it('leaves the name with the original stage end', () => {
    const draft = splitDraftStage(renameDraftStageEnd(importedDraft, 1, 'Lugo'), createPosition(2));
    const stages = listDraftStages(draft, DEFAULT_ROUTE_NAMES);
    expect(stages.map(({ endName }) => endName)).toEqual(['Stop 1', 'Lugo']);
  });

  it('reuses a waypoint at the position', () => {
    expect(splitDraftStage(drawnDraft, createPosition(3))).toEqual(endDraftStage(drawnDraft, 1));
  });

  it('creates no empty stage at the start', () => {
    expect(splitDraftStage(drawnDraft, createPosition(-1))).toBe(drawnDraft);
  });
});

describe('mergeDraftStages', () => {
  it('adds no distance for a gap inside the merged stage', () => {
    const route = buildCustomRoute(createSavedRoute(mergeDraftStages(draftWithGap, 1)));
    expect(route.stages.map(({ km }) => round(km, 2))).toEqual([9]);
  });
});

describe('after any sequence of edits', () => {
  type Edit = (draft: RouteDraft, index: number, position: Coordinates) => RouteDraft;
  const edits: Edit[] = [
    (draft, _, position) => addDraftWaypoint(draft, position),
    (draft, _, position) => splitDraftStage(draft, position),
    moveDraftWaypoint,
    removeDraftWaypoint,
    endDraftStage,
    mergeDraftStages,
  ];
  const stepArbitrary = fc.record({
    applyEdit: fc.constantFrom(...edits),
    index: fc.nat(),
    position: fc.tuple(fc.nat(12), fc.nat(5)).map((offsetKm) => createPosition(...offsetKm)),
  });
  const draftArbitrary = fc
    .tuple(
      fc.constantFrom(drawnDraft, draftWithGap),
      fc.array(stepArbitrary, { size: 'medium', maxLength: 30 }),
    )
    .map(([initialDraft, steps]) =>
      steps.reduce(
        (draft, { applyEdit, index, position }) =>
          draft.waypoints.length === 0
            ? addDraftWaypoint(draft, position)
            : applyEdit(draft, index % draft.waypoints.length, position),
        initialDraft,
      ),
    );

  function assertProperty(checkDraft: (draft: RouteDraft) => void): void {
    fc.assert(fc.property(draftArbitrary, checkDraft), { seed: 1, numRuns: 500 });
  }

  it('the draft survives JSON storage', () => {
    assertProperty((draft) => {
      expect(routeDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
    });
  });

  it('the stages sum to the total distance', () => {
    assertProperty((draft) => {
      const stages = listDraftStages(draft, DEFAULT_ROUTE_NAMES);
      expect(sumBy(stages, ({ km }) => km)).toBeCloseTo(measureDraftKm(draft), 6);
    });
  });

  it('every waypoint is a point of the line', () => {
    assertProperty((draft) => {
      const line = buildDraftLine(draft);
      fc.pre(line !== null);
      for (const index of draft.waypoints.keys()) {
        const { coordinates } = getWaypoint(draft, index);
        expect(line.some(([lon, lat]) => measureDistanceM(coordinates, [lon, lat]) < 1)).toBe(true);
      }
    });
  });
});
