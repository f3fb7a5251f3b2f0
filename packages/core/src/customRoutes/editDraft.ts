/** Edits never mutate their input, so an undo history is a list of earlier drafts. */
import { clamp, minBy } from 'es-toolkit';
import { measureDistanceM, type Coordinates } from '../geometry';
import {
  createStraightPath,
  joinPaths,
  movePathEnd,
  movePathStart,
  projectOntoPath,
  splitPath,
} from './editPath';
import { getPathEnds, getPathLengthM, type EncodedPath } from './encodedPath';
import {
  createPathWaypoint,
  createStartWaypoint,
  getWaypoint,
  insertWaypoint,
  updateWaypoint,
  type RouteDraft,
} from './routeDraft';

/** A position nearer than this to a waypoint refers to that waypoint. */
const MIN_WAYPOINT_SPACING_M = 5;

/** Appends a waypoint, reached by a straight line. A repeated tap returns `draft` itself. */
export function addDraftWaypoint(draft: RouteDraft, position: Coordinates): RouteDraft {
  const last = draft.waypoints.at(-1);
  if (!last) return insertWaypoint(draft, 0, createStartWaypoint(position));
  if (measureDistanceM(last.coordinates, position) < MIN_WAYPOINT_SPACING_M) return draft;

  const path = createStraightPath(last.coordinates, position);
  return insertWaypoint(draft, draft.waypoints.length, createPathWaypoint(path));
}

function moveAlongTrack(
  draft: RouteDraft,
  index: number,
  track: EncodedPath,
  position: Coordinates,
): RouteDraft {
  const maxDistanceM = getPathLengthM(track) - MIN_WAYPOINT_SPACING_M;
  if (maxDistanceM < MIN_WAYPOINT_SPACING_M) return draft;

  const { distanceM } = projectOntoPath(track, position);
  const [before, after] = splitPath(track, clamp(distanceM, MIN_WAYPOINT_SPACING_M, maxDistanceM));
  const moved = updateWaypoint(draft, index, {
    coordinates: getPathEnds(before).end,
    path: before,
  });
  return updateWaypoint(moved, index + 1, { path: after });
}

/** Moves a waypoint to `position`. Inside an imported track, it snaps to the track instead. */
export function moveDraftWaypoint(
  draft: RouteDraft,
  index: number,
  position: Coordinates,
): RouteDraft {
  const incoming = getWaypoint(draft, index).path;
  const outgoing = draft.waypoints[index + 1]?.path ?? null;
  if (incoming?.measurements && outgoing?.measurements) {
    return moveAlongTrack(draft, index, joinPaths([incoming, outgoing]), position);
  }

  const moved = updateWaypoint(draft, index, {
    coordinates: position,
    path: incoming && movePathEnd(incoming, position),
  });
  return updateWaypoint(moved, index + 1, { path: outgoing && movePathStart(outgoing, position) });
}

function mergePaths(incoming: EncodedPath, outgoing: EncodedPath): EncodedPath {
  if (incoming.measurements || outgoing.measurements) return joinPaths([incoming, outgoing]);
  return createStraightPath(getPathEnds(incoming).start, getPathEnds(outgoing).end);
}

/**
 * Removes a waypoint and connects its neighbours; an imported track keeps its shape. At an end of
 * the route or beside a gap, the adjacent path is removed too.
 */
export function removeDraftWaypoint(draft: RouteDraft, index: number): RouteDraft {
  const incoming = getWaypoint(draft, index).path;
  const outgoing = draft.waypoints[index + 1]?.path ?? null;
  const path = incoming && outgoing && mergePaths(incoming, outgoing);
  const remaining = updateWaypoint(draft, index + 1, { path }).waypoints.filter(
    (_, waypointIndex) => waypointIndex !== index,
  );
  const connected = remaining.filter(
    (waypoint, waypointIndex) => waypoint.path ?? remaining[waypointIndex + 1]?.path,
  );
  return { ...draft, waypoints: remaining.length === 1 ? remaining : connected };
}

/** Ends a stage at a waypoint. Returns `draft` itself if one ends there or no path leads there. */
export function endDraftStage(draft: RouteDraft, waypointIndex: number): RouteDraft {
  const { path, isStageEnd } = getWaypoint(draft, waypointIndex);
  return path && !isStageEnd ? updateWaypoint(draft, waypointIndex, { isStageEnd: true }) : draft;
}

/** Merges the stage that ends at a waypoint with the next stage. The waypoint stays. */
export function mergeDraftStages(draft: RouteDraft, waypointIndex: number): RouteDraft {
  return updateWaypoint(draft, waypointIndex, { isStageEnd: false, stageEndName: '' });
}

/** Ends a stage at the point of the line that is nearest to `position`. */
export function splitDraftStage(draft: RouteDraft, position: Coordinates): RouteDraft {
  const projections = draft.waypoints.flatMap(({ path }, index) =>
    path ? [{ path, index, ...projectOntoPath(path, position) }] : [],
  );
  const nearest = minBy(projections, ({ offsetM }) => offsetM);
  if (!nearest) return draft;

  const { path, index, distanceM } = nearest;
  if (getPathLengthM(path) - distanceM < MIN_WAYPOINT_SPACING_M) return endDraftStage(draft, index);
  if (distanceM < MIN_WAYPOINT_SPACING_M) return endDraftStage(draft, index - 1);

  const [before, after] = splitPath(path, distanceM);
  const stageEnd = { ...createPathWaypoint(before), isStageEnd: true };
  return insertWaypoint(updateWaypoint(draft, index, { path: after }), index, stageEnd);
}

export function renameDraftStageEnd(
  draft: RouteDraft,
  waypointIndex: number,
  stageEndName: string,
): RouteDraft {
  return updateWaypoint(draft, waypointIndex, { stageEndName });
}

export function renameDraft(
  draft: RouteDraft,
  names: Partial<Pick<RouteDraft, 'name' | 'startName'>>,
): RouteDraft {
  return { ...draft, ...names };
}
