export * from './buildCustomRoute';
export * from './customRoute';
export * from './draftStages';
export * from './editDraft';
export * from './formatGpx';
export {
  assertGpxSize,
  GPX_REFUSAL_REASONS,
  MAX_GPX_SIZE_BYTES,
  MAX_GPX_SIZE_MB,
  type GpxPoint,
  type GpxRefusalReason,
} from './gpx';
export * from './importGpx';
export { parseGpx, type ParsedGpx } from './parseGpx';
export {
  createDraftFromRoute,
  draftNameSchema,
  EMPTY_ROUTE_DRAFT,
  MAX_DRAFT_WAYPOINT_COUNT,
  ROUTE_DRAFT_REFUSAL_REASONS,
  routeDraftSchema,
  type DraftWaypoint,
  type RouteDraft,
  type RouteDraftRefusalReason,
} from './routeDraft';
