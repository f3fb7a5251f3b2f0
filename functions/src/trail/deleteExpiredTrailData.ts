import { PRESENCE_LIFETIME_MS } from '@vieira/core';
import { deleteQueryResults } from '../common/deleteQueryResults';
import type { FunctionServices } from '../FunctionServices';

export async function deleteExpiredTrailData({
  clock,
  firestore,
}: FunctionServices): Promise<void> {
  const now = clock.getTime();
  await deleteQueryResults(firestore.collection('bulletinPosts').where('expiresAt', '<=', now));
  await deleteQueryResults(
    firestore.collection('presence').where('updatedAt', '<=', now - PRESENCE_LIFETIME_MS),
  );
}
