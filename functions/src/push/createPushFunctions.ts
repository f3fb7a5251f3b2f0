import {
  registerPushTokenCallable,
  unregisterPushTokenCallable,
  type PushToken,
} from '@vieira/core';
import { createPublicCallable, createUserCallable } from '../common/createCallable';
import { hashText } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';

export function createPushFunctions(services: FunctionServices) {
  // The document id depends only on the token, so a token has one owner at a time.
  const getReference = ({ value }: PushToken) =>
    services.firestore.collection('pushTokens').doc(hashText(value));

  return {
    registerPushToken: createUserCallable(
      services,
      registerPushTokenCallable,
      async ({ clock }, ownerId, token) => {
        await getReference(token).set({ ...token, ownerId, registeredAt: clock.getTime() });
        return null;
      },
    ),
    unregisterPushToken: createPublicCallable(unregisterPushTokenCallable, async (token) => {
      await getReference(token).delete();
      return null;
    }),
  };
}
