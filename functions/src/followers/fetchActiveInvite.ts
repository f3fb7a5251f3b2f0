import { followInviteSchema, tokenSchema } from '@vieira/core';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';
import { parseRecord } from '../common/documents';
import { hashText } from '../common/tokens';

const storedInviteSchema = followInviteSchema.extend({
  tokenHash: z.string(),
  /** Incremented by `invalidateFollowerPages`. */
  pageRevision: z.int().default(0),
});
export type StoredInvite = z.infer<typeof storedInviteSchema> & { updateTime: Timestamp };

/** Returns null for a malformed, unknown, replaced, revoked or deleted `token`. At most 1 read. */
export async function fetchActiveInvite(
  firestore: Firestore,
  token: string,
): Promise<StoredInvite | null> {
  if (!tokenSchema.safeParse(token).success) return null;
  const query = firestore.collection('followInvites').where('tokenHash', '==', hashText(token));
  const [snapshot] = (await query.limit(1).get()).docs;
  if (!snapshot) return null;
  const invite = parseRecord(snapshot, storedInviteSchema);
  return invite?.status === 'active' ? { ...invite, updateTime: snapshot.updateTime } : null;
}
