import type { Person } from '@vieira/core';
import { sortBy, unionBy } from 'es-toolkit';
import { blockCache } from '../../controllers/connections/connectionStores';
import { listQueuedBlockChanges } from '../../controllers/connections/moderation';
import { useQueuedOperations } from '../useQueuedOperations';
import { useSessionStore } from '../useSession';

export interface BlockedPerson extends Person {
  /** Null while the block is queued. */
  blockedAt: number | null;
}

/** Returns the cached blocks with the queued changes applied, sorted by name. */
export function useBlockedPeople(): BlockedPerson[] {
  const blocks = useSessionStore(blockCache.getStore, (state) => state.blocks) ?? [];
  const queuedChanges = listQueuedBlockChanges(useQueuedOperations());
  const people = unionBy<BlockedPerson & { isBlocked: boolean }, string>(
    queuedChanges.map((change) => ({ ...change, blockedAt: null })),
    blocks.map(({ blockedUserId, displayName, createdAt }) => ({
      userId: blockedUserId,
      displayName,
      blockedAt: createdAt,
      isBlocked: true,
    })),
    ({ userId }) => userId,
  );
  return sortBy(
    people.filter(({ isBlocked }) => isBlocked),
    ['displayName'],
  );
}
