import type { Connection } from '@vieira/core';
import { useRef, useState } from 'react';
import { redeemConnectCode } from '../../controllers/connections/connectCodes';
import type { Session } from '../../controllers/session/Session';
import { useAsyncAction } from '../useAsyncAction';

/** Redeems each scanned code once, although the camera reports it many times a second. */
export function useCodeScan(session: Session, onConnected: (connection: Connection) => void) {
  const lastCodeRef = useRef<string | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const redemption = useAsyncAction(
    async (code: string) => {
      lastCodeRef.current = code;
      setFailure(null);
      onConnected(await redeemConnectCode(session, code));
    },
    (error) => {
      session.services.device.playHaptic('warning');
      setFailure({ error });
    },
  );

  return {
    failure,
    isConnecting: redemption.isRunning,
    handleScan: (code: string) => {
      if (code !== lastCodeRef.current) redemption.run(code);
    },
    resetScan: () => {
      lastCodeRef.current = null;
      setFailure(null);
    },
  };
}
