import { seedAccount } from '../../dev/seed/seedRecords';
import { pressButton, submitSignInForm } from './support/actions';
import { pressRouteCard } from './support/browsing';
import { expect, test } from './support/fixtures';

test('acceptance 9: Le Puy opens after a test purchase', async ({ openApp, admin }) => {
  const account = await seedAccount(admin);
  const page = await openApp();
  await pressRouteCard(page, /Le Puy/);

  const sheet = page.getByRole('dialog', { name: 'Unlock this route' });
  await expect(sheet.getByRole('radio')).toHaveText([/This route.*€5\.99/, /Unlimited.*€14\.99/]);
  await pressButton(sheet, 'Sign in to buy');
  await submitSignInForm(page, account);

  await pressButton(page, /Saugues/);
  await expect(page.getByText(/^Stage \d+ of \d+$/)).toBeVisible();
  const user = await admin.firestore.collection('users').doc(account.userId).get();
  expect(user.get('entitlements')).toEqual(['route.le_puy']);
});
