import {
  CONNECT_TOKEN_LIFETIME_MS,
  createRefusal,
  HOUR_MS,
  idSchema,
  timestampSchema,
  type Connection,
} from '@vieira/core';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { consumeRateLimit } from '../common/consumeRateLimit';
import { fetchUserInTransaction } from '../common/documents';
import { createToken, hashText } from '../common/tokens';
import type { FunctionServices } from '../FunctionServices';
import { buildConnection, getConnectionReference } from './connectionDocuments';

const MAX_TOKENS_PER_HOUR = 120;

const tokenDocumentSchema = z.object({
  ownerId: idSchema,
  expiresAt: timestampSchema,
  isUsed: z.boolean(),
});

export function getTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection('connectTokens').doc(hashText(token));
}

export function buildTokenDocument(ownerId: string, createdAt: number) {
  const expiresAt = createdAt + CONNECT_TOKEN_LIFETIME_MS;
  return { ownerId, expiresAt, isUsed: false, deleteAt: Timestamp.fromMillis(expiresAt) };
}

export async function createConnectToken(services: FunctionServices, userId: string) {
  const { clock, firestore } = services;
  const token = createToken();
  const createdAt = clock.getTime();
  await firestore.runTransaction(async (transaction) => {
    await consumeRateLimit(services, transaction, {
      key: `connectToken/${userId}`,
      maxCount: MAX_TOKENS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    transaction.create(getTokenReference(firestore, token), buildTokenDocument(userId, createdAt));
  });
  return { token, createdAt };
}

export function redeemConnectToken(
  { clock, firestore }: FunctionServices,
  userId: string,
  { token }: { token: string },
): Promise<Connection> {
  return firestore.runTransaction(async (transaction) => {
    const tokenSnapshot = await transaction.get(getTokenReference(firestore, token));
    // The TTL policy deletes expired tokens.
    if (!tokenSnapshot.exists) throw createRefusal('tokenExpired', 'token is unknown');
    const { ownerId, expiresAt, isUsed } = tokenDocumentSchema.parse(tokenSnapshot.data());
    if (ownerId === userId) throw createRefusal('selfScan', 'token belongs to the caller');

    const [owner, scanner] = await Promise.all([
      fetchUserInTransaction(firestore, transaction, ownerId),
      fetchUserInTransaction(firestore, transaction, userId),
    ]);
    if (!owner || !scanner || scanner.hiddenUserIds.includes(ownerId)) {
      throw createRefusal('userUnavailable', 'The owner of token is unavailable');
    }

    const connection = buildConnection(
      { userId: ownerId, displayName: owner.displayName },
      { userId, displayName: scanner.displayName },
      clock.getTime(),
    );
    const snapshot = await transaction.get(getConnectionReference(firestore, connection.pairId));
    if (snapshot.exists) throw createRefusal('alreadyConnected', 'The connection exists');
    if (isUsed) throw createRefusal('tokenUsed', 'token was already redeemed');
    if (connection.createdAt >= expiresAt) {
      throw createRefusal('tokenExpired', `token expired at ${expiresAt}`);
    }

    transaction.update(tokenSnapshot.ref, { isUsed: true });
    transaction.create(snapshot.ref, connection);
    return connection;
  });
}
