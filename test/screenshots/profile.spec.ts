import { LEGAL_PAGES } from '@vieira/core';
import { getFunctionsUrl } from '../../dev/addresses';
import { seedAccount } from '../../dev/seed/seedRecords';
import { findText, pressButton, selectTab } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { captureScreen, checkAccessibility, writeScreenshots } from './captureScreen';
import { createShortEmail } from './createShortEmail';

test('guest', async ({ openApp }) => {
  const page = await openApp();
  await selectTab(page, 'Profile');
  await captureScreen(page, 'profile-guest');
  await pressButton(page, /^Language/);
  await captureScreen(page, 'profile-language');
  await pressButton(page, 'Done');
  await pressButton(page, /^About Vieira/);
  await captureScreen(page, 'profile-about');
});

test('walker', async ({ openApp, admin }) => {
  const { account } = await seedAccountWithWalk(admin, {
    user: { email: createShortEmail(), visibleOnTrail: true },
    firstStageOrder: 1,
    walkedStageCount: 33,
    status: 'finished',
  });
  const page = await openApp(account);
  await selectTab(page, 'Profile');
  await expect(findText(page, /^33$/)).toBeVisible();
  await captureScreen(page, 'profile-walker');
  await pressButton(page, 'Change your name');
  await captureScreen(page, 'profile-name');
  await pressButton(page, 'Close');
  await findText(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-account');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'profile-delete');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'profile-delete-confirm');
});

test('pending uploads', async ({ openApp, admin }) => {
  const page = await openApp(await seedAccount(admin));
  await selectTab(page, 'Profile');
  await pressButton(page, /^Pending uploads/);
  await captureScreen(page, 'profile-uploads-empty');
  await page.evaluate(async () => {
    const { runtime, services } = window.vieira;
    const queue = runtime.sessionStore.getState().session?.queue;
    await queue?.enqueueOperation({ key: 'malformed', type: 'createPost', payload: null });
    await queue?.flushOperations();
    services.connectivity.setOnline(false);
    for (const [index, collection] of [
      'stageLogs',
      'photos',
      'photos',
      'followInvites',
    ].entries()) {
      const id = String(index);
      await queue?.enqueueOperation({ key: id, type: 'uploadRecord', payload: { collection, id } });
    }
  });
  await captureScreen(page, 'profile-uploads');
  await pressButton(page, /^Discard/);
  await captureScreen(page, 'profile-uploads-discard');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out');
});

test('legal pages', async ({ page }) => {
  const images: Buffer[] = [];
  for (const legalPage of LEGAL_PAGES) {
    await page.goto(`${getFunctionsUrl()}/legal/${legalPage}`);
    images.push(await page.screenshot());
    await checkAccessibility(page, legalPage);
  }
  await writeScreenshots('profile-legal', images);
});
