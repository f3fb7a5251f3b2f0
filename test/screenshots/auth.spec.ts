import { pressButton, selectTab } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('sign-in forms', async ({ openApp }) => {
  const page = await openApp();
  await selectTab(page, 'Journal');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-sign-up-invalid');
});
