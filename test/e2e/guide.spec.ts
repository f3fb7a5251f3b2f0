import { findText, pressButton, setAppTime } from './support/actions';
import { dragAlongProfile, openFrancesStage } from './support/browsing';
import { expect, test } from './support/fixtures';

test('acceptance 1: a guest browses a stage and is asked to sign in to start', async ({
  openApp,
}) => {
  const page = await openApp();
  await openFrancesStage(page, 'Portomarín');

  await expect(page.getByRole('img', { name: /^Elevation profile over 22\.\d/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Albergue.*beds/ }).first()).toBeVisible();
  await expect(page.getByRole('img', { name: /high .* low .* precipitation/ })).toHaveCount(3);

  await pressButton(page, 'Start here');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('acceptance 12: a hostel open May to October shows "Closed now" in March', async ({
  openApp,
}) => {
  const page = await openApp();
  await setAppTime(page, Date.parse('2027-03-15T12:00:00Z'));
  await openFrancesStage(page, 'Arzúa');
  await pressButton(page, /^O Albergue de Selmo.*Closed now/);

  await expect(findText(page, '1 May to 31 Oct')).toBeVisible();
  await expect(findText(page, 'Closed now')).toBeVisible();
});

test('a drag along the elevation profile shows the km and the height', async ({ openApp }) => {
  const page = await openApp();
  await openFrancesStage(page, 'Portomarín');
  await dragAlongProfile(page, 0.5);
  await expect(findText(page, /^km 11\.\d · \d+\sm$/)).toBeVisible();
});
