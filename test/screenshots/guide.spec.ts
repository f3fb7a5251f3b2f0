import type { Page } from '@playwright/test';
import { seedAccount, seedRecords } from '../../dev/seed/seedRecords';
import { fillField, findText, pressButton, selectTab, setOnline } from '../e2e/support/actions';
import { dragAlongProfile, openFrancesStage } from '../e2e/support/browsing';
import { expect, test } from '../e2e/support/fixtures';
import { createDrawnRoute } from '../utils/guideFixtures';
import { captureScreen } from './captureScreen';

function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('route list and detail', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'guide-routes');
  await pressButton(page, /^Camino Francés/);
  await captureScreen(page, 'guide-route');
  await selectTab(page, 'Guide');
  await scrollToText(page, 'Getting to the start');
  await captureScreen(page, 'guide-route-guide');
});

test('locked route card', async ({ openApp }) => {
  const page = await openApp();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(findText(page, 'Locked')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'guide-routes-locked');
});

test('hostel list', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, /^Camino Francés/);
  await selectTab(page, 'Hostels');
  await captureScreen(page, 'guide-hostels');
  await fillField(page, 'Search by name or village', 'Madrid');
  await captureScreen(page, 'guide-hostels-empty');
});

test('stage detail', async ({ openApp }) => {
  const page = await openApp();
  await openFrancesStage(page, 'Portomarín');
  await expect(findText(page, /^Updated/)).toBeVisible();
  await dragAlongProfile(page, 0.55);
  await captureScreen(page, 'guide-stage');
  await scrollToText(page, /on this stage/);
  await captureScreen(page, 'guide-stage-forecast');
});

test('stage with notes, offline', async ({ openApp }) => {
  const page = await openApp();
  await setOnline(page, false);
  await openFrancesStage(page, 'Roncesvalles');
  await scrollToText(page, 'No forecast');
  await captureScreen(page, 'guide-stage-offline');
});

test('hostel detail', async ({ openApp }) => {
  const page = await openApp();
  await openFrancesStage(page, 'Arzúa');
  await pressButton(page, /^O Albergue de Selmo/);
  await captureScreen(page, 'guide-hostel');
  await scrollToText(page, 'Contact');
  await captureScreen(page, 'guide-hostel-contact');
});

test('custom route', async ({ openApp, admin }) => {
  const account = await seedAccount(admin);
  await seedRecords(admin, 'routes', [createDrawnRoute(account.userId)]);
  const page = await openApp(account);
  await expect(findText(page, 'Your routes')).toBeVisible();
  await captureScreen(page, 'guide-routes-custom');
  await pressButton(page, /^Samos detour/);
  await captureScreen(page, 'guide-route-custom');
  await pressButton(page, /^1 Samos/);
  await expect(findText(page, /^Updated/)).toBeVisible();
  await captureScreen(page, 'guide-stage-custom');
});
