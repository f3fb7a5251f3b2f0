import {
  CONNECT_REFUSAL_REASONS,
  getFailureKind,
  getRefusalReason,
  type Connection,
} from '@vieira/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { redeemConnectCode } from '../../controllers/connections/connectCodes';
import type { Session } from '../../controllers/session/Session';
import { useFormAction } from '../useFormAction';

/** Redeems each scanned code once, although the camera reports it many times a second. */
export function useCodeScan(session: Session, onConnected: (connection: Connection) => void) {
  const { t } = useTranslation('connections');
  const lastCodeRef = useRef<string | null>(null);

  async function redeemCode(code: string): Promise<void> {
    lastCodeRef.current = code;
    try {
      onConnected(await redeemConnectCode(session, code));
    } catch (error) {
      session.services.device.playHaptic('warning');
      throw error;
    }
  }

  const redemption = useFormAction(redeemCode, (error) => {
    if (getFailureKind(error) === 'offline') return t('refusal.offline');
    const reason = getRefusalReason(error, CONNECT_REFUSAL_REASONS);
    return reason && t(`refusal.${reason}`);
  });

  return {
    failureMessage: redemption.failureMessage,
    isConnecting: redemption.isRunning,
    handleScan: (code: string) => {
      if (code !== lastCodeRef.current) redemption.run(code);
    },
    resetScan: () => {
      lastCodeRef.current = null;
      redemption.clearFailure();
    },
  };
}
