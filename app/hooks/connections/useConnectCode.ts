import { getFailureKind, SECOND_MS, type FailureKind } from '@vieira/core';
import { useEffect, useState } from 'react';
import { createConnectCode, type ConnectCode } from '../../controllers/connections/connectCodes';
import type { Session } from '../../controllers/session/Session';
import { useNow } from '../useNow';
import { useIsOnline } from '../useRuntime';

/** A code is replaced this long before it expires, so that a scan in progress still succeeds. */
const RENEWAL_MARGIN_MS = 10 * SECOND_MS;

/** Keeps a valid connect code available. The code is unusable while `remainingMs` is 0. */
export function useConnectCode(session: Session) {
  const now = useNow(SECOND_MS);
  const isOnline = useIsOnline();
  const [code, setCode] = useState<ConnectCode | null>(null);
  const [failure, setFailure] = useState<FailureKind | null>(null);
  if (failure && !isOnline) setFailure(null);

  const remainingMs = Math.max((code?.expiresAt ?? 0) - now, 0);
  const shouldRenew = isOnline && failure === null && remainingMs <= RENEWAL_MARGIN_MS;

  useEffect(() => {
    if (!shouldRenew) return;
    createConnectCode(session).then(setCode, (error: unknown) => setFailure(getFailureKind(error)));
  }, [session, shouldRenew, code]);

  return {
    code,
    remainingMs,
    failure: isOnline ? failure : 'offline',
    retry: () => setFailure(null),
  } as const;
}
