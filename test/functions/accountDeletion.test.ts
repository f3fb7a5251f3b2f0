import { MINUTE_MS, OWNED_COLLECTIONS, SECOND_MS } from '@vieira/core';
import { readFileSync } from 'node:fs';
import { seedAccount, type TestAccount } from '../../dev/seed/seedRecords';
import { createAccountFunctions } from '../../functions/src/account/createAccountFunctions';
import { resumeAccountDeletions } from '../../functions/src/account/eraseAccount';
import { verifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { callFunction, createIsolatedServices } from '../utils/functionsHarness';
import { seedEveryTrailCollection } from '../utils/trailFixtures';

let services: ReturnType<typeof createIsolatedServices>;

beforeEach(() => {
  services = createIsolatedServices();
});

async function seedEveryCollection(): Promise<TestAccount> {
  const account = await seedAccount(services);
  const ownerId = account.userId;
  const batch = services.firestore.batch();
  for (const collection of [...OWNED_COLLECTIONS, 'mediaFiles', 'pushTokens']) {
    for (const deleted of [false, true]) {
      batch.set(services.firestore.collection(collection).doc(), { ownerId, deleted });
    }
  }
  await batch.commit();
  await seedEveryTrailCollection(services, account);
  const token = `purchased-${crypto.randomUUID()}`;
  await verifyPurchase(services, ownerId, { store: 'appStore', productId: 'unlimited', token });
  return account;
}

/** Scans the whole database. Returns the path and JSON of each document that contains `text`. */
async function findDocuments(text: string): Promise<string[]> {
  const collections = await services.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs.map((doc) => `${doc.ref.path} ${JSON.stringify(doc.data())}`))
    .filter((document) => document.includes(text));
}

function deleteAccount(userId: string | null, signInAgeMs = 0) {
  const claims = { auth_time: (Date.now() - signInAgeMs) / SECOND_MS };
  return callFunction(createAccountFunctions(services).deleteAccount, userId, {}, claims);
}

it('seeds every collection that the security rules name', async () => {
  const { userId } = await seedEveryCollection();
  const ruleCollections = readFileSync('firestore.rules', 'utf8').match(
    /(?<=match \/)\w+(?=\/\{\w+\} )/g,
  );
  const seededCollections = (await findDocuments(userId)).map((path) => path.split('/')[0]);
  expect(ruleCollections?.filter((name) => !seededCollections.includes(name))).toEqual([]);
});

it("leaves the user's id nowhere in the database", async () => {
  const { userId } = await seedEveryCollection();
  await deleteAccount(userId);
  expect(await findDocuments(userId)).toEqual([]);
});

it("leaves another user's documents intact", async () => {
  const { userId } = await seedEveryCollection();
  const otherAccount = await seedEveryCollection();
  const expectedDocuments = await findDocuments(otherAccount.userId);
  await deleteAccount(userId);
  expect(await findDocuments(otherAccount.userId)).toEqual(expectedDocuments);
});

it('refuses a sign-in older than five minutes', async () => {
  const { userId } = await seedAccount(services);
  await expect(deleteAccount(userId, 6 * MINUTE_MS)).rejects.toMatchObject({
    details: { reason: 'recentSignInRequired' },
  });
});

it('refuses a guest', () => expect(deleteAccount(null)).rejects.toThrow('requires a sign-in'));

it('deletes an account whose job document the operator created', async () => {
  const { userId } = await seedAccount(services);
  await services.firestore.collection('accountDeletions').doc(userId).set({});
  await resumeAccountDeletions(services);
  await expect(services.auth.getUser(userId)).rejects.toThrow('no user record');
});

describe('when interrupted after its first write', () => {
  let userId: string;

  beforeEach(async () => {
    ({ userId } = await seedEveryCollection());
    const firstBatch = services.firestore.batch();
    const createBatch = jest.spyOn(services.firestore, 'batch');
    createBatch.mockReturnValueOnce(firstBatch).mockImplementation(() => {
      throw new Error('Interrupted');
    });
    await expect(deleteAccount(userId)).rejects.toThrow('Interrupted');
    createBatch.mockRestore();
  });

  it('has already revoked the follow links', async () => {
    expect(await findDocuments('followInvites/')).toEqual([]);
  });

  it('reports the account as deleted', async () => {
    const { getDeletionStatus } = createAccountFunctions(services);
    expect(await callFunction(getDeletionStatus, null, { userId })).toEqual({ isDeleted: true });
  });

  it('finishes without another call from the phone', async () => {
    await resumeAccountDeletions(services);
    expect(await findDocuments(userId)).toEqual([]);
  });
});
