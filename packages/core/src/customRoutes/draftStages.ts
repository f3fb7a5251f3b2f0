import { sumBy } from 'es-toolkit';
import * as z from 'zod';
import { normalizeText } from '../common';
import type { Coordinates, RouteLine } from '../geometry';
import {
  customRouteFieldsSchema,
  MAX_CUSTOM_STAGE_COUNT,
  type CustomRouteFields,
} from './customRoute';
import { joinPaths } from './editPath';
import { decodePath, getPathLengthM, type EncodedPath } from './encodedPath';
import { buildRouteLine, joinPoints } from './pathPoints';
import { createDraftRefusal, type RouteDraft } from './routeDraft';

/** Translated, non-empty replacements for the names that are blank in a draft. */
export interface DefaultRouteNames {
  routeName: string;
  startName: string;
  getStageEndName: (order: number) => string;
}

export interface DraftStage {
  /** 1-based. */
  order: number;
  startName: string;
  endName: string;
  km: number;
  endWaypointIndex: number;
  paths: EncodedPath[];
}

function listPaths(draft: RouteDraft): EncodedPath[] {
  return draft.waypoints.flatMap(({ path }) => path ?? []);
}

function measurePathsKm(paths: readonly EncodedPath[]): number {
  return sumBy(paths, getPathLengthM) / 1000;
}

export function measureDraftKm(draft: RouteDraft): number {
  return measurePathsKm(listPaths(draft));
}

/** Returns the line of the whole draft, or null while it has fewer than two waypoints. */
export function buildDraftLine(draft: RouteDraft): RouteLine | null {
  const paths = listPaths(draft);
  return paths.length === 0 ? null : buildRouteLine(joinPoints(paths.map(decodePath)));
}

/** Returns one line for each connected part of the draft. An imported file may have gaps. */
export function listDraftSegments(draft: RouteDraft): Coordinates[][] {
  const segments: Coordinates[][] = [];
  for (const { coordinates, path } of draft.waypoints) {
    if (!path) segments.push([coordinates]);
    else for (const { lon, lat } of decodePath(path).slice(1)) segments.at(-1)?.push([lon, lat]);
  }
  return segments.filter((segment) => segment.length > 1);
}

/** Lists the stages, including a last one that has not been ended yet. */
export function listDraftStages(draft: RouteDraft, defaultNames: DefaultRouteNames): DraftStage[] {
  const routeStartName = normalizeText(draft.startName) || defaultNames.startName;
  const stages: DraftStage[] = [];
  let paths: EncodedPath[] = [];

  for (const [index, { path, isStageEnd, stageEndName }] of draft.waypoints.entries()) {
    if (!path) continue;
    paths.push(path);
    if (!isStageEnd && index < draft.waypoints.length - 1) continue;

    const order = stages.length + 1;
    stages.push({
      order,
      startName: stages.at(-1)?.endName ?? routeStartName,
      endName: normalizeText(stageEndName) || defaultNames.getStageEndName(order),
      km: measurePathsKm(paths),
      endWaypointIndex: index,
      paths,
    });
    paths = [];
  }
  return stages;
}

function assertValidStages(stages: readonly DraftStage[]): void {
  if (stages.length === 0) {
    throw createDraftRefusal('tooFewWaypoints', 'Draft has fewer than two waypoints');
  }
  if (stages.length > MAX_CUSTOM_STAGE_COUNT) {
    throw createDraftRefusal(
      'tooManyStages',
      `Draft has ${stages.length} stages; the limit is ${MAX_CUSTOM_STAGE_COUNT}`,
    );
  }
  const emptyStage = stages.find(({ km }) => km === 0);
  if (emptyStage) {
    throw createDraftRefusal('emptyStage', `Stage ${emptyStage.order} has a length of 0 km`);
  }
}

/** Converts a draft for saving. Throws a refusal with one of `ROUTE_DRAFT_REFUSAL_REASONS`. */
export function buildCustomRouteFields(
  draft: RouteDraft,
  defaultNames: DefaultRouteNames,
): CustomRouteFields {
  const stages = listDraftStages(draft, defaultNames);
  assertValidStages(stages);
  const result = customRouteFieldsSchema.safeParse({
    name: normalizeText(draft.name) || defaultNames.routeName,
    startName: stages[0]?.startName,
    stages: stages.map(({ endName, paths }) => ({ endName, ...joinPaths(paths) })),
  });
  // The stages are valid and no name is blank, so only the length of a name can fail.
  if (!result.success) throw createDraftRefusal('nameTooLong', z.prettifyError(result.error));
  return result.data;
}
