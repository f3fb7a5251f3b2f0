import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '@vieira/core';
import { hashText } from '../../functions/src/common/tokens';
import { expectAllowed, expectDenied, getDatabase, seedDocuments } from './rulesHarness';

const USER = { displayName: 'Anna', language: 'en', visibleOnTrail: false, createdAt: 1 };
const SERVER_FIELDS = [{ entitlements: ['unlimited'] }, { role: 'admin' }, { hiddenUserIds: [] }];
const getUserDocument = (callerId: string | null = 'anna') =>
  getDatabase(callerId).doc('users/anna');

it('allows a user to create their document', () => expectAllowed(getUserDocument().set(USER)));

it.each(['ben', null])('denies a create by %s', (callerId) =>
  expectDenied(getUserDocument(callerId).set(USER)),
);

it.each(SERVER_FIELDS)('denies %j on create', (fields) =>
  expectDenied(getUserDocument().set({ ...USER, ...fields })),
);

it('denies a deleted account whose token is still valid', async () => {
  await seedDocuments({ [`deletedAccounts/${hashText('anna')}`]: {} });
  await expectDenied(getUserDocument().set(USER));
});

it.each(['a', 'é', '🐚'])('allows a display name of "%s" at the limit', (character) => {
  const displayName = character.repeat(MAX_DISPLAY_NAME_LENGTH);
  return expectAllowed(getUserDocument().set({ ...USER, displayName }));
});

it.each([MIN_DISPLAY_NAME_LENGTH - 1, MAX_DISPLAY_NAME_LENGTH + 1])(
  'denies a display name of %i characters',
  (length) => expectDenied(getUserDocument().set({ ...USER, displayName: 'a'.repeat(length) })),
);

describe('with an existing document', () => {
  beforeEach(() => seedDocuments({ 'users/anna': { ...USER, hiddenUserIds: ['ben'] } }));

  it('allows a read by the owner', () => expectAllowed(getUserDocument().get()));

  it('denies a read by another user', () => expectDenied(getUserDocument('ben').get()));

  it('allows the owner to change a setting', () =>
    expectAllowed(getUserDocument().update({ language: 'it' })));

  it.each(SERVER_FIELDS)('denies %j on update', (fields) =>
    expectDenied(getUserDocument().update(fields)),
  );

  it('denies a delete', () => expectDenied(getUserDocument().delete()));
});
