import { describeWalkDay, type Walk, type WalkDay } from '@vieira/core';
import { getOpenStageStore } from '../../controllers/walk/openStages';
import { useForegroundSessionStore } from '../useForegroundSessionStore';
import { useRouteById, useWalkRecords } from '../useRecords';

/** Returns null without a walk, or if its route is missing. */
export function useWalkDay(walk: Walk | null): WalkDay | null {
  const route = useRouteById(walk?.routeId);
  const stage = useForegroundSessionStore(
    getOpenStageStore,
    ({ stages }) => stages.get(walk?.id ?? '') ?? null,
  );
  const stageLogs = useWalkRecords('stageLogs', walk?.id);
  return walk && route && describeWalkDay({ walk, route, stage }, stageLogs);
}
