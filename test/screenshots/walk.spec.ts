import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS, type Coordinates } from '@vieira/core';
import { buildDemoWalk } from '../../dev/seed/buildDemoWalk';
import { seedAccount, seedWalk } from '../../dev/seed/seedRecords';
import { fillField, findText, pressButton, setAppTime } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import {
  acceptLocationDisclosure,
  endStage,
  minimizeActiveWalk,
  openActiveWalk,
  setLocationAccess,
  simulateWalking,
  startStage,
} from '../e2e/support/walking';
import { createWalkLeg, generateFixes } from '../utils/generateFixes';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { captureScreen } from './captureScreen';

const FERROL: Coordinates = [-8.242, 43.478];

async function captureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

test('start walk', async ({ openApp, admin }) => {
  const account = await seedAccount(admin);
  const otherWalk = { routeId: 'ingles', firstStageOrder: 1, walkedStageCount: 1 } as const;
  await seedWalk(admin, buildDemoWalk({ ownerId: account.userId, ...otherWalk }));
  const page = await openApp(account);
  await pressButton(page, /^Camino Francés/);
  await pressButton(page, 'Start walk');
  await page.getByRole('checkbox', { name: 'Sarria' }).click();
  await captureScreen(page, 'walk-start');
  await pressButton(page, /Finish · km/);
  await fillField(page, 'Search towns and villages', 'ar');
  await captureScreen(page, 'walk-start-search');
  await page.getByRole('radio', { name: /Arzúa/ }).click();
  await findText(page, 'Day 3').scrollIntoViewIfNeeded();
  await captureScreen(page, 'walk-start-stages');
  await pressButton(page, 'Start now');
  await captureScreen(page, 'walk-start-second');
  await pressButton(page, 'Pause it and start');
  await captureScreen(page, 'walk-disclosure');
  await setLocationAccess(page, 'approximate');
  await captureScreen(page, 'walk-access-approximate');
});

test('recording', async ({ openApp, admin }) => {
  const { account } = await seedAccountWithWalk(admin, { walkedStageCount: 0 });
  const page = await openApp(account);
  await startStage(page);
  await simulateWalking(page, 10.4);
  await captureScreen(page, 'walk-recording');
  await captureSheet(page, /Next hostel/, 'walk-hostels');
  await captureSheet(page, 'Emergency', 'walk-emergency');
  await captureSheet(page, 'More options', 'walk-menu');
  await minimizeActiveWalk(page);
  await captureScreen(page, 'walk-bar');
});

test('interruptions', async ({ openApp, admin }) => {
  const { account } = await seedAccountWithWalk(admin, {
    walkedStageCount: 1,
    firstStageOrder: 21,
  });
  const page = await openApp(account);
  await openActiveWalk(page);
  await captureScreen(page, 'walk-between-stages');
  await minimizeActiveWalk(page);
  await startStage(page);
  await simulateWalking(page, 3);
  const now = await page.evaluate(() => window.vieira.services.clock.getTime());
  await setAppTime(page, now + 3 * MINUTE_MS);
  await captureScreen(page, 'walk-no-signal');
  await setLocationAccess(page, 'denied');
  await captureScreen(page, 'walk-access-denied');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'walk-paused');
});

test('planned walk and leaving the route', async ({ openApp, admin }) => {
  const page = await openApp(await seedAccount(admin));
  await page.evaluate(() => {
    const route = window.vieira.services.catalog.getRoute('ingles');
    if (route) route.lineAccuracy = 'surveyed';
  });
  await pressButton(page, /^Camino Inglés/);
  await pressButton(page, 'Start walk');
  await pressButton(page, 'Save for later');
  await pressButton(page, /Camino Inglés/);
  await captureScreen(page, 'walk-planned');
  await pressButton(page, 'Start now');
  await acceptLocationDisclosure(page);
  const fixes = generateFixes([createWalkLeg(500, { bearingDegrees: 315 })], { start: FERROL });
  await page.evaluate((batch) => window.vieira.services.location.replayFixes(batch), fixes);
  await captureScreen(page, 'walk-off-route');
  await pressButton(page, 'More options');
  await captureSheet(page, /Finish walk/, 'walk-finish');
});

test('ending', async ({ openApp, admin }) => {
  const { account } = await seedAccountWithWalk(admin, { walkedStageCount: 3 });
  const page = await openApp(account);
  await startStage(page);
  await simulateWalking(page, 17.5);
  await captureSheet(page, 'End stage', 'walk-end-stage');
  await endStage(page);
  await captureScreen(page, 'walk-summary');
  await pressButton(page, 'Back');
  await openActiveWalk(page);
  await pressButton(page, 'Start today’s stage');
  await expect(findText(page, 'Recording')).toBeVisible();
  await simulateWalking(page, 25);
  await page.evaluate(() => window.vieira.services.healthStore.setAccess('denied'));
  await pressButton(page, 'End stage');
  await captureScreen(page, 'walk-end-at-destination');
  await pressButton(page, 'Save and finish walk');
  await findText(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'walk-summary-health-denied');
});

test('existing walk', async ({ openApp, admin }) => {
  const account = await seedAccount(admin);
  await seedWalk(
    admin,
    buildDemoWalk({ ownerId: account.userId, status: 'planned', walkedStageCount: 0 }),
  );
  const page = await openApp(account);
  await pressButton(page, /^Camino Francés/);
  await pressButton(page, 'Start walk');
  await expect(findText(page, 'Continue your walk')).toBeVisible();
  await captureScreen(page, 'walk-start-existing');
  await pressButton(page, 'Start a separate walk');
  await captureScreen(page, 'walk-start-separate');
});

test('stage of an earlier day', async ({ openApp, admin }) => {
  const { account } = await seedAccountWithWalk(admin, { walkedStageCount: 0 });
  const page = await openApp(account);
  await startStage(page);
  await simulateWalking(page, 6);
  await pressButton(page, 'Pause');
  await setAppTime(page, Date.now() + DAY_MS);
  await expect(findText(page, /is still open/)).toBeVisible();
  await captureScreen(page, 'walk-overdue');
  await pressButton(page, 'More options');
  await pressButton(page, /Stage guide/);
  await captureScreen(page, 'walk-stage-guide');
  await pressButton(page, 'Open your walk');
  await pressButton(page, 'End stage');
  await fillField(page, 'Overnight stop', 'Portom');
  await captureScreen(page, 'walk-end-search');
});
