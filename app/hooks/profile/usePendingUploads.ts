import { partition } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { countUploadItems, groupUploads } from '../../controllers/profile/pendingUploads';
import { runInBackground } from '../../controllers/runtime/toasts';
import type { Session } from '../../controllers/session/Session';

export function usePendingUploads({ queue, runtime, storage }: Session) {
  const operationsByKey = useStore(queue.store, (state) => state.operations);
  const [unreadableCount, setUnreadableCount] = useState(0);

  useEffect(() => {
    runInBackground(runtime, storage.countUnreadableValues().then(setUnreadableCount));
  }, [runtime, storage]);

  return useMemo(() => {
    const operations = [...operationsByKey.values()];
    const [failed, waiting] = partition(operations, ({ hasFailed }) => hasFailed);
    const groups = groupUploads(operations);
    return {
      failedGroups: groupUploads(failed),
      waitingGroups: groupUploads(waiting),
      itemCount: countUploadItems(groups),
      // A phone uploads an invite only to revoke or delete it, also when its walk is deleted.
      hasQueuedRevocation: groups.some(({ category }) => category === 'followInvites'),
      unreadableCount,
    };
  }, [operationsByKey, unreadableCount]);
}
