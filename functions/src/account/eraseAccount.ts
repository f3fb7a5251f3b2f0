import { OWNED_COLLECTIONS } from '@vieira/core';
import * as logger from 'firebase-functions/logger';
import { deleteQueryResults } from '../common/deleteQueryResults';
import { getDeletedAccountReference } from '../common/documents';
import { eraseConnectionData } from '../connections/eraseConnectionData';
import type { FunctionServices } from '../FunctionServices';
import { eraseTrailData } from '../trail/eraseTrailData';
import { ignoreUserNotFound } from './ignoreUserNotFound';

/** Holds one document, named by the user's id, for each deletion that has not finished. */
const JOB_COLLECTION = 'accountDeletions';
const OWNER_ID_COLLECTIONS = [...OWNED_COLLECTIONS, 'mediaFiles', 'purchases', 'pushTokens'];

/** Atomically revokes every follow link, blocks the account's writes and records the job. */
async function beginDeletion({ clock, firestore }: FunctionServices, userId: string) {
  const invites = await firestore.collection('followInvites').where('ownerId', '==', userId).get();
  const batch = firestore.batch();
  for (const { ref } of invites.docs) batch.delete(ref);
  batch.set(getDeletedAccountReference(firestore, userId), { deletedAt: clock.getTime() });
  batch.set(firestore.collection(JOB_COLLECTION).doc(userId), { attemptedAt: clock.getTime() });
  await batch.commit();
}

/** Erases everything of the user. Each step is idempotent, so an interrupted run is repeated. */
export async function eraseAccount(services: FunctionServices, userId: string): Promise<void> {
  const { auth, firestore } = services;
  await beginDeletion(services, userId);
  await eraseTrailData(services, userId);
  await eraseConnectionData(services, userId);
  await Promise.all(
    OWNER_ID_COLLECTIONS.map((collection) =>
      deleteQueryResults(firestore.collection(collection).where('ownerId', '==', userId)),
    ),
  );
  await firestore.collection('users').doc(userId).delete();
  await auth.deleteUser(userId).catch(ignoreUserNotFound);
  await firestore.collection(JOB_COLLECTION).doc(userId).delete();
}

export async function resumeAccountDeletions(services: FunctionServices): Promise<void> {
  for (const job of (await services.firestore.collection(JOB_COLLECTION).get()).docs) {
    try {
      await eraseAccount(services, job.id);
    } catch (error) {
      logger.error(`Cannot finish ${job.ref.path}`, error);
    }
  }
}
