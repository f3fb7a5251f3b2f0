import type { Firestore } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../common/deleteQueryResults';
import type { FunctionServices } from '../FunctionServices';
import {
  getConnectionReference,
  getPairId,
  queryConnections,
  queryMessages,
} from './connectionDocuments';

/** The connection is deleted first, because the rules accept no message without it. */
async function deleteConnection(firestore: Firestore, pairId: string): Promise<void> {
  await getConnectionReference(firestore, pairId).delete();
  await deleteQueryResults(queryMessages(firestore, pairId));
}

export async function disconnectUser(
  { firestore }: Pick<FunctionServices, 'firestore'>,
  userId: string,
  request: { userId: string },
): Promise<null> {
  await deleteConnection(firestore, getPairId(userId, request.userId));
  return null;
}

export async function deleteAllConnections(firestore: Firestore, userId: string): Promise<void> {
  for (const { id: pairId } of (await queryConnections(firestore, userId).get()).docs) {
    // An interrupted run can find the remaining messages only while their connection exists.
    await deleteQueryResults(queryMessages(firestore, pairId));
    await deleteConnection(firestore, pairId);
  }
}
