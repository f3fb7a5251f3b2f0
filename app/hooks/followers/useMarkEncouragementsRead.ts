import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { markEncouragementsRead } from '../../controllers/followers/encouragements';
import { runInBackground } from '../../controllers/runtime/toasts';
import { useWalkRecords } from '../useRecords';
import { useRuntime } from '../useRuntime';
import { useSession } from '../useSession';

/** Marks the walk's messages as read while the calling screen is visible, new arrivals included. */
export function useMarkEncouragementsRead(walkId: string): void {
  const session = useSession();
  const isForeground = useStore(useRuntime().deviceStore, (state) => state.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const messageCount = useWalkRecords('encouragements', walkId).length;

  useEffect(() => {
    if (!session || !isVisible || messageCount === 0) return;
    runInBackground(session.runtime, markEncouragementsRead(session, walkId));
  }, [session, isVisible, messageCount, walkId]);
}
