import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { runInBackground } from '../../controllers/runtime/toasts';
import {
  checkLocationAccess,
  openLocationSettings,
  requestLocationAccess,
  type LocationProblem,
  type LocationPurpose,
} from '../../controllers/walk/locationAccess';
import type { LocationAccess } from '../../services/location/LocationService';
import { useRuntime } from '../useRuntime';

export interface LocationAccessSheetProps {
  isOpen: boolean;
  purpose: LocationPurpose;
  problem: LocationProblem;
  onContinue: () => Promise<void>;
  onClose: () => void;
}

interface LocationGate {
  /** Resolves to true once access is granted, or to false when the user closes the sheet. */
  ensureAccess: () => Promise<boolean>;
  /** Props for the `LocationAccessSheet` that the caller renders. */
  accessSheet: LocationAccessSheetProps;
}

export function useLocationGate(purpose: LocationPurpose): LocationGate {
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [problem, setProblem] = useState<LocationProblem>('undetermined');
  const resolveRef = useRef<(isGranted: boolean) => void>(null);

  function closeSheet(isGranted: boolean): void {
    setIsOpen(false);
    resolveRef.current?.(isGranted);
  }

  function handleAccess(access: LocationAccess): void {
    if (access === 'granted') closeSheet(true);
    else setProblem(access);
  }

  const recheckAccess = useEffectEvent(() =>
    runInBackground(runtime, checkLocationAccess(runtime, purpose).then(handleAccess)),
  );

  // Continues the action when the user returns from the system settings.
  useEffect(() => {
    if (!isOpen) return;
    return runtime.deviceStore.subscribe(({ isForeground }) => {
      if (isForeground) recheckAccess();
    });
  }, [isOpen, runtime]);

  async function ensureAccess(): Promise<boolean> {
    const access = await checkLocationAccess(runtime, purpose);
    if (access === 'granted') return true;
    setProblem(access);
    setIsOpen(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  async function onContinue(): Promise<void> {
    if (problem === 'undetermined') handleAccess(await requestLocationAccess(runtime, purpose));
    else await openLocationSettings(runtime, problem);
  }

  return {
    ensureAccess,
    accessSheet: { isOpen, purpose, problem, onContinue, onClose: () => closeSheet(false) },
  };
}
