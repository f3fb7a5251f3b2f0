import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CameraAccess } from '../../services/qr/QrScanner';
import { useAsyncAction } from '../useAsyncAction';
import { useRuntime } from '../useRuntime';

/** `access` is null until it is read, and is read again on each return from the settings app. */
export function useCameraAccess() {
  const { deviceStore, services } = useRuntime();
  const { qrScanner } = services;
  const isForeground = useStore(deviceStore, (state) => state.isForeground);
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const request = useAsyncAction(async () => setAccess(await qrScanner.requestAccess()));

  useEffect(() => {
    if (isForeground) qrScanner.getAccess().then(setAccess, () => setAccess('undetermined'));
  }, [qrScanner, isForeground]);

  return { access, requestAccess: request.run };
}
