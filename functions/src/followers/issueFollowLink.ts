import {
  createRefusal,
  followInviteSchema,
  MAX_ACTIVE_INVITES_PER_WALK,
  walkSchema,
  type FollowInvite,
  type FollowLink,
  type FollowLinkRequest,
} from '@vieira/core';
import { createRecordDocument, parseRecord } from '../common/documents';
import { createToken, hashText } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';

export async function issueFollowLink(
  { firestore, clock, getSetting }: FunctionServices,
  ownerId: string,
  { id, walkId, label }: FollowLinkRequest,
): Promise<FollowLink> {
  const token = createToken();
  const url = `${getSetting('PUBLIC_URL').replace(/\/$/, '')}/follow/${token}`;
  const invites = firestore.collection('followInvites');
  const activeInvites = invites.where('walkId', '==', walkId).where('status', '==', 'active');

  return firestore.runTransaction(async (transaction) => {
    const walkSnapshot = await transaction.get(firestore.collection('walks').doc(walkId));
    if (parseRecord(walkSnapshot, walkSchema)?.ownerId !== ownerId) {
      throw createRefusal('walkNotFound', `The caller has no walk "${walkId}"`);
    }

    const snapshot = await transaction.get(invites.doc(id));
    const existing = parseRecord(snapshot, followInviteSchema);
    if (snapshot.exists && (existing?.walkId !== walkId || existing.status !== 'active')) {
      throw createRefusal('inviteRevoked', `Walk "${walkId}" has no active invite "${id}"`);
    }
    const { count } = (await transaction.get(activeInvites.count())).data();
    if (!existing && count >= MAX_ACTIVE_INVITES_PER_WALK) {
      throw createRefusal('tooManyInvites', `Walk "${walkId}" already has ${count} active invites`);
    }

    const now = clock.getTime();
    const invite: FollowInvite = {
      id,
      ownerId,
      walkId,
      label,
      status: 'active',
      createdAt: existing?.createdAt ?? now,
      updatedAt: existing?.updatedAt ?? now,
      lastOpenedAt: null,
    };
    transaction.set(snapshot.ref, { ...createRecordDocument(invite), tokenHash: hashText(token) });
    return { invite, url };
  });
}
