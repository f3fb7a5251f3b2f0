import {
  AppError,
  issueFollowLinkCallable,
  type FollowInvite,
  type FollowLink,
  type FollowLinkRequest,
} from '@vieira/core';
import type { Session } from '../session/Session';
import type { SyncOperation } from '../sync/syncOperation';
import { getRecordKey } from '../sync/uploadRecord';

export type InviteState = 'active' | 'revocationPending' | 'revocationFailed' | 'revoked';

/** An invite counts as revoked only when its revocation has left the sync queue. */
export function getInviteState(
  invite: FollowInvite,
  operations: ReadonlyMap<string, SyncOperation>,
): InviteState {
  if (invite.status === 'active') return 'active';
  const operation = operations.get(getRecordKey('followInvites', invite.id));
  if (!operation) return 'revoked';
  return operation.hasFailed ? 'revocationFailed' : 'revocationPending';
}

/** Creates an invite, or replaces the link of an existing one. The link is not stored. */
export async function issueFollowLink(
  { runtime, services, records, queue }: Session,
  { id, walkId, label }: FollowLinkRequest,
): Promise<FollowLink> {
  if (!runtime.deviceStore.getState().isOnline) {
    throw new AppError('offline', `Cannot issue a link for invite "${id}" while offline`);
  }
  const isWalkQueued = queue.store.getState().operations.has(getRecordKey('walks', walkId));
  if (isWalkQueued) await queue.flushOperationsNow();

  const request = { id, walkId, label };
  const link = await services.functionClient.callFunction(issueFollowLinkCallable, request);
  await records.followInvites.mergeRemoteRecords([
    { id, syncedAt: services.clock.getTime(), data: link.invite },
  ]);
  return link;
}

export function revokeInvite({ records }: Session, inviteId: string): Promise<void> {
  return records.followInvites.updateRecord(inviteId, { status: 'revoked' });
}

export function retryRevocation({ queue }: Session, inviteId: string): Promise<void> {
  return queue.retryOperation(getRecordKey('followInvites', inviteId));
}

export function deleteInvite({ records }: Session, inviteId: string): Promise<void> {
  return records.followInvites.deleteRecords([inviteId]);
}
