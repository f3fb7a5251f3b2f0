import { seedAccount } from '../../dev/seed/seedRecords';
import {
  findText,
  pressButton,
  selectTab,
  setAirplaneMode,
  submitSignInForm,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  fillShelterForm,
  findMap,
  listPins,
  longPressMapCenter,
  pressPin,
  selectMapRoute,
  toggleFilters,
  waitUntilMapIdle,
} from './support/map';
import { fetchRecords } from './support/records';

test('acceptance 2: a downloaded region shows map tiles and the route line offline', async ({
  openApp,
}) => {
  const page = await openApp();
  await pressButton(page, /^Camino Primitivo/);
  await pressButton(page, 'Download maps');
  await pressButton(page, 'Download');
  await expect(findText(page, /^Ready$/)).toBeVisible();

  await setAirplaneMode(page, true);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await selectTab(page, 'Map');

  await expect(findText(page, 'Camino Primitivo')).toBeVisible();
  await waitUntilMapIdle(page);
  await expect(findMap(page)).toHaveAttribute('data-map-basemap', 'full');
  await expect(findMap(page)).toHaveAttribute('data-map-line-count', '1');
});

test('without a download, the map shows only the route line offline', async ({ openApp }) => {
  const page = await openApp();
  await setAirplaneMode(page, true);
  await selectTab(page, 'Map');
  await selectMapRoute(page, /^Camino Primitivo/);

  await expect(findText(page, /map is not downloaded/)).toBeVisible();
  await waitUntilMapIdle(page);
  await expect(findMap(page)).toHaveAttribute('data-map-basemap', 'none');
  await expect(findMap(page)).toHaveAttribute('data-map-line-count', '1');
});

test('a guest adds a place through sign-in, then deletes it offline', async ({
  admin,
  openApp,
}) => {
  const account = await seedAccount(admin);
  const page = await openApp();
  await selectTab(page, 'Map');
  await longPressMapCenter(page);
  await fillShelterForm(page, 'Chapel porch');
  await pressButton(page, 'Sign in to save');
  await submitSignInForm(page, account);
  await pressButton(page, 'Save place');
  await expect
    .poll(() => fetchRecords(admin, 'places', account.userId))
    .toMatchObject([{ name: 'Chapel porch', type: 'shelter', walkId: null }]);

  await setAirplaneMode(page, true);
  await toggleFilters(page, ['Hostels', 'Water', 'Food']);
  await pressPin(page, 'shelter');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete place');
  await expect.poll(() => listPins(page, 'shelter')).toEqual([]);

  await setAirplaneMode(page, false);
  await waitUntilSynced(page);
  expect(await fetchRecords(admin, 'places', account.userId)).toMatchObject([{ deleted: true }]);
});
