import { decodeTrack, stageLogSchema } from '@vieira/core';
import { seedAccount, type AdminClients } from '../../dev/seed/seedRecords';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import {
  fillField,
  findText,
  pressButton,
  submitSignInForm,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { fetchOnlyRecord } from './support/records';
import {
  acceptLocationDisclosure,
  endStage,
  openActiveWalk,
  simulateWalking,
  startStage,
} from './support/walking';

async function fetchOnlyStageLog(admin: AdminClients, userId: string) {
  return stageLogSchema.parse(await fetchOnlyRecord(admin, 'stageLogs', userId));
}

test('acceptance 3: a 1 km stage is logged and saved as a hike with its route', async ({
  openApp,
  admin,
}) => {
  const { account } = await seedAccountWithWalk(admin, { walkedStageCount: 0 });
  const page = await openApp(account);
  await startStage(page);
  await simulateWalking(page, 1);
  await endStage(page);
  await expect(findText(page, 'Saved to Apple Health')).toBeVisible();
  await waitUntilSynced(page);

  const stageLog = await fetchOnlyStageLog(admin, account.userId);
  expect(stageLog.km).toBeGreaterThanOrEqual(0.95);
  expect(stageLog.km).toBeLessThanOrEqual(1.05);
  expect(stageLog.healthSaved).toBe(true);
  const points = decodeTrack(stageLog.track);
  expect(points.length).toBeGreaterThan(50);
  const hikes = await page.evaluate(() => window.vieira.services.healthStore.listHikes());
  expect(hikes).toMatchObject([{ distanceM: Math.round(stageLog.km * 1000), points }]);
});

test('a guest signs in, walks a stage across a restart and finds it in the Journal', async ({
  openApp,
  admin,
}) => {
  const account = await seedAccount(admin);
  const page = await openApp();
  await pressButton(page, /^Camino Francés/);
  await pressButton(page, 'Start walk');
  await submitSignInForm(page, account);
  await page.getByRole('checkbox', { name: 'Sarria' }).click();
  await pressButton(page, 'Start now');
  await acceptLocationDisclosure(page);
  await simulateWalking(page, 12);

  await page.reload();
  await openActiveWalk(page);
  await simulateWalking(page, 6);
  await pressButton(page, 'End stage');
  await fillField(page, 'Overnight stop', 'Pensión by the river');
  await pressButton(page, 'Save stage');
  await pressButton(page, 'Open journal');

  await expect(page.getByRole('button', { name: /Sarria to Portomarín/ })).toBeVisible();
  await expect(findText(page, 'Pensión by the river')).toBeVisible();
  await waitUntilSynced(page);
  const stageLog = await fetchOnlyStageLog(admin, account.userId);
  expect(stageLog).toMatchObject({ stageId: 'frances-29', overnightPlace: 'Pensión by the river' });
  expect(stageLog.km).toBeCloseTo(18, 0);
});
