import type { Page } from '@playwright/test';
import { fetchMailedCode } from '../../dev/functions/createFakeMailer';
import { seedAccount } from '../../dev/seed/seedRecords';
import { fillField, findText, pressButton, requestCode, selectTab } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';
import { createShortEmail } from './createShortEmail';

async function submitCode(page: Page, code: string, expectedText: string): Promise<void> {
  await fillField(page, 'Six-digit code', code);
  await pressButton(page, 'Sign in');
  await expect(findText(page, expectedText)).toBeVisible();
}

test('password forms', async ({ openApp }) => {
  const page = await openApp();
  await selectTab(page, 'Profile');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'auth-code-request');
  await pressButton(page, 'Back to sign-in');
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-sign-up-invalid');
});

test('emailed code for a new account', async ({ openApp, admin }) => {
  const email = createShortEmail();
  const page = await openApp();
  await requestCode(page, email);
  const code = await fetchMailedCode(admin.firestore, email);
  await submitCode(page, code === '481516' ? '234200' : '481516', 'That code is not right.');
  await captureScreen(page, 'auth-code-wrong');
  await submitCode(page, code, 'What shall we call you?');
  await captureScreen(page, 'auth-code-name');
});

test('emailed code for an unverified address', async ({ openApp, admin }) => {
  const { userId, email } = await seedAccount(admin);
  await admin.auth.updateUser(userId, { emailVerified: false });
  const page = await openApp();
  await requestCode(page, email);
  await submitCode(page, await fetchMailedCode(admin.firestore, email), 'We secured your account');
  await captureScreen(page, 'auth-code-secured');
});
