import { useMemo } from 'react';
import { addQueuedBlocks } from '../../controllers/connections/moderation';
import { useQueuedOperations } from '../useQueuedOperations';
import { useUser } from '../useSession';

export function useHiddenUserIds(): ReadonlySet<string> {
  const hiddenUserIds = useUser()?.hiddenUserIds;
  const operations = useQueuedOperations();
  return useMemo(
    () => addQueuedBlocks(hiddenUserIds ?? [], operations),
    [hiddenUserIds, operations],
  );
}
