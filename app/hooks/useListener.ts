import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Session } from '../controllers/session/Session';
import {
  watchWithStatus,
  type ListenerEvents,
  type ListenerStatus,
} from '../controllers/sync/watchWithStatus';
import { useIsOnline } from './useRuntime';
import { useSession } from './useSession';

export interface Listener {
  status: ListenerStatus;
  restart: () => void;
}

/** Runs a server listener while the screen is visible. A new `startListener` restarts it. */
export function useListener(
  startListener: ((session: Session, events: ListenerEvents) => () => void) | null,
): Listener {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<ListenerStatus>('loading');
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!session || !isFocused || !startListener) return;
    return watchWithStatus(session.runtime, (events) => startListener(session, events), setStatus);
  }, [session, isFocused, startListener, restartCount]);

  return {
    status: isOnline ? status : 'offline',
    restart: () => setRestartCount(restartCount + 1),
  };
}
