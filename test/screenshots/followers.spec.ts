import { seedFollowers } from '../../dev/seed/seedFollowers';
import { findText, pressButton, selectTab } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { createInvite, openFollowersScreen } from '../e2e/support/followers';
import { openWalkJournal } from '../e2e/support/journal';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { captureScreen } from './captureScreen';

test('first invite', async ({ admin, openApp }) => {
  const page = await openApp((await seedAccountWithWalk(admin)).account);
  await openWalkJournal(page);
  await selectTab(page, 'Messages');
  await captureScreen(page, 'followers-messages-empty');
  await pressButton(page, 'Invite followers');
  await captureScreen(page, 'followers-empty');
  await createInvite(page, 'Mum');
  await captureScreen(page, 'followers-link');
  await pressButton(page.getByRole('dialog'), 'Close');
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'followers-create');
});

test('invite list and offline revocation', async ({ admin, openApp }) => {
  const { account, walk } = await seedAccountWithWalk(admin);
  await seedFollowers(admin, walk);
  const page = await openApp(account);
  await openFollowersScreen(page);
  await captureScreen(page, 'followers-list');
  await pressButton(page, /Priya/);
  await captureScreen(page, 'followers-actions');
  await page.evaluate(() => window.vieira.runtime.deviceStore.setState({ isOnline: false }));
  await pressButton(page, /^Revoke link/);
  await captureScreen(page, 'followers-revoke-offline');
  await pressButton(page, 'Revoke link');
  await captureScreen(page, 'followers-revocation-pending');
});

test('highlighted message', async ({ admin, openApp }) => {
  const { account, walk } = await seedAccountWithWalk(admin);
  await seedFollowers(admin, walk);
  const { docs } = await admin.firestore
    .collection('encouragements')
    .where('walkId', '==', walk.id)
    .where('readAt', '==', null)
    .get();
  const page = await openApp(account);
  await page.evaluate((payload) => window.vieira.services.push.emitTap(payload), {
    walkId: walk.id,
    encouragementId: docs[0]?.id ?? '',
  });
  await expect(findText(page, 'Look after those feet!')).toBeVisible();
  await captureScreen(page, 'followers-messages');
});
