import type { FollowInvite } from '@vieira/core';
import { countBy, orderBy } from 'es-toolkit';
import { getInviteState, type InviteState } from '../../controllers/followers/invites';
import { useQueuedOperations } from '../useQueuedOperations';
import { useWalkRecords } from '../useRecords';

export interface InviteSummary extends FollowInvite {
  state: InviteState;
  messageCount: number;
}

/** Returns the walk's invites, newest first, with the revoked ones last. */
export function useInvites(walkId: string): InviteSummary[] {
  const invites = useWalkRecords('followInvites', walkId);
  const encouragements = useWalkRecords('encouragements', walkId);
  const operations = useQueuedOperations();

  const messageCounts = countBy(encouragements, ({ inviteId }) => inviteId);
  const summaries = invites.map((invite) => ({
    ...invite,
    state: getInviteState(invite, operations),
    messageCount: messageCounts[invite.id] ?? 0,
  }));
  return orderBy(summaries, [({ state }) => state === 'revoked', 'createdAt'], ['asc', 'desc']);
}
