import { serverTimestamp } from 'firebase/firestore';
import {
  createTombstone,
  expectAllowed,
  expectDenied,
  getDatabase,
  seedDocuments,
} from './rulesHarness';

const RECORD = { ownerId: 'anna', walkId: 'walk', updatedAt: 10, deleted: false };
const INVITE = { ...RECORD, label: 'Mum', status: 'active', tokenHash: 'hash' };
const ENCOURAGEMENT = { ...RECORD, text: 'Hi', readAt: null };

function updateRecord(path: string, changes: object, userId = 'anna'): Promise<void> {
  return getDatabase(userId)
    .doc(path)
    .update({ updatedAt: 20, syncedAt: serverTimestamp(), ...changes });
}

beforeEach(() =>
  seedDocuments({
    'followInvites/record': INVITE,
    'encouragements/record': ENCOURAGEMENT,
    'pushTokens/token': { ownerId: 'anna' },
  }),
);

describe.each([
  { collection: 'followInvites', document: INVITE, changes: { status: 'revoked' } },
  { collection: 'encouragements', document: ENCOURAGEMENT, changes: { readAt: 20 } },
])('$collection', ({ collection, document, changes }) => {
  const path = `${collection}/record`;

  it('allows a list only by the owner', async () => {
    const listRecords = (userId: string | null) =>
      getDatabase(userId).collection(collection).where('ownerId', '==', 'anna').get();
    await expectAllowed(listRecords('anna'));
    await expectDenied(listRecords('jonas'));
    await expectDenied(listRecords(null));
  });

  it('allows the owner’s update and its replay', async () => {
    await expectAllowed(updateRecord(path, changes));
    await expectAllowed(updateRecord(path, changes));
  });

  it('denies another user’s update', () => expectDenied(updateRecord(path, changes, 'jonas')));

  it('denies an update with an older version', () =>
    expectDenied(updateRecord(path, { ...changes, updatedAt: 5 })));

  it('denies moving a record to another walk', () =>
    expectDenied(updateRecord(path, { ...changes, walkId: 'other' })));

  it('denies creation by the owner', () =>
    expectDenied(
      getDatabase('anna')
        .doc(`${collection}/new`)
        .set({ ...document, syncedAt: serverTimestamp() }),
    ));

  it('allows the owner’s tombstone', () =>
    expectAllowed(getDatabase('anna').doc(path).set(createTombstone('anna'))));

  it('denies an update of a tombstone', async () => {
    await seedDocuments({ [path]: createTombstone('anna') });
    await expectDenied(updateRecord(path, changes));
  });
});

it('denies reactivating a revoked invite', async () => {
  await updateRecord('followInvites/record', { status: 'revoked' });
  await expectDenied(updateRecord('followInvites/record', { status: 'active' }));
});

it('denies choosing a token hash', () =>
  expectDenied(updateRecord('followInvites/record', { tokenHash: 'chosen' })));

it('denies editing a message', () =>
  expectDenied(updateRecord('encouragements/record', { text: 'Edited' })));

it('denies a readAt that is not a time', () =>
  expectDenied(updateRecord('encouragements/record', { readAt: 'now' })));

it('denies clients all access to push tokens', async () => {
  const reference = getDatabase('anna').doc('pushTokens/token');
  await expectDenied(reference.get());
  await expectDenied(reference.set({ ownerId: 'anna' }));
});
