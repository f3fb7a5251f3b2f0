import type { PushToken } from '@vieira/core';
import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from '../../functions/src/push/PushSender';
import { recordedPushSchema, type RecordedPush } from '../fakes/recordedPush';

interface FakePushSender extends PushSender {
  /** Lists the pushes sent to `token`, oldest first. */
  listPushes: (token: PushToken) => Promise<RecordedPush[]>;
}

/** Records pushes in the emulator, where every function process and test can read them. */
export function createFakePushSender({ firestore }: { firestore: Firestore }): FakePushSender {
  const collection = firestore.collection('devPushes');
  return {
    async sendPush(token, message) {
      await collection.add({ ...message, tokenValue: token.value, sentAt: Date.now() });
      return 'sent';
    },
    async listPushes(token) {
      const { docs } = await collection.where('tokenValue', '==', token.value).get();
      const pushes = docs.map((snapshot) => recordedPushSchema.parse(snapshot.data()));
      return sortBy(pushes, ['sentAt']);
    },
  };
}
