import { useEffect } from 'react';
import { markEncouragementsRead } from '../../controllers/followers/encouragements';
import { runInBackground } from '../../controllers/runtime/toasts';
import { useIsOnScreen } from '../useIsOnScreen';
import { useWalkRecords } from '../useRecords';
import { useSession } from '../useSession';

/** Marks the walk's messages as read while the calling screen is visible, new arrivals included. */
export function useMarkEncouragementsRead(walkId: string): void {
  const session = useSession();
  const isOnScreen = useIsOnScreen();
  const messageCount = useWalkRecords('encouragements', walkId).length;

  useEffect(() => {
    if (!session || !isOnScreen || messageCount === 0) return;
    runInBackground(session.runtime, markEncouragementsRead(session, walkId));
  }, [session, isOnScreen, messageCount, walkId]);
}
