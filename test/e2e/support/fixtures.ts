import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { getAdminClients } from '../../../dev/adminClients';
import type { AdminClients, TestAccount } from '../../../dev/seed/seedRecords';

interface Fixtures {
  /** Admin SDK clients of the emulators that the app uses. */
  admin: AdminClients;
  /** Opens a fresh install, signed in to `account` if there is one. Each call is another phone. */
  openApp: (account?: TestAccount) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  admin: getAdminClients(),

  openApp: async ({ browser }, runTest) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await runTest(async (account) => {
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      contexts.push(context);
      // Without Metro's sockets, an edit during the run cannot reload the page.
      await context.routeWebSocket(/.*/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 47, bottom: 20 },
      });

      await page.goto('/?panel=off');
      await expect(page.getByRole('tab', { name: 'Routes' })).toBeVisible();
      if (account) await page.evaluate((credentials) => window.vieira.signIn(credentials), account);
      return page;
    });

    for (const context of contexts) {
      // Unloading closes the Firestore listeners, which would otherwise slow the emulator down.
      await Promise.all(context.pages().map((page) => page.goto('about:blank')));
      await context.close();
    }
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
