import type { Connection, Person } from '@vieira/core';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { hashText } from '../common/tokens';

/** Two users have one id in either order, so they can never have two connections. */
export function getPairId(userId: string, otherId: string): string {
  return hashText([userId, otherId].sort().join('/'));
}

export function buildConnection(codeOwner: Person, scanner: Person, createdAt: number): Connection {
  return {
    pairId: getPairId(codeOwner.userId, scanner.userId),
    memberIds: [codeOwner.userId, scanner.userId],
    displayNames: {
      [codeOwner.userId]: codeOwner.displayName,
      [scanner.userId]: scanner.displayName,
    },
    createdAt,
    lastMessage: null,
    lastSentAt: {},
    readUntil: {},
  };
}

export function getConnectionReference(firestore: Firestore, pairId: string): DocumentReference {
  return firestore.collection('connections').doc(pairId);
}

export function getBlockReference(
  firestore: Firestore,
  ownerId: string,
  blockedUserId: string,
): DocumentReference {
  return firestore.collection('userBlocks').doc(hashText(`${ownerId}/${blockedUserId}`));
}

export function queryConnections(firestore: Firestore, userId: string): Query {
  return firestore.collection('connections').where('memberIds', 'array-contains', userId);
}

export function queryMessages(firestore: Firestore, pairId: string): Query {
  return firestore.collection('messages').where('pairId', '==', pairId);
}
