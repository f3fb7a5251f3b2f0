import {
  AppError,
  issueFollowLinkCallable,
  SECOND_MS,
  type FollowInvite,
  type FollowLink,
  type FollowLinkRequest,
} from '@vieira/core';
import type { Session } from '../session/Session';
import type { SyncQueue } from '../sync/createSyncQueue';
import type { SyncOperation } from '../sync/syncOperation';
import { getRecordKey } from '../sync/uploadRecord';

const WALK_UPLOAD_TIMEOUT_MS = 15 * SECOND_MS;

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

/** Resolves after the timeout too: the server refuses a link for a walk that it does not have. */
function waitForWalkUpload(queue: SyncQueue, walkId: string): Promise<void> {
  const isUploadPending = () =>
    queue.store.getState().operations.get(getRecordKey('walks', walkId))?.hasFailed === false;
  if (!isUploadPending()) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, WALK_UPLOAD_TIMEOUT_MS);
    const unsubscribe = queue.store.subscribe(() => {
      if (!isUploadPending()) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    // Not awaited, because a flush also waits for every photo upload.
    void queue.flushOperationsNow();
  });
}

/** Creates an invite, or replaces the link of an existing one. The link is not stored. */
export async function issueFollowLink(
  { runtime, services, records, queue }: Session,
  { id, walkId, label }: FollowLinkRequest,
): Promise<FollowLink> {
  if (!runtime.deviceStore.getState().isOnline) {
    throw new AppError('offline', `Cannot issue a link for invite "${id}" while offline`);
  }
  await waitForWalkUpload(queue, walkId);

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
