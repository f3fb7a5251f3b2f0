import { seedAccount } from '../../dev/seed/seedRecords';
import { findText, pressButton, selectTab, setOnline } from '../e2e/support/actions';
import { pressRouteCard } from '../e2e/support/browsing';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('unlock sheet', async ({ openApp, admin }) => {
  const page = await openApp(await seedAccount(admin));
  await pressRouteCard(page, /Le Puy/);
  await captureScreen(page, 'purchases-unlock');
  await page.evaluate(() => window.vieira.services.billing.setOutcome('pending'));
  await pressButton(page, 'Unlock for €5.99');
  await captureScreen(page, 'purchases-unlock-pending');
  await pressButton(page, 'Close');
  await page.evaluate(() => window.vieira.services.billing.setOutcome('unavailable'));
  await pressRouteCard(page, /Le Puy/);
  await captureScreen(page, 'purchases-unlock-unavailable');
});

test('purchases screen', async ({ openApp, admin }) => {
  const page = await openApp(await seedAccount(admin, { entitlements: ['route.le_puy'] }));
  await selectTab(page, 'Profile');
  await pressButton(page, /^Purchases/);
  await expect(findText(page, 'Unlock for €14.99')).toBeVisible();
  await captureScreen(page, 'purchases-list');
  await setOnline(page, false);
  await captureScreen(page, 'purchases-offline');
});
