import type { OwnedCollection, OwnedRecord, User } from '@vieira/core';
import { createRecordDocument } from '../../functions/src/common/documents';
import type { FunctionServices } from '../../functions/src/FunctionServices';
import { TEST_PASSWORD } from '../testLogins';
import type { DemoWalk } from './buildDemoWalk';

export type AdminClients = Pick<FunctionServices, 'auth' | 'firestore'>;

export interface TestAccount {
  userId: string;
  email: string;
  password: string;
  displayName: string;
}

/** Creates an Auth account and its user document. The default address is unique. */
export async function seedAccount(
  { auth, firestore }: AdminClients,
  {
    email = `${crypto.randomUUID()}@example.com`,
    ...fields
  }: Partial<User> & { email?: string } = {},
): Promise<TestAccount> {
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
  const user = {
    displayName: 'Anna',
    language: 'en',
    visibleOnTrail: false,
    createdAt: Date.now(),
    ...fields,
  };
  await firestore.collection('users').doc(uid).set(user);
  return { userId: uid, email, password: TEST_PASSWORD, displayName: user.displayName };
}

export async function seedRecords(
  { firestore }: AdminClients,
  collection: OwnedCollection,
  records: readonly OwnedRecord[],
): Promise<void> {
  const batch = firestore.batch();
  for (const record of records) {
    batch.set(firestore.collection(collection).doc(record.id), createRecordDocument(record));
  }
  await batch.commit();
}

export async function seedWalk(
  clients: AdminClients,
  { walk, stageLogs }: DemoWalk,
): Promise<void> {
  if (walk.status === 'active' || walk.status === 'paused') {
    await clients.firestore.collection('users').doc(walk.ownerId).update({ activeWalkId: walk.id });
  }
  await seedRecords(clients, 'walks', [walk]);
  await seedRecords(clients, 'stageLogs', stageLogs);
}
