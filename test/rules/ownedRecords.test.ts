import { OWNED_COLLECTIONS } from '@vieira/core';
import { buildDemoWalk } from '../../dev/seed/buildDemoWalk';
import { hashText } from '../../functions/src/common/tokens';
import {
  createDocument,
  createTombstone,
  expectAllowed,
  expectDenied,
  getDatabase,
  seedDocuments,
} from './rulesHarness';

describe.each(OWNED_COLLECTIONS)('%s', (collection) => {
  const path = `${collection}/record`;
  const listRecords = (callerId: string | null) =>
    getDatabase(callerId).collection(collection).where('ownerId', '==', 'anna').get();

  beforeEach(() => seedDocuments({ [path]: { ownerId: 'anna', deleted: false } }));

  it('lets the owner list their records', () => expectAllowed(listRecords('anna')));

  it.each(['ben', null])('refuses a list by %s', (callerId) => expectDenied(listRecords(callerId)));

  it('refuses a read by another user', () => expectDenied(getDatabase('ben').doc(path).get()));

  it('refuses a list without an owner filter', () =>
    expectDenied(getDatabase('ben').collection(collection).get()));

  it('lets the owner write a tombstone', () =>
    expectAllowed(getDatabase('anna').doc(path).set(createTombstone('anna'))));

  it('refuses a tombstone by another user', () =>
    expectDenied(getDatabase('ben').doc(path).set(createTombstone('ben'))));
});

describe('a record write', () => {
  const { walk } = buildDemoWalk({ ownerId: 'anna', status: 'planned' });
  const path = `walks/${walk.id}`;
  const writeWalk = (changes: object = {}, callerId = 'anna') =>
    getDatabase(callerId)
      .doc(path)
      .set({ ...createDocument(walk), ...changes });

  it('can be repeated', async () => {
    await writeWalk();
    await expectAllowed(writeWalk());
  });

  it('cannot name another owner', () => expectDenied(writeWalk({}, 'ben')));

  it("cannot take over another user's record", async () => {
    await writeWalk();
    await expectDenied(writeWalk({ ownerId: 'ben' }, 'ben'));
  });

  it('cannot overwrite a newer version', async () => {
    await writeWalk({ updatedAt: walk.updatedAt + 1 });
    await expectDenied(writeWalk());
  });

  it('cannot add an unknown field', () => expectDenied(writeWalk({ extra: true })));

  it('cannot choose its sync time', () => expectDenied(writeWalk({ syncedAt: new Date(0) })));

  it('cannot revive a tombstone', async () => {
    await seedDocuments({ [path]: createTombstone('anna') });
    await expectDenied(writeWalk());
  });

  it('cannot remove a tombstone', async () => {
    await seedDocuments({ [path]: createTombstone('anna') });
    await expectDenied(getDatabase('anna').doc(path).delete());
  });

  it('cannot keep content in a tombstone', () => expectDenied(writeWalk({ deleted: true })));

  it('is refused for a deleted account', async () => {
    await seedDocuments({ [`deletedAccounts/${hashText('anna')}`]: {} });
    await expectDenied(writeWalk());
  });
});

describe.each([
  'abuseReports',
  'connectTokens',
  'deletedAccounts',
  'forecasts',
  'purchases',
  'rateLimits',
  'signInCodes',
])('the server collection %s', (collection) => {
  const getDocument = () => getDatabase('anna').collection(collection).doc('anna');

  it('refuses a read', () => expectDenied(getDocument().get()));

  it('refuses a write', () => expectDenied(getDocument().set({ ownerId: 'anna' })));
});
