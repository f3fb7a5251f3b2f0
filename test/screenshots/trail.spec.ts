import type { Page } from '@playwright/test';
import { formatConnectCode } from '@vieira/core';
import { range } from 'es-toolkit';
import { seedConnection, seedConnectToken } from '../../dev/seed/seedConnections';
import { seedAccount, type AdminClients } from '../../dev/seed/seedRecords';
import { seedPresence, seedTrail } from '../../dev/seed/seedTrail';
import { fillField, findText, pressButton, selectTab, setOnline } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { pressPin, toggleFilters } from '../e2e/support/map';
import { openTrailSection, scanQrCode, sendChatMessage } from '../e2e/support/trail';
import { clearRouteSection, seedTrailWalker } from '../utils/trailFixtures';
import { captureScreen } from './captureScreen';

async function seedBusyTrail(admin: AdminClients, visibleOnTrail = true) {
  const position = { routeId: 'norte', kmAlong: 36 };
  await clearRouteSection(admin, position.routeId, { minKm: 0, maxKm: 70 });
  const account = await seedTrailWalker(admin, { ...position, visibleOnTrail });
  await seedTrail(admin, account, position);
  return account;
}

async function captureWithText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expect(findText(page, text)).toBeVisible();
  await captureScreen(page, `trail-${name}`);
}

test('people', async ({ openApp, admin }) => {
  const page = await openApp(await seedBusyTrail(admin, false));
  await selectTab(page, 'Trail');
  await captureWithText(page, 'intro', 'you are hidden');
  await pressButton(page, 'Stay hidden');
  await captureWithText(page, 'people-hidden', 'Giulia');
  await pressButton(page, 'Show me on the Trail');
  await captureWithText(page, 'people', 'you are visible');
  await setOnline(page, false);
  await captureWithText(page, 'people-offline', 'Last updated');
});

test('crowded route', async ({ openApp, admin }) => {
  const routeId = 'norte';
  const names = ['María de los Ángeles Fernández', 'Wolfgang', 'Siobhán', 'Luca', 'Hye-jin'];
  await clearRouteSection(admin, routeId, { minKm: 275, maxKm: 325 });
  for (const index of range(70)) {
    const person = { userId: `crowd-${index}`, displayName: names[index % names.length] ?? '' };
    await seedPresence(admin, person, { routeId, kmAlong: 287.5 + index / 2, ageMinutes: index });
  }
  const page = await openApp(
    await seedTrailWalker(admin, { routeId, kmAlong: 300, visibleOnTrail: true }),
  );
  await selectTab(page, 'Trail');
  await captureWithText(page, 'people-crowded', 'Near you');
});

test('empty states', async ({ openApp, admin }) => {
  await clearRouteSection(admin, 'norte', { minKm: 475, maxKm: 525 });
  const walker = await seedTrailWalker(admin, {
    routeId: 'norte',
    kmAlong: 500,
    visibleOnTrail: true,
  });
  const page = await openApp(walker);
  await selectTab(page, 'Trail');
  await captureWithText(page, 'people-empty', 'A quiet stretch');
  await selectTab(page, 'Board');
  await captureWithText(page, 'board-empty', 'Nothing on the board yet');
  await selectTab(page, 'Messages');
  await captureWithText(page, 'messages-empty', 'Keep your Camino family close');
  await selectTab(page, 'People');
  await page.evaluate((walkId) => {
    window.vieira.runtime.sessionStore.getState().session?.positionStore.setState({
      position: {
        walkId,
        coordinates: [0, 0],
        kmAlong: 500,
        offsetM: 9000,
        recordedAt: Date.now(),
      },
    });
  }, walker.walkId);
  await captureWithText(page, 'far-from-route', 'You are away from the route');
});

test('guest and no walk', async ({ openApp, admin }) => {
  const page = await openApp();
  await selectTab(page, 'Trail');
  await captureWithText(page, 'guest', 'Meet the pilgrims around you');
  const account = await seedAccount(admin, { visibleOnTrail: true });
  await page.evaluate((credentials) => window.vieira.signIn(credentials), account);
  await captureWithText(page, 'no-walk', 'The Trail starts with your walk');
});

test('board', async ({ openApp, admin }) => {
  const page = await openApp(await seedBusyTrail(admin));
  await openTrailSection(page, 'Board');
  await captureWithText(page, 'board', 'loveliest sello');
  await pressButton(page, 'Write a post');
  await captureWithText(page, 'rules', 'Community rules');
  await pressButton(page, 'I agree');
  await fillField(page, 'Your post', 'The tap by the chapel works, and the water is ice cold.');
  await captureWithText(page, 'composer', 'New post');
  await setOnline(page, false);
  await pressButton(page, 'Post to the board');
  await captureWithText(page, 'board-queued', 'Waiting for signal');
  await pressButton(page, 'Delete post');
  await captureWithText(page, 'delete-post', 'Delete this post?');
});

test('post on the map', async ({ openApp, admin }) => {
  const page = await openApp(await seedBusyTrail(admin));
  await selectTab(page, 'Map');
  await toggleFilters(page, ['Hostels']);
  await pressPin(page, 'post');
  await captureWithText(page, 'post-sheet', 'From the board');
});

test('connect', async ({ openApp, admin }) => {
  const giulia = await seedAccount(admin, { displayName: 'Giulia' });
  const page = await openApp(await seedAccount(admin));
  await selectTab(page, 'Trail');
  await page.evaluate(() => window.vieira.services.qrScanner.setAccess('denied'));
  await pressButton(page, 'Scan QR');
  await captureWithText(page, 'camera-denied', 'Open settings');
  await selectTab(page, 'My QR');
  await captureWithText(page, 'my-qr', 'Works once');
  await page.evaluate(() => window.vieira.services.qrScanner.setAccess('granted'));
  await selectTab(page, 'Scan QR');
  await scanQrCode(page, 'menu of the day');
  await captureWithText(page, 'scan-refused', 'not a Vieira code');
  await scanQrCode(page, formatConnectCode(await seedConnectToken(admin, giulia.userId)));
  await captureWithText(page, 'connected', 'You and Giulia are connected');
});

test('messages', async ({ openApp, admin }) => {
  const page = await openApp(await seedBusyTrail(admin));
  await openTrailSection(page, 'Messages');
  await captureWithText(page, 'messages', 'Where are you sleeping tonight?');
  await pressButton(page, /Giulia/);
  await expect(findText(page, 'Save me a slice')).toBeVisible();
  await setOnline(page, false);
  await sendChatMessage(page, 'Zarautz, if my knees agree.');
  await captureWithText(page, 'conversation', 'Waiting for signal');
});

test('long conversation', async ({ openApp, admin }) => {
  const anna = await seedAccount(admin);
  const jonas = await seedAccount(admin, { displayName: 'Jonas' });
  const messages = range(70).map((index) => ({
    sender: index % 3 === 0 ? anna : jonas,
    text: `Passed waymark ${index + 1}.`,
    ageMinutes: (70 - index) * 60,
  }));
  await seedConnection(admin, [anna, jonas], messages);
  const page = await openApp(anna);
  await openTrailSection(page, 'Messages');
  await pressButton(page, /Jonas/);
  await expect(findText(page, 'Passed waymark 70.')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, 'Passed waymark 1.')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'trail-conversation-history');
});

test('moderation', async ({ openApp, admin }) => {
  const page = await openApp(await seedBusyTrail(admin));
  await selectTab(page, 'Trail');
  await pressButton(page, 'Options for Giulia');
  await captureWithText(page, 'person-menu', 'Send a message');
  await pressButton(page, 'Report');
  await captureWithText(page, 'report', 'Report Giulia');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Giulia');
  await pressButton(page, 'Block');
  await captureWithText(page, 'block', 'Block Giulia?');
  await pressButton(page, 'Block');
  await selectTab(page, 'Profile');
  await pressButton(page, /Blocked people/);
  await captureWithText(page, 'blocked-people', 'Since');
});
