import { useNavigation } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { SECOND_MS, type JournalRow } from '@vieira/core';
import { runInBackground } from '../../controllers/runtime/toasts';
import { useSession } from '../useSession';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 75, minimumViewTime: 2 * SECOND_MS };

/** Returns the list props that mark an encouragement read once it has stayed in view. */
export function useMarkVisibleMessagesRead() {
  const session = useSession();
  const navigation = useNavigation();

  function markRowsRead({ viewableItems }: { viewableItems: ViewToken<JournalRow>[] }): void {
    if (!session?.runtime.deviceStore.getState().isForeground || !navigation.isFocused()) return;
    const { encouragements } = session.records;
    const readAt = session.services.clock.getTime();
    // The key of an encouragement's row is its id.
    for (const { key } of viewableItems) {
      if (encouragements.getRecord(key)?.readAt !== null) continue;
      runInBackground(session.runtime, encouragements.updateRecord(key, { readAt }));
    }
  }

  return { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged: markRowsRead };
}
