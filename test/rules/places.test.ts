import {
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_NOTE_LENGTH,
  PLACE_TYPES,
  type Place,
} from '@vieira/core';
import {
  createDocument,
  createTombstone,
  expectAllowed,
  expectDenied,
  getDatabase,
  seedDocuments,
} from './rulesHarness';

const place: Place = {
  id: 'fountain',
  ownerId: 'anna',
  walkId: null,
  name: 'Fountain',
  type: 'water',
  note: '',
  lon: -7.41,
  lat: 42.78,
  date: '2027-05-11',
  createdAt: 1,
  updatedAt: 1,
};

function writePlace(changes: object = {}, callerId: string | null = 'anna') {
  return getDatabase(callerId)
    .doc('places/fountain')
    .set(createDocument({ ...place, ...changes }));
}

it.each(PLACE_TYPES)('allows a private place of type %s', (type) =>
  expectAllowed(writePlace({ type })),
);

it('allows a name and a note at their limits', () =>
  expectAllowed(
    writePlace({
      name: '🐚'.repeat(MAX_PLACE_NAME_LENGTH),
      note: 'x'.repeat(MAX_PLACE_NOTE_LENGTH),
    }),
  ));

it.each([
  ['an empty name', { name: '' }],
  ['a name over the limit', { name: 'x'.repeat(MAX_PLACE_NAME_LENGTH + 1) }],
  ['a note over the limit', { note: 'x'.repeat(MAX_PLACE_NOTE_LENGTH + 1) }],
  ['an unknown type', { type: 'hotel' }],
  ['a latitude out of range', { lat: 91 }],
  ['an unknown field', { isPublic: true }],
])('denies %s', (_description, changes) => expectDenied(writePlace(changes)));

it.each(['ben', null])('denies a write by %s', (callerId) =>
  expectDenied(writePlace({}, callerId)),
);

it("allows a place on the owner's walk", async () => {
  await seedDocuments({ 'walks/walk': { ownerId: 'anna', deleted: false } });
  await expectAllowed(writePlace({ walkId: 'walk' }));
});

it("denies a place on another user's walk", async () => {
  await seedDocuments({ 'walks/walk': { ownerId: 'ben', deleted: false } });
  await expectDenied(writePlace({ walkId: 'walk' }));
});

it('denies reviving a deleted place', async () => {
  await seedDocuments({ 'places/fountain': createTombstone('anna') });
  await expectDenied(writePlace({ updatedAt: 2 }));
});
