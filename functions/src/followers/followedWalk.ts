import { getFollowStatus, MINUTE_MS, walkSchema, type FollowStatus, type Walk } from '@vieira/core';
import { FieldValue, type Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { parseRecord } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import { fetchActiveInvite, type StoredInvite } from './fetchActiveInvite';

/** What a valid link grants access to. */
export interface FollowedWalk {
  token: string;
  invite: StoredInvite;
  walk: Walk;
  walkUpdateTime: Timestamp | undefined;
  status: FollowStatus;
  now: number;
}

/** Returns null if the link is invalid or its walk is deleted. At most 2 reads. */
export async function fetchFollowedWalk(
  { firestore, clock }: FunctionServices,
  token: string,
): Promise<FollowedWalk | null> {
  const invite = await fetchActiveInvite(firestore, token);
  if (!invite) return null;
  const snapshot = await firestore.collection('walks').doc(invite.walkId).get();
  const walk = parseRecord(snapshot, walkSchema);
  if (walk?.ownerId !== invite.ownerId) return null;
  const now = clock.getTime();
  const status = getFollowStatus(walk, now);
  return { token, invite, walk, walkUpdateTime: snapshot.updateTime, status, now };
}

/** Sets `lastOpenedAt`, at most once a minute. A failure does not stop the page. */
export async function recordVisit(
  { firestore }: FunctionServices,
  { invite, now }: FollowedWalk,
): Promise<void> {
  if (now - (invite.lastOpenedAt ?? 0) < MINUTE_MS) return;
  const reference = firestore.collection('followInvites').doc(invite.id);
  const changes = { lastOpenedAt: now, syncedAt: FieldValue.serverTimestamp() };
  try {
    // The precondition keeps these fields out of a tombstone written since the invite was read.
    await reference.update(changes, { lastUpdateTime: invite.updateTime });
  } catch (error) {
    logger.warn(`Cannot set lastOpenedAt of ${reference.path}`, error);
  }
}
