import { catalog } from '@vieira/catalog';
import { MAX_LOCATION_NAME_LENGTH, UNLIMITED_PRODUCT_ID } from '@vieira/core';
import { buildDemoWalk } from '../../dev/seed/buildDemoWalk';
import {
  createDocument,
  expectAllowed,
  expectDenied,
  getDatabase,
  seedDocuments,
} from './rulesHarness';

const { walk, stageLogs } = buildDemoWalk({ ownerId: 'anna', status: 'paused' });
const paidRoutes = catalog.listRoutes().filter(({ productId }) => productId !== null);

function seedUser(fields: object = {}): Promise<void> {
  const user = { displayName: 'Anna', language: 'en', visibleOnTrail: false, createdAt: 1 };
  return seedDocuments({ 'users/anna': { ...user, ...fields } });
}

function writeWalk(changes: object, walkId = 'first'): Promise<void> {
  return getDatabase('anna')
    .doc(`walks/${walkId}`)
    .set(createDocument({ ...walk, ...changes }));
}

function activateWalk(walkId: string): Promise<void> {
  const database = getDatabase('anna');
  return database
    .batch()
    .update(database.doc('users/anna'), { activeWalkId: walkId })
    .set(database.doc(`walks/${walkId}`), createDocument({ ...walk, status: 'active' }))
    .commit();
}

function writeStageLog(changes: object, userId = 'anna'): Promise<void> {
  const stageLog = { ...stageLogs[0], id: 'log', ownerId: userId, walkId: 'first', ...changes };
  return getDatabase(userId).doc('stageLogs/log').set(createDocument(stageLog));
}

beforeEach(() => seedUser());

describe('one active walk', () => {
  it('denies an active walk that the user document does not name', async () => {
    await expectDenied(writeWalk({ status: 'active' }));
  });

  it('denies a second active walk', async () => {
    await activateWalk('first');
    await expectDenied(activateWalk('second'));
  });

  it('allows a second walk once the first is paused', async () => {
    await activateWalk('first');
    await writeWalk({ status: 'paused' });
    await expectAllowed(activateWalk('second'));
  });
});

describe('walks', () => {
  it('keeps a finished walk finished', async () => {
    await writeWalk({ status: 'finished' });
    await expectDenied(writeWalk({ status: 'paused' }));
    await expectDenied(activateWalk('first'));
  });

  it.each([0, 652, 652.5])('allows progress at km %d', async (kmAlong) => {
    await expectAllowed(writeWalk({ progress: { kmAlong, recordedAt: 1, isOffRoute: true } }));
  });

  it.each([
    { progress: { kmAlong: 652.25, recordedAt: 1 } },
    { progress: { kmAlong: 652, recordedAt: 1, lat: 42.7 } },
    { progress: { kmAlong: 652, recordedAt: 1, isOffRoute: 'yes' } },
    { openStage: { id: 'stage', date: '2027-05-11', km: -1 } },
    { status: 'resting' },
    { startName: '' },
  ])('denies %j', async (changes) => {
    await expectDenied(writeWalk(changes));
  });
});

describe.each(paidRoutes)('the paid route $id', ({ id: routeId, productId }) => {
  it('denies a walk without the entitlement', async () => {
    await expectDenied(writeWalk({ routeId }));
  });

  it('denies moving a free walk onto it', async () => {
    await writeWalk({});
    await expectDenied(writeWalk({ routeId }));
  });

  it.each([productId, UNLIMITED_PRODUCT_ID])('allows a walk with %s', async (entitlement) => {
    await seedUser({ entitlements: [entitlement] });
    await expectAllowed(writeWalk({ routeId }));
  });
});

describe('stage logs', () => {
  beforeEach(() => writeWalk({ status: 'finished' }));

  it('allows a log that arrives after its walk finished', async () => {
    await expectAllowed(writeStageLog({}));
  });

  it("denies a log on another user's walk", async () => {
    await expectDenied(writeStageLog({}, 'ben'));
  });

  it('limits the overnight stop as the app does', async () => {
    await expectAllowed(writeStageLog({ overnightPlace: 'é'.repeat(MAX_LOCATION_NAME_LENGTH) }));
    await expectDenied(writeStageLog({ overnightPlace: 'é'.repeat(MAX_LOCATION_NAME_LENGTH + 1) }));
  });

  it.each([{ km: -1 }, { ascentM: 1.5 }, { track: [1, 2] }, { healthSaved: 'yes' }])(
    'denies %j',
    async (changes) => {
      await expectDenied(writeStageLog(changes));
    },
  );
});
