import { DAY_MS } from '@vieira/core';
import { pick } from 'es-toolkit';
import { TEST_LOGINS } from '../testLogins';
import { buildDemoWalk, type DemoWalk } from './buildDemoWalk';
import { seedFollowers } from './seedFollowers';
import { seedJournal } from './seedJournal';
import { seedPhotos, seedStamps } from './seedPhotos';
import { seedPlaces } from './seedPlaces';
import { seedAccount, seedWalk, type AdminClients } from './seedRecords';
import { seedTrail } from './seedTrail';

/** Returns a follow link to the walk. */
async function seedWalkWithJournal(
  clients: AdminClients,
  demoWalk: DemoWalk,
  photosPerDay: number,
): Promise<string> {
  await seedWalk(clients, demoWalk);
  await Promise.all([
    seedPhotos(clients, demoWalk, { photosPerDay }),
    seedStamps(clients, demoWalk),
    seedJournal(clients, demoWalk),
    seedPlaces(clients, demoWalk),
  ]);
  return seedFollowers(clients, demoWalk.walk);
}

/** Creates the test logins and their data. Returns a follow link to the walk in progress. */
export async function seedDemo(clients: AdminClients): Promise<string> {
  const { walker, newcomer } = TEST_LOGINS;
  await seedAccount(clients, pick(newcomer, ['email', 'displayName']));
  const account = await seedAccount(clients, {
    ...pick(walker, ['email', 'displayName']),
    visibleOnTrail: true,
  });

  const finishedWalk = buildDemoWalk({
    ownerId: account.userId,
    routeId: 'ingles',
    status: 'finished',
    walkedStageCount: Infinity,
    lastDayAt: Date.now() - 230 * DAY_MS,
  });
  // Different photo counts give the two walks different covers.
  await seedWalkWithJournal(clients, finishedWalk, 3);

  const currentWalk = buildDemoWalk({ ownerId: account.userId });
  const { routeId, progress, startKm } = currentWalk.walk;
  await seedTrail(clients, account, { routeId, kmAlong: progress?.kmAlong ?? startKm });
  return seedWalkWithJournal(clients, currentWalk, 4);
}
