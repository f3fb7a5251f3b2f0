import { pushTokenSchema, truncateText, type Language } from '@vieira/core';
import * as logger from 'firebase-functions/logger';
import { fetchUser } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import type { PushMessage } from './PushSender';

/** In code points. Keeps a push within the 4 KB that APNs and FCM accept. */
const MAX_BODY_LENGTH = 240;

/** Sends one push, in the user's language, to each of their phones. A failed send is only logged. */
export async function sendPushToUser(
  { firestore, pushSender }: FunctionServices,
  userId: string,
  createMessage: (language: Language) => PushMessage,
): Promise<void> {
  const [user, tokenSnapshots] = await Promise.all([
    fetchUser(firestore, userId),
    firestore.collection('pushTokens').where('ownerId', '==', userId).get(),
  ]);
  if (!user) return;
  const { title, body, payload } = createMessage(user.language);
  const message = { title, body: truncateText(body, MAX_BODY_LENGTH), payload };

  await Promise.all(
    tokenSnapshots.docs.map(async (snapshot) => {
      try {
        const outcome = await pushSender.sendPush(pushTokenSchema.parse(snapshot.data()), message);
        if (outcome === 'tokenExpired') await snapshot.ref.delete();
      } catch (error) {
        logger.error(`Push to ${snapshot.ref.path} failed`, error);
      }
    }),
  );
}
