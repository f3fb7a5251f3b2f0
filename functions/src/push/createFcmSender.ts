import { PUSH_CHANNEL_ID } from '@vieira/core';
import type { Messaging } from 'firebase-admin/messaging';
import * as z from 'zod';
import type { PushSender } from './PushSender';

const finalErrorSchema = z.object({
  code: z.literal('messaging/registration-token-not-registered'),
});

export function createFcmSender(messaging: Pick<Messaging, 'send'>): PushSender {
  return {
    async sendPush(token, { title, body, payload }) {
      try {
        await messaging.send({
          token: token.value,
          notification: { title, body },
          // expo-notifications parses the JSON in `data.body` into `content.data`.
          data: { body: JSON.stringify(payload) },
          android: { priority: 'high', notification: { channelId: PUSH_CHANNEL_ID } },
        });
        return 'sent';
      } catch (error) {
        if (finalErrorSchema.safeParse(error).success) return 'tokenExpired';
        throw error;
      }
    },
  };
}
