import * as z from 'zod';
import { defineCallable, idSchema } from '../common';

/** The Android notification channel of every push. */
export const PUSH_CHANNEL_ID = 'messages';

/** Identifies what a tapped notification opens: an encouragement or a conversation. */
export const pushPayloadSchema = z.union([
  z.object({ walkId: idSchema, encouragementId: idSchema }),
  z.object({ pairId: idSchema }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const pushTokenSchema = z.object({
  provider: z.enum(['fcm', 'apns', 'apnsSandbox']),
  value: z.string().regex(/^[\w:.-]{1,4096}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** Assigns the token to the caller, taking it from any other account. */
export const registerPushTokenCallable = defineCallable(
  'registerPushToken',
  pushTokenSchema,
  z.null(),
);

/** Needs no account, so that a phone that signed out offline can still remove its token. */
export const unregisterPushTokenCallable = defineCallable(
  'unregisterPushToken',
  pushTokenSchema,
  z.null(),
);
