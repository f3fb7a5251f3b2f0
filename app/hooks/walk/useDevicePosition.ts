import { useIsFocused } from '@react-navigation/native';
import type { Coordinates } from '@vieira/core';
import { compact, maxBy, noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isRecentPosition,
  measurePosition,
  type DevicePosition,
} from '../../controllers/walk/devicePosition';
import { useForegroundSessionStore } from '../useForegroundSessionStore';
import { useNow } from '../useNow';
import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';
import { useLocationGate, type LocationAccessSheetProps } from './useLocationGate';

interface DevicePositionState {
  /** Null without permission or a fix of the last five minutes. Reading it never prompts. */
  coordinates: Coordinates | null;
  /** The latest fix, whatever its age. */
  lastPosition: DevicePosition | null;
  /** Explains, asks for permission and measures a fix. The user is told why it gives null. */
  requestPosition: () => Promise<Coordinates | null>;
  /** Props for the `LocationAccessSheet` that the caller renders. */
  accessSheet: LocationAccessSheetProps;
}

/** While `isEnabled` and the screen is focused, measures a fix whenever no recent one exists. */
export function useDevicePosition(isEnabled = true): DevicePositionState {
  const { t } = useTranslation('walk');
  const runtime = useRuntime();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const now = useNow();
  const { ensureAccess, accessSheet } = useLocationGate('position');
  const [measuredPosition, setMeasuredPosition] = useState<DevicePosition | null>(null);
  const trackedPosition = useForegroundSessionStore(
    (session) => session.positionStore,
    (state) => state.position,
  );
  const position = maxBy(compact([trackedPosition, measuredPosition]), (item) => item.recordedAt);
  const coordinates = position && isRecentPosition(position, now) ? position.coordinates : null;
  const needsPosition = isEnabled && isFocused && coordinates === null;

  // `now` repeats the attempt every half minute, and when the app returns to the foreground.
  useEffect(() => {
    if (needsPosition) measurePosition(runtime).then(setMeasuredPosition, noop);
  }, [needsPosition, now, runtime]);

  async function requestPosition(): Promise<Coordinates | null> {
    if (!(await ensureAccess())) return null;
    const nextPosition = await measurePosition(runtime);
    if (nextPosition) setMeasuredPosition(nextPosition);
    else showToast(t('access.noFix'), 'info');
    return nextPosition?.coordinates ?? null;
  }

  return { coordinates, lastPosition: position ?? null, requestPosition, accessSheet };
}
