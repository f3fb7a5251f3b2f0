import {
  getMediaFileId,
  MAX_LOCATION_NAME_LENGTH,
  MEDIA_LIMITS,
  MEDIA_VARIANTS,
  type MediaReference,
  type Photo,
  type Stamp,
} from '@vieira/core';
import { Bytes } from 'firebase/firestore';
import {
  createDocument,
  createTombstone,
  expectAllowed,
  expectDenied,
  getDatabase,
  seedDocuments,
} from './rulesHarness';

const COMMON_FIELDS = { ownerId: 'anna', walkId: 'walk', updatedAt: 1, date: '2027-05-11' };
const PHOTO: Photo = {
  ...COMMON_FIELDS,
  id: 'photo',
  url: null,
  lon: -7.6,
  lat: 42.8,
  width: MEDIA_LIMITS.image.maxSidePx,
  height: 1200,
  takenAt: 1,
};
const STAMP: Stamp = {
  ...COMMON_FIELDS,
  id: 'stamp',
  photoUrl: null,
  place: 'x'.repeat(MAX_LOCATION_NAME_LENGTH),
  createdAt: 1,
};
const IMAGE: MediaReference = { collection: 'photos', recordId: PHOTO.id, variant: 'image' };
const IMAGE_PATH = `mediaFiles/${getMediaFileId(IMAGE)}`;

beforeEach(() =>
  seedDocuments({
    'walks/walk': { ownerId: 'anna', deleted: false },
    'walks/foreign-walk': { ownerId: 'ben', deleted: false },
    'photos/photo': createDocument(PHOTO),
    'photos/deleted-photo': createTombstone('anna'),
    'photos/foreign-photo': createDocument({ ...PHOTO, ownerId: 'ben' }),
  }),
);

describe('photos', () => {
  const writePhoto = (changes: object) =>
    getDatabase('anna')
      .doc('photos/new')
      .set(createDocument({ ...PHOTO, ...changes }));

  it.each([{}, { lon: null, lat: null }, { url: 'https://example.com/media/a' }])(
    'allows %j',
    (changes) => expectAllowed(writePhoto(changes)),
  );

  it.each([
    { lon: null },
    { lat: 91 },
    { width: PHOTO.width + 1 },
    { url: 7 },
    { date: 'today' },
    { walkId: 'foreign-walk' },
  ])('denies %j', (changes) => expectDenied(writePhoto(changes)));
});

describe('stamps', () => {
  const writeStamp = (changes: object) =>
    getDatabase('anna')
      .doc('stamps/new')
      .set(createDocument({ ...STAMP, ...changes }));

  it('allows the longest place name', () => expectAllowed(writeStamp({})));

  it('denies a longer place name', () => expectDenied(writeStamp({ place: `${STAMP.place}x` })));

  it.each([{ place: '' }, { date: 'today' }, { walkId: 'foreign-walk' }])('denies %j', (changes) =>
    expectDenied(writeStamp(changes)),
  );
});

describe('mediaFiles', () => {
  function createFile(changes: object = {}, byteCount = 10) {
    const bytes = Bytes.fromUint8Array(new Uint8Array(byteCount));
    return { ...IMAGE, ownerId: 'anna', bytes, ...changes };
  }

  function writeFile(changes?: object, byteCount?: number) {
    const file = createFile(changes, byteCount);
    return getDatabase('anna')
      .doc(`mediaFiles/${getMediaFileId(file)}`)
      .set(file);
  }

  it.each(MEDIA_VARIANTS)('limits the size of variant %s as the app does', async (variant) => {
    const { maxBytes } = MEDIA_LIMITS[variant];
    await expectDenied(writeFile({ variant }, maxBytes + 1));
    await expectAllowed(writeFile({ variant }, maxBytes));
  });

  it('allows an upload to be repeated', async () => {
    await writeFile();
    await expectAllowed(writeFile());
  });

  it.each([
    { recordId: 'deleted-photo' },
    { recordId: 'missing-photo' },
    { recordId: 'foreign-photo' },
    { collection: 'walks', recordId: 'walk' },
    { variant: 'original' },
    { ownerId: 'ben' },
    { bytes: 'text' },
    { extraField: 1 },
  ])('denies %j', (changes) => expectDenied(writeFile(changes)));

  it('denies a document id that differs from the fields', () =>
    expectDenied(getDatabase('anna').doc('mediaFiles/other').set(createFile())));

  it.each(['get', 'delete'] as const)('allows %s only to the owner', async (method) => {
    await writeFile();
    await expectDenied(getDatabase(null).doc(IMAGE_PATH)[method]());
    await expectDenied(getDatabase('ben').doc(IMAGE_PATH)[method]());
    await expectAllowed(getDatabase('anna').doc(IMAGE_PATH)[method]());
  });

  it('allows deleting a file that was never uploaded', () =>
    expectAllowed(getDatabase('anna').doc(IMAGE_PATH).delete()));
});
