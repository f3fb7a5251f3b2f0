import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { fillField, findText, pressButton, selectTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 10: switching to Italian changes the tab titles at once', async ({ openApp }) => {
  const page = await openApp();
  await selectTab(page, 'Profile');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Italiano' }).click();

  await expect(page.getByRole('dialog', { name: 'Lingua' })).toBeVisible();
  for (const name of ['Cammini', 'Mappa', 'Sentiero', 'Diario', 'Profilo']) {
    await expect(page.getByRole('tab', { name })).toBeVisible();
  }
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Profilo' })).toBeVisible();
});

test('deleting the account erases it from the server and the phone', async ({ openApp, admin }) => {
  const { account } = await seedAccountWithWalk(admin);
  const page = await openApp(account);
  await selectTab(page, 'Profile');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Delete for good');

  await expect(findText(page, 'Your Camino starts here')).toBeVisible();
  await expect(admin.auth.getUser(account.userId)).rejects.toThrow('no user record');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(account.userId);
});
