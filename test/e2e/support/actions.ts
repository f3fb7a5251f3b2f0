import { expect, type Locator, type Page } from '@playwright/test';
import type { TestAccount } from '../../../dev/seed/seedRecords';

/** Matches a string exactly. Use a regular expression for a row, whose name has all its text. */
export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).last().click();
}

/** Selects a bottom tab or a segment. */
export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Finds text on the visible screen. Covered screens and other tabs stay mounted. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();
}

export async function submitSignInForm(
  page: Page,
  { email, password }: Pick<TestAccount, 'email' | 'password'>,
): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function waitUntilSynced(page: Page): Promise<void> {
  const listQueuedKeys = () =>
    page.evaluate(() => {
      const { session } = window.vieira.runtime.sessionStore.getState();
      return [...(session?.queue.store.getState().operations.keys() ?? [])];
    });
  await expect.poll(listQueuedKeys).toEqual([]);
}

/** Sets the app's clock and refreshes what depends on it, as a return to the foreground does. */
export function setAppTime(page: Page, timestamp: number): Promise<void> {
  return page.evaluate((time) => {
    window.vieira.services.clock.setTime(time);
    window.vieira.runtime.deviceStore.setState({ isForeground: true });
  }, timestamp);
}

/** Sets the connectivity that the app sees. */
export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate((value) => window.vieira.services.connectivity.setOnline(value), isOnline);
}

/** Cuts the browser's network too, which stops a request that bypasses the app's services. */
export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  await page.context().setOffline(isEnabled);
  await setOnline(page, !isEnabled);
}

/** Presses the button that opens a file picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** Starts as a guest on any tab and ends on the code form. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await selectTab(page, 'Profile');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Email me a code');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await expect(findText(page, 'We sent a code')).toBeVisible();
}
