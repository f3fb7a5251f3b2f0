import type { Page } from '@playwright/test';
import { DAY_MS, getLocalDate } from '@vieira/core';
import { buildDemoWalk } from '../../dev/seed/buildDemoWalk';
import { seedAccount, seedRecords, seedWalk } from '../../dev/seed/seedRecords';
import { fillField, pressButton, selectTab } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { openWalkJournal, seedFullJournal } from '../e2e/support/journal';
import { findPhotoThumbnails } from '../e2e/support/photos';
import { captureScreen } from './captureScreen';

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
}

test('journal of a guest', async ({ openApp }) => {
  const page = await openApp();
  await selectTab(page, 'Journal');
  await captureScreen(page, 'journal-guest');
});

test('journal without walks', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin));
  await selectTab(page, 'Journal');
  await page.getByRole('button', { name: 'Choose a route' }).waitFor();
  await captureScreen(page, 'journal-empty');
});

test('walk list', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const ownerId = account.userId;
  const lastDayAt = Date.now() - 200 * DAY_MS;
  await seedWalk(admin, buildDemoWalk({ ownerId, walkedStageCount: 0, lastDayAt: Date.now() }));
  await seedWalk(admin, buildDemoWalk({ ownerId, routeId: 'finisterre', status: 'planned' }));
  await seedFullJournal(admin, { ownerId, routeId: 'ingles', status: 'finished', lastDayAt }, 1);
  const page = await openApp(account);
  await selectTab(page, 'Journal');
  await page.getByRole('button', { name: /^Finished.*2 days/ }).waitFor();
  await captureScreen(page, 'journal-walks');
  await openWalkJournal(page, /^On the way/);
  await captureScreen(page, 'journal-days-empty');
});

test('days and entries', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const lastDayAt = Date.now() - 2 * DAY_MS;
  const { walk } = await seedFullJournal(admin, { ownerId: account.userId, lastDayAt }, 5);
  const walkWithOpenStage = {
    ...walk,
    openStage: { id: 'open', date: getLocalDate(Date.now()), km: 8.4 },
  };
  await seedRecords(admin, 'walks', [walkWithOpenStage]);
  const page = await openApp(account);
  await openWalkJournal(page, /^On the way/);
  await findPhotoThumbnails(page).first().waitFor();
  await captureScreen(page, 'journal-days');
  await scrollDown(page, 520);
  await captureScreen(page, 'journal-days-scrolled');
  await pressButton(page, 'More options');
  await captureScreen(page, 'journal-menu');
  await pressButton(page, 'Delete walk');
  await captureScreen(page, 'journal-delete-walk');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Write entry');
  await captureScreen(page, 'journal-entry-new');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Edit entry' }).first().click();
  await fillField(page, 'Your words', 'Mist until Gonzar, then sun all the way.');
  await findPhotoThumbnails(page).first().click();
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Edit entry' }).first().click();
  await captureScreen(page, 'journal-entry-draft');
});

test('recap', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  await seedFullJournal(
    admin,
    { ownerId: account.userId, status: 'finished', walkedStageCount: 5 },
    2,
  );
  const page = await openApp(account);
  await openWalkJournal(page, /^Finished/);
  await pressButton(page, 'See your recap');
  await findPhotoThumbnails(page).first().waitFor();
  await captureScreen(page, 'journal-recap');
  await scrollDown(page, 900);
  await captureScreen(page, 'journal-recap-scrolled');
  await pressButton(page, 'Share my Camino');
  await captureScreen(page, 'journal-recap-share');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  await (await download).saveAs('screenshots/journal-recap-image.png');
});
