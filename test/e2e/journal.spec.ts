import type { Page } from '@playwright/test';
import { getFormatter, type StageLog } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { buildDemoWalk } from '../../dev/seed/buildDemoWalk';
import { seedAccount, seedWalk } from '../../dev/seed/seedRecords';
import { fillField, findText, pressButton, selectTab, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';
import { openWalkJournal, seedFullJournal } from './support/journal';
import {
  addStampInJournal,
  chooseLibraryPhotos,
  deleteNewestPhoto,
  findPhotoThumbnails,
} from './support/photos';
import { openActiveWalk } from './support/walking';

const ENTRY_TEXT = 'Octopus in Melide, at last.';

async function writeEntry(page: Page, photoCount: number): Promise<void> {
  await pressButton(page, 'Write entry');
  await fillField(page, 'Your words', ENTRY_TEXT);
  await pressButton(page, 'Add photo');
  await chooseLibraryPhotos(page, photoCount);
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(photoCount);
  await pressButton(page, 'Save entry');
  await expect(findText(page, 'Entry saved')).toBeVisible();
}

async function expectTexts(page: Page, texts: string[]): Promise<void> {
  for (const text of texts) await expect(findText(page, text)).toBeVisible();
}

/** Starts and ends in the journal of a finished two-day walk with one stamp. */
async function expectEqualFigures(page: Page, stageLogs: StageLog[], photoCount: number) {
  const { formatKm, formatMeters } = getFormatter('en');
  const distance = formatKm(sumBy(stageLogs, ({ km }) => km));
  const ascent = formatMeters(sumBy(stageLogs, ({ ascentM }) => ascentM));

  await selectTab(page, 'Days');
  await expectTexts(page, [
    'Finished · 2 days',
    `${distance}Walked`,
    `${ascent}Climbed`,
    `${photoCount}Photos`,
    '1Stamps',
  ]);
  await expect(findPhotoThumbnails(page)).toHaveCount(photoCount);
  await pressButton(page, 'See your recap');
  await expect(page.getByTestId('recap-stat')).toHaveText([
    `${distance}in 2 days`,
    `${ascent}climbed`,
    '1stamp',
    '0messages from home',
  ]);
  await expect(page.getByRole('heading', { name: `${photoCount} photo` })).toBeVisible();
  await pressButton(page, 'Open journal');
}

test("the recap's figures equal the journal's, also after a photo is deleted", async ({
  admin,
  openApp,
}) => {
  const account = await seedAccount(admin);
  const demoWalk = buildDemoWalk({ ownerId: account.userId });
  await seedWalk(admin, demoWalk);
  const page = await openApp(account);
  await openWalkJournal(page, /^On the way/);
  await writeEntry(page, 2);
  await addStampInJournal(page);

  await pressButton(page, 'Back');
  await openActiveWalk(page);
  await pressButton(page, 'More options');
  await pressButton(page, /^Finish walk/);
  await pressButton(page.getByRole('dialog', { name: 'Finish this walk?' }), 'Finish walk');
  await expect(findText(page, 'You walked as far as Palas de Rei')).toBeVisible();
  await pressButton(page, 'Open journal');
  await expectEqualFigures(page, demoWalk.stageLogs, 2);

  await deleteNewestPhoto(page);
  await expectEqualFigures(page, demoWalk.stageLogs, 1);
});

test('a fresh install restores the whole journal', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  await seedFullJournal(admin, { ownerId: account.userId, walkedStageCount: 1 }, 1);
  const oldPhone = await openApp(account);
  await openWalkJournal(oldPhone, /^On the way/);
  await writeEntry(oldPhone, 1);
  await waitUntilSynced(oldPhone);

  const newPhone = await openApp(account);
  // Tall enough to mount every row.
  await newPhone.setViewportSize({ width: 390, height: 2400 });
  await openWalkJournal(newPhone, /^On the way/);

  await expectTexts(newPhone, [
    ENTRY_TEXT,
    'Sarria to Portomarín',
    'Fountain by the oak',
    '2 stamps',
    'Grandpa',
  ]);
  await expect(findPhotoThumbnails(newPhone).locator('img')).toHaveCount(2);
});
