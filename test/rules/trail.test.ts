import { DAY_MS, MAX_MESSAGE_LENGTH } from '@vieira/core';
import { serverTimestamp } from 'firebase/firestore';
import { expectAllowed, expectDenied, getDatabase, seedDocuments } from './rulesHarness';

const presence = {
  userId: 'anna',
  displayName: 'Anna',
  routeId: 'frances',
  kmAlong: 100.5,
  village: 'Lorca',
  updatedAt: Date.now(),
};
const message = {
  id: 'new',
  pairId: 'pair',
  senderId: 'anna',
  text: 'Hola',
  sentAt: serverTimestamp(),
};
const anna = { displayName: 'Anna', visibleOnTrail: true, activeWalkId: 'walk' };

beforeEach(() =>
  seedDocuments({
    'users/anna': anna,
    'users/carl': { displayName: 'Carl', visibleOnTrail: true },
    'walks/walk': { ownerId: 'anna', routeId: 'frances', status: 'active' },
    'bulletinPosts/post': { authorId: 'anna', routeId: 'frances', text: 'Mud' },
    'connections/pair': { memberIds: ['anna', 'bruno'] },
    'messages/stored': { ...message, id: 'stored' },
    'userBlocks/block': { ownerId: 'anna', blockedUserId: 'carl' },
  }),
);

const getDocument = (userId: string | null, path: string) => getDatabase(userId).doc(path);

describe('presence', () => {
  it.each([100, 100.5])('allows km %d from its owner', (kmAlong) =>
    expectAllowed(getDocument('anna', 'presence/anna').set({ ...presence, kmAlong })),
  );

  it.each([
    ['an unrounded km', { kmAlong: 100.37 }],
    ['coordinates', { lon: -7.4, lat: 42.7 }],
    ["another user's name", { displayName: 'Bruno' }],
    ["another user's id", { userId: 'bruno' }],
    ['a route that the owner is not walking', { routeId: 'norte' }],
    ['a time in the future', { updatedAt: Date.now() + DAY_MS }],
  ])('denies %s', (_name, fields) =>
    expectDenied(getDocument('anna', 'presence/anna').set({ ...presence, ...fields })),
  );

  it('denies a hidden user', async () => {
    await seedDocuments({ 'users/anna': { ...anna, visibleOnTrail: false } });
    await expectDenied(getDocument('anna', 'presence/anna').set(presence));
  });

  it("denies a write to another user's document", () =>
    expectDenied(getDocument('anna', 'presence/carl').set({ ...presence, userId: 'carl' })));

  it('allows deletion by the owner when it is missing', () =>
    expectAllowed(getDocument('anna', 'presence/anna').delete()));

  it('denies deletion by another user', () =>
    expectDenied(getDocument('carl', 'presence/anna').delete()));
});

describe.each(['presence', 'bulletinPosts'])('listing %s', (collection) => {
  const queryRoute = (userId: string | null, routeId = 'frances') =>
    getDatabase(userId).collection(collection).where('routeId', '==', routeId);

  it('allows a walker on the route', () => expectAllowed(queryRoute('anna').limit(50).get()));
  it('denies a query without a limit', () => expectDenied(queryRoute('anna').get()));
  it('denies a limit above 50', () => expectDenied(queryRoute('anna').limit(51).get()));
  it('denies another route', () => expectDenied(queryRoute('anna', 'norte').limit(1).get()));
  it('denies a user without a walk', () => expectDenied(queryRoute('carl').limit(1).get()));
  it('denies a guest', () => expectDenied(queryRoute(null).limit(1).get()));

  it('denies a user whose walk is finished', async () => {
    await seedDocuments({
      'walks/walk': { ownerId: 'anna', routeId: 'frances', status: 'finished' },
    });
    await expectDenied(queryRoute('anna').limit(1).get());
  });
});

describe('bulletinPosts', () => {
  it('denies a direct write', () =>
    expectDenied(
      getDocument('anna', 'bulletinPosts/new').set({
        authorId: 'anna',
        routeId: 'frances',
        text: 'Mud',
      }),
    ));
  it('denies an edit', () =>
    expectDenied(getDocument('anna', 'bulletinPosts/post').update({ text: 'Dry' })));
  it('denies a direct deletion', () =>
    expectDenied(getDocument('anna', 'bulletinPosts/post').delete()));
});

describe('messages', () => {
  const listMessages = (userId: string) =>
    getDatabase(userId).collection('messages').where('pairId', '==', 'pair').limit(30).get();

  it('allows the longest message from a member', () =>
    expectAllowed(
      getDocument('anna', 'messages/new').set({
        ...message,
        text: '🥾'.repeat(MAX_MESSAGE_LENGTH),
      }),
    ));

  it.each([
    ['a forged sender', { senderId: 'bruno' }],
    ['a missing connection', { pairId: 'ended' }],
    ['empty text', { text: '' }],
    ['text over the limit', { text: 'x'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a client time', { sentAt: new Date(0) }],
    ['an unknown field', { isPinned: true }],
  ])('denies %s', (_name, fields) =>
    expectDenied(getDocument('anna', 'messages/new').set({ ...message, ...fields })),
  );

  it('denies a sender who is not a member', () =>
    expectDenied(getDocument('carl', 'messages/new').set({ ...message, senderId: 'carl' })));
  it('denies an edit', () =>
    expectDenied(getDocument('anna', 'messages/stored').update({ text: 'Adiós' })));
  it('allows a list by a member', () => expectAllowed(listMessages('bruno')));
  it('denies a list by a non-member', () => expectDenied(listMessages('carl')));
});

describe.each(['connections/pair', 'messages/stored', 'userBlocks/block'])('%s', (path) => {
  it('allows a read by its user', () => expectAllowed(getDocument('anna', path).get()));
  it('denies a read by another user', () => expectDenied(getDocument('carl', path).get()));
  it('denies deletion by a client', () => expectDenied(getDocument('anna', path).delete()));
});

it.each(['connections', 'userBlocks', 'connectTokens', 'abuseReports'])(
  'denies a client write to %s',
  (collection) =>
    expectDenied(
      getDocument('anna', `${collection}/new`).set({
        ownerId: 'anna',
        memberIds: ['anna', 'carl'],
      }),
    ),
);
