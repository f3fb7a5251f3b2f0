import { describeWalkDay, type OpenStage, type Walk, type WalkDay } from '@vieira/core';
import { noop } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { findOpenStage, getOpenStageStore } from '../../controllers/walk/openStages';
import { useRouteById, useWalkRecords } from '../useRecords';
import { useSession } from '../useSession';

/** Renders nothing for the fixes that arrive in the background, which is most of a day. */
function useOpenStage(walkId: string | undefined): OpenStage | null {
  const session = useSession();
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!session) return noop;
      const { deviceStore } = session.runtime;
      const notifyInForeground = () => {
        if (deviceStore.getState().isForeground) onChange();
      };
      const unsubscribers = [getOpenStageStore(session), deviceStore].map((store) =>
        store.subscribe(notifyInForeground),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => session && findOpenStage(session, walkId ?? ''));
}

/** Returns null without a walk, or if its route is missing. */
export function useWalkDay(walk: Walk | null): WalkDay | null {
  const route = useRouteById(walk?.routeId);
  const stage = useOpenStage(walk?.id);
  const stageLogs = useWalkRecords('stageLogs', walk?.id);
  return walk && route && describeWalkDay({ walk, route, stage }, stageLogs);
}
