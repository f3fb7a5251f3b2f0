import { fetchMailedCode } from '../../dev/functions/createFakeMailer';
import { seedAccount } from '../../dev/seed/seedRecords';
import { TEST_PASSWORD } from '../../dev/testLogins';
import {
  fillField,
  findText,
  pressButton,
  requestCode,
  selectTab,
  submitSignInForm,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a new account is stored with the Trail visibility off', async ({ openApp, admin }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const page = await openApp();
  await selectTab(page, 'Journal');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Giulia');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');

  await expect(page.getByRole('tab', { name: 'Journal', selected: true })).toBeVisible();
  const { uid } = await admin.auth.getUserByEmail(email);
  const user = await admin.firestore.collection('users').doc(uid).get();
  expect(user.data()).toMatchObject({ displayName: 'Giulia', visibleOnTrail: false });
});

test('a wrong password keeps the guest state', async ({ openApp, admin }) => {
  const { email } = await seedAccount(admin);
  const page = await openApp();
  await selectTab(page, 'Journal');
  await pressButton(page, 'Sign in');
  await submitSignInForm(page, { email, password: 'wrong-password' });

  await expect(findText(page, 'That email and password do not match.')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('an emailed code creates an account under the chosen name', async ({ openApp, admin }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const page = await openApp();
  await requestCode(page, email);
  await fillField(page, 'Six-digit code', await fetchMailedCode(admin.firestore, email));
  await pressButton(page, 'Sign in');
  await fillField(page, 'Your name', 'Giulia');
  await pressButton(page, 'Create account');

  await expect(page.getByRole('heading', { name: 'Giulia' })).toBeVisible();
  await expect(findText(page, email)).toBeVisible();
});
