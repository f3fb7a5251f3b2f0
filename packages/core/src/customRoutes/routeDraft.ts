import { windowed } from 'es-toolkit';
import * as z from 'zod';
import { createRefusal, createTextSchema, idSchema, type AppError } from '../common';
import { MAX_LOCATION_NAME_LENGTH } from '../common/text';
import { latitudeSchema, longitudeSchema, type Coordinates } from '../geometry';
import type { CustomRoute } from './customRoute';
import { hasGapBetween } from './editPath';
import {
  decodePath,
  encodedPathSchema,
  encodeDrawnPath,
  getPathEnds,
  type EncodedPath,
} from './encodedPath';

export const MAX_DRAFT_WAYPOINT_COUNT = 1000;

export const ROUTE_DRAFT_REFUSAL_REASONS = [
  'tooManyWaypoints',
  'tooFewWaypoints',
  'tooManyStages',
  'emptyStage',
  'nameTooLong',
] as const;
export type RouteDraftRefusalReason = (typeof ROUTE_DRAFT_REFUSAL_REASONS)[number];

const draftWaypointSchema = z.object({
  coordinates: z.tuple([longitudeSchema, latitudeSchema]),
  /** The path from the previous waypoint. Null at the start of the route and after a gap. */
  path: encodedPathSchema.nullable(),
  /** The last waypoint ends the last stage even when this is false. */
  isStageEnd: z.boolean(),
  stageEndName: z.string(),
});
export type DraftWaypoint = z.infer<typeof draftWaypointSchema>;

export const draftNameSchema = createTextSchema(0, MAX_LOCATION_NAME_LENGTH);

/** Names are stored as typed and validated on save. A blank name stands for the default name. */
export const routeDraftSchema = z.object({
  /** The saved route that the draft edits, or null for a new route. */
  routeId: idSchema.nullable(),
  name: z.string(),
  startName: z.string(),
  waypoints: z.array(draftWaypointSchema),
});
export type RouteDraft = z.infer<typeof routeDraftSchema>;

export const EMPTY_ROUTE_DRAFT: RouteDraft = {
  routeId: null,
  name: '',
  startName: '',
  waypoints: [],
};

export function createDraftRefusal(reason: RouteDraftRefusalReason, message: string): AppError {
  return createRefusal(reason, message);
}

export function createStartWaypoint(coordinates: Coordinates): DraftWaypoint {
  return { coordinates, path: null, isStageEnd: false, stageEndName: '' };
}

export function createPathWaypoint(path: EncodedPath): DraftWaypoint {
  return { coordinates: getPathEnds(path).end, path, isStageEnd: false, stageEndName: '' };
}

/** Every point of a drawn stage becomes a waypoint; of an imported stage, only the ends do. */
export function createStageWaypoints(stages: CustomRoute['stages']): DraftWaypoint[] {
  return stages.flatMap(({ endName, ...stagePath }, stageIndex) => {
    const paths = stagePath.measurements
      ? [stagePath]
      : windowed(decodePath(stagePath), 2).map(encodeDrawnPath);
    const waypoints = paths
      .map(createPathWaypoint)
      .map((waypoint, index) =>
        index === paths.length - 1
          ? { ...waypoint, isStageEnd: true, stageEndName: endName }
          : waypoint,
      );

    const previousStage = stages[stageIndex - 1];
    if (previousStage && !hasGapBetween(previousStage, stagePath)) return waypoints;
    return [createStartWaypoint(getPathEnds(stagePath).start), ...waypoints];
  });
}

export function createDraftFromRoute({ id, name, startName, stages }: CustomRoute): RouteDraft {
  return { routeId: id, name, startName, waypoints: createStageWaypoints(stages) };
}

export function getWaypoint(draft: RouteDraft, index: number): DraftWaypoint {
  const waypoint = draft.waypoints[index];
  if (!waypoint) {
    throw new RangeError(
      `index ${index} is outside a draft of ${draft.waypoints.length} waypoints`,
    );
  }
  return waypoint;
}

/** Returns a copy of `draft` in which the waypoint at `index`, if there is one, has `changes`. */
export function updateWaypoint(
  draft: RouteDraft,
  index: number,
  changes: Partial<DraftWaypoint>,
): RouteDraft {
  const waypoints = draft.waypoints.map((waypoint, waypointIndex) =>
    waypointIndex === index ? { ...waypoint, ...changes } : waypoint,
  );
  return { ...draft, waypoints };
}

export function insertWaypoint(
  draft: RouteDraft,
  index: number,
  waypoint: DraftWaypoint,
): RouteDraft {
  const { waypoints } = draft;
  if (waypoints.length >= MAX_DRAFT_WAYPOINT_COUNT) {
    throw createDraftRefusal(
      'tooManyWaypoints',
      `Draft already has the maximum of ${MAX_DRAFT_WAYPOINT_COUNT} waypoints`,
    );
  }
  return {
    ...draft,
    waypoints: [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index)],
  };
}
