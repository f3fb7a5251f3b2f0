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

  it('allows a list by the owner', () => expectAllowed(listRecords('anna')));

  it.each(['ben', null])('denies a list by %s', (callerId) => expectDenied(listRecords(callerId)));

  it('denies a read by another user', () => expectDenied(getDatabase('ben').doc(path).get()));

  it('denies a list without an owner filter', () =>
    expectDenied(getDatabase('ben').collection(collection).get()));

  it('allows a tombstone by the owner', () =>
    expectAllowed(getDatabase('anna').doc(path).set(createTombstone('anna'))));

  it('denies a tombstone by another user', () =>
    expectDenied(getDatabase('ben').doc(path).set(createTombstone('ben'))));
});

describe('record writes', () => {
  const { walk } = buildDemoWalk({ ownerId: 'anna', status: 'planned' });
  const path = `walks/${walk.id}`;
  const writeWalk = (changes: object = {}, callerId = 'anna') =>
    getDatabase(callerId)
      .doc(path)
      .set({ ...createDocument(walk), ...changes });

  it('allows a repeated write', async () => {
    await writeWalk();
    await expectAllowed(writeWalk());
  });

  it('denies naming another owner', () => expectDenied(writeWalk({}, 'ben')));

  it("denies taking over another user's record", async () => {
    await writeWalk();
    await expectDenied(writeWalk({ ownerId: 'ben' }, 'ben'));
  });

  it('denies overwriting a newer version', async () => {
    await writeWalk({ updatedAt: walk.updatedAt + 1 });
    await expectDenied(writeWalk());
  });

  it('denies an unknown field', () => expectDenied(writeWalk({ extra: true })));

  it('denies choosing the sync time', () => expectDenied(writeWalk({ syncedAt: new Date(0) })));

  it('denies reviving a tombstone', async () => {
    await seedDocuments({ [path]: createTombstone('anna') });
    await expectDenied(writeWalk());
  });

  it('denies removing a tombstone', async () => {
    await seedDocuments({ [path]: createTombstone('anna') });
    await expectDenied(getDatabase('anna').doc(path).delete());
  });

  it('denies content in a tombstone', () => expectDenied(writeWalk({ deleted: true })));

  it('denies a deleted account', async () => {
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

  it('denies a read', () => expectDenied(getDocument().get()));

  it('denies a write', () => expectDenied(getDocument().set({ ownerId: 'anna' })));
});
