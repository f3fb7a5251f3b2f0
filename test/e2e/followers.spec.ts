import type { Page } from '@playwright/test';
import { countCharacters } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import { seedPhotos } from '../../dev/seed/seedPhotos';
import { seedFollowedWalk, seedWalkPlace } from '../utils/followerFixtures';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { fillField, findText, pressButton, selectTab, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';
import { createInvite, openFollowersScreen, submitEncouragement } from './support/followers';
import { openWalkJournal } from './support/journal';
import { deleteNewestPhoto, findPhotoThumbnails } from './support/photos';

async function copyNewLink(app: Page, label: string): Promise<string> {
  await openFollowersScreen(app);
  await createInvite(app, label);
  await pressButton(app, 'Copy link');
  await expect(findText(app, 'Copied')).toBeVisible();
  await pressButton(app.getByRole('dialog'), 'Close');
  return app.evaluate(() => navigator.clipboard.readText());
}

/** The page refreshes when its tab becomes visible, as well as on a timer. */
async function triggerRefresh(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('acceptance 4: a link shows km and stops until it is revoked', async ({
  admin,
  openApp,
  page,
}) => {
  const { account, stageLogs } = await seedAccountWithWalk(admin);
  const app = await openApp(account);

  await page.goto(await copyNewLink(app, 'Mum'));

  const walkedKm = sumBy(stageLogs, ({ km }) => km);
  await expect(page.getByRole('definition').first()).toHaveText(`${walkedKm.toFixed(1)} km`);
  await expect(page.locator('.overnight')).toContainText(
    stageLogs.map(({ overnightPlace }) => overnightPlace).reverse(),
  );

  await pressButton(app, /Mum.*Opened just now/);
  await pressButton(app, /^Revoke link/);
  await pressButton(app, 'Revoke link');
  await expect(findText(app, /^Revoked$/)).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('This link is no longer valid');
});

test('acceptance 5: tapping the notification opens the message in the journal', async ({
  admin,
  openApp,
  page,
}) => {
  const { account } = await seedAccountWithWalk(admin);
  const app = await openApp(account);
  await page.goto(await copyNewLink(app, 'Mum'));
  const pushTokens = admin.firestore
    .collection('pushTokens')
    .where('ownerId', '==', account.userId);
  await expect.poll(async () => (await pushTokens.get()).size).toBe(1);

  await submitEncouragement(page, 'Mum', 'Look after those feet!');
  await expect(page.getByRole('status')).toContainText('Message sent');
  await app.evaluate(() => {
    const { push, functionClient } = window.vieira.services;
    return push.tapLatestPush(functionClient);
  });

  await expect(app.getByRole('heading', { name: 'Camino Francés' })).toBeVisible();
  await expect(app.getByTestId('highlighted-encouragement')).toContainText(
    'Look after those feet!',
  );
});

test('acceptance 11: a deleted photo leaves the journal and the follower page', async ({
  admin,
  openApp,
  page,
}) => {
  const seeded = await seedFollowedWalk(admin);
  await seedPhotos(admin, seeded, { photosPerDay: 1 });
  const app = await openApp(seeded.account);
  await page.goto(seeded.url);
  const photoLinks = page.getByRole('link', { name: /^Photo from/ });
  await expect(photoLinks).toHaveCount(2);
  const newestUrl = await photoLinks.first().evaluate((link: HTMLAnchorElement) => link.href);

  await openWalkJournal(app);
  await deleteNewestPhoto(app);
  await waitUntilSynced(app);
  await triggerRefresh(page);

  await expect(findPhotoThumbnails(app)).toHaveCount(1);
  await expect(photoLinks).toHaveCount(1);
  expect((await page.request.get(newestUrl)).status()).toBe(404);
});

test('a deleted place leaves the follower page', async ({ admin, openApp, page }) => {
  const seeded = await seedFollowedWalk(admin);
  const place = await seedWalkPlace(admin, seeded);
  const app = await openApp(seeded.account);
  await page.goto(seeded.url);
  await expect(page.getByRole('main')).toContainText(place.name);

  await selectTab(app, 'Profile');
  await pressButton(app, /My places/);
  await pressButton(app, new RegExp(place.name));
  await pressButton(app, 'Delete');
  await pressButton(app, 'Delete place');
  await waitUntilSynced(app);
  await triggerRefresh(page);

  await expect(page.getByRole('main')).not.toContainText(place.name);
});

test('a refresh keeps a half-typed message', async ({ admin, page }) => {
  const { walk, url } = await seedFollowedWalk(admin);
  await page.goto(url);
  await fillField(page, 'Your message', 'So prou');

  await admin.firestore.collection('walks').doc(walk.id).update({ status: 'paused' });
  await triggerRefresh(page);
  await expect(page.getByRole('heading', { level: 1 })).toContainText('taking a break');
  await page.keyboard.type('d');

  await expect(page.getByLabel('Your message')).toHaveValue('So proud');
});

test('the counter agrees with the server on emoji, accents and line breaks', async ({
  admin,
  page,
}) => {
  const text = ' 🥾👨‍👩‍👧\n\ncafe\u0301 \n';
  await page.goto((await seedFollowedWalk(admin)).url);

  await fillField(page, 'Your message', text);

  await expect(page.getByText(`${countCharacters(text)} / 500`, { exact: true })).toBeVisible();
});

test('a message that cannot reach the server keeps its text', async ({ admin, page, context }) => {
  await page.goto((await seedFollowedWalk(admin)).url);
  await context.setOffline(true);

  await submitEncouragement(page, 'Mum', 'Buen Camino');

  await expect(page.getByRole('status')).toContainText('could not be sent');
  await expect(page.getByLabel('Your message')).toHaveValue('Buen Camino');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the form sends a message and remembers the name', async ({ admin, page }) => {
    await page.goto((await seedFollowedWalk(admin)).url);

    await submitEncouragement(page, 'Mamá', 'Buen Camino');

    await expect(page.getByRole('status')).toContainText('Message sent');
    await expect(page.getByLabel('Your name')).toHaveValue('Mamá');
  });
});
