import type { Page } from '@playwright/test';
import { buildDemoWalk, type DemoWalk } from '../../../dev/seed/buildDemoWalk';
import { seedFollowers } from '../../../dev/seed/seedFollowers';
import { seedJournal } from '../../../dev/seed/seedJournal';
import { seedPhotos, seedStamps } from '../../../dev/seed/seedPhotos';
import { seedRecords, seedWalk, type AdminClients } from '../../../dev/seed/seedRecords';
import { createPlace } from '../../utils/journalFixtures';
import { selectTab } from './actions';

/** Seeds a walk with every kind of record that its journal shows. */
export async function seedFullJournal(
  admin: AdminClients,
  options: Parameters<typeof buildDemoWalk>[0],
  photosPerDay: number,
): Promise<DemoWalk> {
  const demoWalk = buildDemoWalk(options);
  const places = demoWalk.stageLogs
    .slice(-1)
    .map(({ ownerId, walkId, date }) => ({ ...createPlace(1), ownerId, walkId, date }));
  await seedWalk(admin, demoWalk);
  await Promise.all([
    seedJournal(admin, demoWalk),
    seedPhotos(admin, demoWalk, { photosPerDay }),
    seedStamps(admin, demoWalk),
    seedFollowers(admin, demoWalk.walk),
    seedRecords(admin, 'places', places),
  ]);
  return demoWalk;
}

/** From any tab, opens the first walk whose card matches `name`. */
export async function openWalkJournal(page: Page, name = /Camino Francés/): Promise<void> {
  await selectTab(page, 'Journal');
  await page.getByRole('button', { name }).first().click();
}
