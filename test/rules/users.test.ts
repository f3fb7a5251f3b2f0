import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '@vieira/core';
import { hashText } from '../../functions/src/common/tokens';
import { expectAllowed, expectDenied, getDatabase, seedDocuments } from './rulesHarness';

const USER = { displayName: 'Anna', language: 'en', visibleOnTrail: false, createdAt: 1 };
const SERVER_FIELDS = [{ entitlements: ['unlimited'] }, { role: 'admin' }, { hiddenUserIds: [] }];
const getUserDocument = (callerId: string | null = 'anna') =>
  getDatabase(callerId).doc('users/anna');

it('lets a user create their document', () => expectAllowed(getUserDocument().set(USER)));

it.each(['ben', null])('refuses a create by %s', (callerId) =>
  expectDenied(getUserDocument(callerId).set(USER)),
);

it.each(SERVER_FIELDS)('refuses %j on create', (fields) =>
  expectDenied(getUserDocument().set({ ...USER, ...fields })),
);

it('refuses a deleted account whose token is still valid', async () => {
  await seedDocuments({ [`deletedAccounts/${hashText('anna')}`]: {} });
  await expectDenied(getUserDocument().set(USER));
});

it.each(['a', 'é', '🐚'])('accepts a display name of "%s" at the limit', (character) => {
  const displayName = character.repeat(MAX_DISPLAY_NAME_LENGTH);
  return expectAllowed(getUserDocument().set({ ...USER, displayName }));
});

it.each([MIN_DISPLAY_NAME_LENGTH - 1, MAX_DISPLAY_NAME_LENGTH + 1])(
  'refuses a display name of %i characters',
  (length) => expectDenied(getUserDocument().set({ ...USER, displayName: 'a'.repeat(length) })),
);

describe('with an existing document', () => {
  beforeEach(() => seedDocuments({ 'users/anna': { ...USER, hiddenUserIds: ['ben'] } }));

  it('lets the owner read it', () => expectAllowed(getUserDocument().get()));

  it('hides it from another user', () => expectDenied(getUserDocument('ben').get()));

  it('lets the owner change a setting', () =>
    expectAllowed(getUserDocument().update({ language: 'it' })));

  it.each(SERVER_FIELDS)('refuses %j on update', (fields) =>
    expectDenied(getUserDocument().update(fields)),
  );

  it('refuses a delete', () => expectDenied(getUserDocument().delete()));
});
