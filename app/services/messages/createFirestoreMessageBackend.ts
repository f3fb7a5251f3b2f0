import {
  connectionSchema,
  getFailureKind,
  MESSAGE_PAGE_SIZE,
  messageSchema,
  userBlockSchema,
} from '@vieira/core';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import * as z from 'zod';
import { awaitResponse } from '../firebase/awaitResponse';
import { createDocumentWatcher } from '../firebase/createDocumentWatcher';
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { MessageBackend, MessageBound } from './MessageBackend';

// The full and the lite SDK each have their own Timestamp class.
const messageDocumentSchema = messageSchema.extend({
  sentAt: z
    .object({ seconds: z.number(), nanoseconds: z.number() })
    .transform(({ seconds, nanoseconds }) =>
      Math.floor(new lite.Timestamp(seconds, nanoseconds).toMillis()),
    ),
});

function createBoundConstraint(bound: MessageBound): lite.QueryConstraint {
  return 'olderThan' in bound
    ? lite.startAfter(lite.Timestamp.fromMillis(bound.olderThan.sentAt), bound.olderThan.id)
    : lite.where('sentAt', '>', lite.Timestamp.fromMillis(bound.sentAfter));
}

export function createFirestoreMessageBackend({
  firestore,
  liteFirestore,
}: FirebaseClients): MessageBackend {
  return {
    watchConnections: createDocumentWatcher(connectionSchema, (userId) =>
      query(collection(firestore, 'connections'), where('memberIds', 'array-contains', userId)),
    ),
    watchBlocks: createDocumentWatcher(userBlockSchema, (userId) =>
      query(collection(firestore, 'userBlocks'), where('ownerId', '==', userId)),
    ),
    watchNewestMessages: createDocumentWatcher(messageDocumentSchema, (pairId) =>
      query(
        collection(firestore, 'messages'),
        where('pairId', '==', pairId),
        orderBy('sentAt', 'desc'),
        limit(MESSAGE_PAGE_SIZE),
      ),
    ),

    async fetchMessages(pairId, bound) {
      const pageQuery = lite.query(
        lite.collection(liteFirestore, 'messages'),
        lite.where('pairId', '==', pairId),
        lite.orderBy('sentAt', 'desc'),
        lite.orderBy(lite.documentId(), 'desc'),
        createBoundConstraint(bound),
        lite.limit(MESSAGE_PAGE_SIZE),
      );
      const { docs } = await awaitResponse(lite.getDocs(pageQuery));
      return docs.map((snapshot) => messageDocumentSchema.parse(snapshot.data()));
    },

    async createMessage(message) {
      const reference = lite.doc(liteFirestore, 'messages', message.id);
      try {
        await awaitResponse(lite.setDoc(reference, { ...message, sentAt: lite.serverTimestamp() }));
      } catch (error) {
        // A repeated write is denied as an update. If nothing was stored, the read is denied too.
        if (getFailureKind(error) !== 'denied') throw error;
      }
      return messageDocumentSchema.parse((await awaitResponse(lite.getDoc(reference))).data());
    },
  };
}
