import { SECOND_MS } from '@vieira/core';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { hashText } from '../common/tokens';
import type { FollowedWalk } from './followedWalk';

const LISTED_COLLECTIONS = ['stageLogs', 'photos', 'places'];

/**
 * A write can commit after one with a later `syncedAt`, and then never sorts first. The version
 * therefore changes once more when the latest write is this old.
 */
const COMMIT_WINDOW_MS = 5 * SECOND_MS;

/** Queries by owner, because a tombstone has no `walkId`. */
async function fetchLastWriteTime(firestore: Firestore, collection: string, ownerId: string) {
  const { docs } = await firestore
    .collection(collection)
    .where('ownerId', '==', ownerId)
    .orderBy('syncedAt', 'desc')
    .select()
    .limit(1)
    .get();
  return docs[0]?.updateTime;
}

/** Returns a value that changes whenever the page would. 3 reads. Fetch it before the content. */
export async function fetchPageVersion(
  firestore: Firestore,
  { invite, walkUpdateTime, status, now }: FollowedWalk,
): Promise<string> {
  const writeTimes = await Promise.all(
    LISTED_COLLECTIONS.map((name) => fetchLastWriteTime(firestore, name, invite.ownerId)),
  );
  const isSettled = writeTimes.every((time) => !time || now - time.toMillis() > COMMIT_WINDOW_MS);
  const inputs = [invite.pageRevision, walkUpdateTime, status, writeTimes, isSettled];
  return hashText(JSON.stringify(inputs));
}

/** Changes the page version after a write to a document that `fetchPageVersion` does not read. */
export async function invalidateFollowerPages(
  firestore: Firestore,
  ownerId: string,
): Promise<void> {
  const activeInvites = firestore
    .collection('followInvites')
    .where('ownerId', '==', ownerId)
    .where('status', '==', 'active');
  await firestore.runTransaction(async (transaction) => {
    for (const { ref } of (await transaction.get(activeInvites)).docs) {
      transaction.update(ref, {
        pageRevision: FieldValue.increment(1),
        syncedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
