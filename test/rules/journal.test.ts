import {
  importGpx,
  MAX_CUSTOM_STAGE_COUNT,
  MAX_ENTRY_LENGTH,
  MAX_ENTRY_PHOTO_COUNT,
  MAX_LOCATION_NAME_LENGTH,
} from '@vieira/core';
import { range } from 'es-toolkit';
import { createGpxFile, createSavedRoute, generateRecording } from '../utils/customRouteFixtures';
import { createEntry, createWalk } from '../utils/journalFixtures';
import {
  createDocument,
  expectAllowed,
  expectDenied,
  getDatabase,
  seedDocuments,
} from './rulesHarness';

const walk = createWalk();
const route = createSavedRoute(importGpx(createGpxFile([generateRecording(50)])));
const RECORDS = { journalEntries: createEntry(1), routes: { ...route, ownerId: 'anna' } };
type Collection = keyof typeof RECORDS;

const getDocument = (collection: Collection, userId = 'anna') =>
  getDatabase(userId).doc(`${collection}/record-1`);
const createPhotoIds = (count: number) => range(count).map((index) => `photo-${index}`);
const createStages = (count: number) => range(count).map(() => route.stages[0]);

function writeRecord(collection: Collection, changes: object = {}, userId?: string) {
  return getDocument(collection, userId).set(
    createDocument({ ...RECORDS[collection], ...changes }),
  );
}

beforeEach(() =>
  seedDocuments({
    [`walks/${walk.id}`]: createDocument(walk),
    'walks/other-walk': createDocument({ ...walk, ownerId: 'ben' }),
  }),
);

it.each(['journalEntries', 'routes'] as const)(
  "denies a write to another user's %s",
  async (collection) => {
    await writeRecord(collection);
    await expectDenied(writeRecord(collection, {}, 'ben'));
  },
);

describe('an entry', () => {
  it.each([
    ['the longest text, counted in code points', { text: '🥾'.repeat(MAX_ENTRY_LENGTH) }],
    ['the most photos and no text', { text: '', photoIds: createPhotoIds(MAX_ENTRY_PHOTO_COUNT) }],
  ])('allows %s', (_description, changes) => expectAllowed(writeRecord('journalEntries', changes)));

  it.each([
    ['text over the limit', { text: 'a'.repeat(MAX_ENTRY_LENGTH + 1) }],
    ['too many photos', { photoIds: createPhotoIds(MAX_ENTRY_PHOTO_COUNT + 1) }],
    ['a malformed photo id', { photoIds: ['not an id'] }],
    ['a malformed date', { date: '10 May' }],
    ['an unknown field', { mood: 'tired' }],
    ["another user's walk", { walkId: 'other-walk' }],
  ])('denies %s', (_description, changes) => expectDenied(writeRecord('journalEntries', changes)));
});

describe('a custom route', () => {
  it.each([
    ['the longest name', { name: 'a'.repeat(MAX_LOCATION_NAME_LENGTH) }],
    ['the most stages', { stages: createStages(MAX_CUSTOM_STAGE_COUNT) }],
  ])('allows %s', (_description, changes) => expectAllowed(writeRecord('routes', changes)));

  it.each([
    ['a name over the limit', { name: 'a'.repeat(MAX_LOCATION_NAME_LENGTH + 1) }],
    ['no stage', { stages: [] }],
    ['too many stages', { stages: createStages(MAX_CUSTOM_STAGE_COUNT + 1) }],
    ['a stage without a line', { stages: [{ endName: 'Samos' }] }],
    ['an unknown field', { productId: 'unlimited' }],
  ])('denies %s', (_description, changes) => expectDenied(writeRecord('routes', changes)));
});
