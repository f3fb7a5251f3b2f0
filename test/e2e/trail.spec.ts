import { HOUR_MS } from '@vieira/core';
import { seedAccount } from '../../dev/seed/seedRecords';
import { seedPost } from '../../dev/seed/seedTrail';
import { clearRouteSection, seedTrailWalker } from '../utils/trailFixtures';
import {
  fillField,
  findText,
  pressButton,
  selectTab,
  setAppTime,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openTrailSection, readQrCode, scanQrCode, sendChatMessage } from './support/trail';

const routeId = 'plata';

test('acceptance 6: two walkers connect by QR code and exchange a message', async ({
  openApp,
  admin,
}) => {
  const annaPage = await openApp(await seedAccount(admin, { displayName: 'Anna' }));
  const brunoPage = await openApp(await seedAccount(admin, { displayName: 'Bruno' }));

  await selectTab(annaPage, 'Trail');
  await pressButton(annaPage, 'My QR');
  await selectTab(brunoPage, 'Trail');
  await pressButton(brunoPage, 'Scan QR');
  await pressButton(brunoPage, 'Open camera');
  await scanQrCode(brunoPage, await readQrCode(annaPage));

  for (const [page, otherName] of [
    [annaPage, 'Bruno'],
    [brunoPage, 'Anna'],
  ] as const) {
    await expect(findText(page, `You and ${otherName} are connected`)).toBeVisible();
    await pressButton(page, 'Close');
    await selectTab(page, 'Messages');
    await expect(page.getByRole('button', { name: otherName })).toBeVisible();
  }

  await pressButton(brunoPage, /Anna/);
  await sendChatMessage(brunoPage, 'Buen Camino, Anna!');
  await pressButton(annaPage, /Buen Camino, Anna!.*New/);
  await sendChatMessage(annaPage, 'See you in Zafra.');
  await expect(findText(annaPage, 'Buen Camino, Anna!')).toBeVisible();
  await expect(findText(brunoPage, 'See you in Zafra.')).toBeVisible();
});

test('acceptance 7: a post is visible at 47 hours and gone after 48', async ({
  openApp,
  admin,
}) => {
  const text = 'The fountain before the bridge is dry.';
  await clearRouteSection(admin, routeId, { minKm: 275, maxKm: 325 });
  const author = await seedAccount(admin, { displayName: 'Bruno' });
  const post = await seedPost(admin, author, { routeId, kmAlong: 302, text, ageMinutes: 47 * 60 });
  const page = await openApp(await seedTrailWalker(admin, { routeId, kmAlong: 300 }));

  await openTrailSection(page, 'Board');
  await expect(findText(page, text)).toBeVisible();

  await setAppTime(page, post.createdAt + 48 * HOUR_MS);
  await expect(findText(page, 'Nothing on the board yet')).toBeVisible();
  await expect(findText(page, text)).toBeHidden();
});

test('acceptance 8: a post at km 100 is seen from km 120 but not from km 130', async ({
  openApp,
  admin,
}) => {
  const text = 'The bakery opens at six.';
  await clearRouteSection(admin, routeId, { minKm: 75, maxKm: 155 });
  async function openBoardAt(kmAlong: number) {
    const page = await openApp(await seedTrailWalker(admin, { routeId, kmAlong }));
    await openTrailSection(page, 'Board');
    return page;
  }

  const authorPage = await openBoardAt(100);
  await expect(findText(authorPage, 'Nothing on the board yet')).toBeVisible();
  await pressButton(authorPage, 'Write a post');
  await pressButton(authorPage, 'I agree');
  await fillField(authorPage, 'Your post', text);
  await pressButton(authorPage, 'Post to the board');
  await expect(findText(authorPage, /48\sh left/)).toBeVisible();
  await waitUntilSynced(authorPage);

  const nearPage = await openBoardAt(120);
  await expect(findText(nearPage, text)).toBeVisible();
  await expect(findText(nearPage, /20\skm behind/)).toBeVisible();

  const farPage = await openBoardAt(130);
  await expect(findText(farPage, 'Nothing on the board yet')).toBeVisible();
});
