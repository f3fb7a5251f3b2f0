import { encode } from '@mapbox/polyline';
import type { Page } from '@playwright/test';
import { measureDistanceM, type Coordinates } from '@vieira/core';
import { seedPhotos } from '../../dev/seed/seedPhotos';
import { seedPlaces } from '../../dev/seed/seedPlaces';
import { seedAccount, seedRecords, type AdminClients } from '../../dev/seed/seedRecords';
import { findText, pressButton, selectTab, setAirplaneMode } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { fillShelterForm, pressPin, toggleFilters } from '../e2e/support/map';
import { setLocationAccess } from '../e2e/support/walking';
import { createDrawnRoute } from '../utils/guideFixtures';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { captureScreen } from './captureScreen';

async function seedAccountWithPlaces(admin: AdminClients) {
  const { account, ...demoWalk } = await seedAccountWithWalk(admin);
  await seedPlaces(admin, demoWalk);
  return { account, demoWalk };
}

async function openProfileLink(page: Page, name: RegExp): Promise<void> {
  await selectTab(page, 'Profile');
  await pressButton(page, name);
}

async function openDownloadSheet(page: Page, routeName: RegExp): Promise<void> {
  await pressButton(page, 'Download maps');
  await pressButton(page, routeName);
}

/** Moves to one of `points` that is too far from the others to join a cluster, and presses it. */
async function capturePinSheet(
  page: Page,
  kind: string,
  points: readonly { lon: number | null; lat: number | null }[],
): Promise<void> {
  const positions = points.map(({ lon, lat }): Coordinates => [lon ?? 0, lat ?? 0]);
  const isIsolated = (position: Coordinates) =>
    positions.every((other) => other === position || measureDistanceM(position, other) > 300);
  await page.evaluate(
    (position) => window.vieira.services.location.setPosition(position),
    positions.find(isIsolated) ?? null,
  );
  await pressButton(page, 'Show my position');
  await pressPin(page, kind);
  await captureScreen(page, `map-${kind}`);
  await pressButton(page, 'Close');
}

test('browsing as a guest', async ({ openApp }) => {
  const page = await openApp();
  await selectTab(page, 'Map');
  await captureScreen(page, 'map-guest');
  await pressButton(page, /^Change route/);
  await captureScreen(page, 'map-route-picker');
  await page.getByRole('radio', { name: /^Camino Primitivo/ }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'map-offline');
});

test('pins of a walk', async ({ admin, openApp }) => {
  const { account } = await seedAccountWithPlaces(admin);
  const page = await openApp(account);
  await setLocationAccess(page, 'granted');
  await page.evaluate(() => window.vieira.services.location.setPosition([-7.869, 42.873]));
  await selectTab(page, 'Map');
  await captureScreen(page, 'map-walk');
  await pressButton(page, 'Add place here');
  await fillShelterForm(page, 'Bus shelter');
  await captureScreen(page, 'map-add-place');
});

test('pin sheets', async ({ admin, openApp }) => {
  const { account, demoWalk } = await seedAccountWithPlaces(admin);
  const { hostels, amenities } = demoWalk.route;
  const photos = await seedPhotos(admin, demoWalk, { photosPerDay: 1 });
  const page = await openApp(account);
  await setLocationAccess(page, 'granted');
  await selectTab(page, 'Map');
  await toggleFilters(page, ['Water', 'Food']);
  await capturePinSheet(page, 'photo', photos);
  await capturePinSheet(page, 'hostel', hostels);
  await toggleFilters(page, ['Hostels', 'Water']);
  await capturePinSheet(
    page,
    'water',
    amenities.filter(({ type }) => type === 'water'),
  );
});

test('my places', async ({ admin, openApp }) => {
  const { account } = await seedAccountWithPlaces(admin);
  const page = await openApp(account);
  await openProfileLink(page, /^My places/);
  await pressButton(page, /^Second breakfast/);
  await setAirplaneMode(page, true);
  await pressButton(page, 'Edit');
  await fillShelterForm(page, 'Covered terrace');
  await pressButton(page, 'Save place');
  await captureScreen(page, 'map-places');
  await setAirplaneMode(page, false);
  await pressButton(page, 'Show on map');
  await captureScreen(page, 'map-place');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'map-place-delete');
});

test('no places', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin));
  await openProfileLink(page, /^My places/);
  await expect(findText(page, 'Keep your own finds')).toBeVisible();
  await captureScreen(page, 'map-places-empty');
});

test('downloads', async ({ openApp }) => {
  const page = await openApp();
  await openProfileLink(page, /^Offline downloads/);
  await captureScreen(page, 'map-downloads-empty');
  await openDownloadSheet(page, /^Camino Inglés/);
  await captureScreen(page, 'map-download');
  await pressButton(page, 'Download');
  await expect(findText(page, /^Ready$/)).toBeVisible();
  await captureScreen(page, 'map-downloads-ready');

  await page.evaluate(() => window.vieira.services.offlineMaps.failNextPack());
  await openDownloadSheet(page, /^Camino Primitivo/);
  await pressButton(page, 'Download');
  await expect(findText(page, 'Failed')).toBeVisible();
  await page.evaluate(() =>
    window.vieira.services.connectivity.store.setState({ isMetered: true }),
  );
  await openDownloadSheet(page, /^Camino Francés/);
  await selectTab(page, 'A section');
  await pressButton(page, /^From /);
  await page.getByRole('radio', { name: /^León/ }).click();
  await captureScreen(page, 'map-download-section');
  await pressButton(page, 'Wait for Wi-Fi');
  await captureScreen(page, 'map-downloads');
});

test('download of an edited route', async ({ admin, openApp }) => {
  const account = await seedAccount(admin);
  const route = createDrawnRoute(account.userId);
  await seedRecords(admin, 'routes', [route]);
  const page = await openApp(account);
  await openProfileLink(page, /^Offline downloads/);
  await openDownloadSheet(page, /^Samos detour/);
  await pressButton(page, 'Download');
  await expect(findText(page, /^Ready$/)).toBeVisible();
  const line = encode([
    [42.756, -7.24],
    [42.777, -7.414],
  ]);
  const editedRoute = { ...route, stages: [{ endName: 'Sarria', line }], updatedAt: 2 };
  await seedRecords(admin, 'routes', [editedRoute]);
  await expect(findText(page, 'Route changed')).toBeVisible();
  await captureScreen(page, 'map-downloads-outdated');
});
