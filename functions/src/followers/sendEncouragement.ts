import {
  createRefusal,
  DAY_MS,
  MAX_ENCOURAGEMENTS_PER_DAY,
  type Encouragement,
} from '@vieira/core';
import { consumeRateLimit } from '../common/consumeRateLimit';
import { createRecordDocument } from '../common/documents';
import { hashText } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';
import { sendPushToUser } from '../push/sendPushToUser';
import type { FollowedWalk } from './followedWalk';
import { FOLLOWER_STRINGS } from './strings';

export interface Submission {
  /** Identifies one rendering of the form. */
  submissionId: string;
  senderName: string;
  text: string;
}

export const ENCOURAGEMENT_REFUSAL_REASONS = ['walkFinished', 'rateLimited'] as const;

/** Stores and pushes a validated message. Repeating the same submission does nothing. */
export async function sendEncouragement(
  services: FunctionServices,
  { invite, walk, now }: FollowedWalk,
  { submissionId, senderName, text }: Submission,
): Promise<void> {
  if (walk.status === 'finished') {
    throw createRefusal('walkFinished', `Walk "${walk.id}" is finished`);
  }
  const encouragement: Encouragement = {
    // The text is part of the id, because the back button restores a form with its old id.
    id: hashText(JSON.stringify([invite.id, submissionId, senderName, text])),
    ownerId: walk.ownerId,
    updatedAt: now,
    walkId: walk.id,
    inviteId: invite.id,
    senderName,
    text,
    sentAt: now,
    readAt: null,
  };

  const reference = services.firestore.collection('encouragements').doc(encouragement.id);
  const isCreated = await services.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return false;
    await consumeRateLimit(services, transaction, {
      key: `encouragement/${invite.tokenHash}`,
      maxCount: MAX_ENCOURAGEMENTS_PER_DAY,
      windowMs: DAY_MS,
    });
    transaction.create(reference, createRecordDocument(encouragement));
    return true;
  });
  if (!isCreated) return;

  await sendPushToUser(services, walk.ownerId, (language) => ({
    title: FOLLOWER_STRINGS[language].formatPushTitle(senderName),
    body: text,
    payload: { walkId: walk.id, encouragementId: encouragement.id },
  }));
}
