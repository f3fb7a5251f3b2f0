import { hasLostSignal, SECOND_MS, type OpenStage } from '@vieira/core';
import { useStore } from 'zustand';
import {
  getLocationAccessStore,
  type LocationProblem,
} from '../../controllers/walk/locationAccess';
import { getOpenStageStore } from '../../controllers/walk/openStages';
import { useNow } from '../useNow';
import { useRuntime } from '../useRuntime';
import { useSessionStore } from '../useSession';

type RecordingProblem = LocationProblem | 'storage' | 'task' | 'noSignal';

/** Returns why a stage that should be recording is not, or null. */
export function useRecordingProblem(stage: OpenStage | null): RecordingProblem | null {
  const now = useNow(5 * SECOND_MS);
  const access = useStore(getLocationAccessStore(useRuntime()), (state) => state.access);
  const failure = useSessionStore(getOpenStageStore, (state) => state.failure);
  if (stage?.pausedAt !== null) return null;
  if (access !== null && access !== 'granted') return access;
  return failure ?? (hasLostSignal(stage, now) ? 'noSignal' : null);
}
