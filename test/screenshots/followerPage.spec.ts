import type { Page } from '@playwright/test';
import { getLocalDate, HOUR_MS, MINUTE_MS, type Walk } from '@vieira/core';
import { getFunctionsUrl } from '../../dev/addresses';
import { seedPhotos } from '../../dev/seed/seedPhotos';
import { expect, test } from '../e2e/support/fixtures';
import { submitEncouragement } from '../e2e/support/followers';
import { seedFollowedWalk, seedWalkPlace } from '../utils/followerFixtures';
import type { AccountWithWalkOptions } from '../utils/seedAccountWithWalk';
import { checkAccessibility, writeScreenshots } from './captureScreen';

const PHONE_VARIANTS = [
  { width: 390, height: 1560, colorScheme: 'light' },
  { width: 390, height: 1560, colorScheme: 'dark' },
  { width: 320, height: 1560, colorScheme: 'light' },
] as const;
const DESKTOP_VARIANTS = [
  { width: 1360, height: 860, colorScheme: 'light' },
  { width: 1360, height: 860, colorScheme: 'dark' },
] as const;

function advanceWalk(km: number, ageMs: number) {
  return (walk: Walk): Partial<Walk> => ({
    progress: {
      kmAlong: (walk.progress?.kmAlong ?? 0) + km,
      recordedAt: Date.now() - ageMs,
      isOffRoute: false,
    },
    openStage: km > 0 ? { id: 'open-stage', date: getLocalDate(Date.now()), km: km + 0.3 } : null,
  });
}

const WALKS: Record<string, AccountWithWalkOptions> = {
  'not-started': { status: 'planned', routeId: 'portugues' },
  walking: { getWalkChanges: advanceWalk(14, 4 * MINUTE_MS) },
  paused: { status: 'paused', firstStageOrder: 1, walkedStageCount: 14 },
  arrived: { lastDayAt: Date.now(), getWalkChanges: advanceWalk(0, 12 * MINUTE_MS) },
  'no-news': {
    routeId: 'primitivo',
    walkedStageCount: 3,
    getWalkChanges: advanceWalk(9, 5 * HOUR_MS),
  },
  finished: { status: 'finished', routeId: 'ingles', walkedStageCount: 6 },
};

/** With `germanUrl`, the narrowest variant shows that page, and is captured last. */
async function capturePage(page: Page, name: string, germanUrl?: string): Promise<void> {
  for (const [device, variants] of Object.entries({
    desktop: DESKTOP_VARIANTS,
    phone: PHONE_VARIANTS,
  })) {
    const images: Buffer[] = [];
    for (const variant of variants) {
      await page.setViewportSize(variant);
      await page.emulateMedia({ colorScheme: variant.colorScheme, reducedMotion: 'reduce' });
      if (germanUrl && variant.width === 320) await page.goto(germanUrl);
      await page.evaluate(() => window.scrollTo(0, 0));
      await page.evaluate(() =>
        Promise.all(
          Array.from(document.images)
            .filter((image) => image.getBoundingClientRect().top < window.innerHeight)
            .map((image) => image.decode()),
        ),
      );
      images.push(await page.screenshot());
      if (variant.width === 390) await checkAccessibility(page, name);
    }
    await writeScreenshots(`follower-page-${name}-${device}`, images);
  }
}

for (const [name, options] of Object.entries(WALKS)) {
  test(`follower page: ${name}`, async ({ admin, page }) => {
    const seeded = await seedFollowedWalk(admin, options);
    const stageLogs = seeded.stageLogs.slice(-1);
    await seedPhotos(admin, { ...seeded, stageLogs }, { photosPerDay: name === 'arrived' ? 6 : 3 });
    if (stageLogs.length > 0) await seedWalkPlace(admin, seeded);
    await page.goto(seeded.url);
    await capturePage(page, name, `${seeded.url}?lang=de`);
  });
}

test('follower page: gallery and viewer', async ({ admin, page }) => {
  const seeded = await seedFollowedWalk(admin, { walkedStageCount: 1 });
  await seedPhotos(admin, seeded, { photosPerDay: 8 });
  await page.goto(seeded.url);
  await page.getByRole('link', { name: 'All 8 photos' }).click();
  await capturePage(page, 'gallery');
  await page
    .getByRole('link', { name: /^Photo from/ })
    .first()
    .click();
  await capturePage(page, 'viewer');
});

test('follower page: detail map without tiles, and a refused message', async ({ admin, page }) => {
  await page.route('**/mapTile/**', (route) => route.abort());
  await page.goto((await seedFollowedWalk(admin, WALKS.walking)).url);
  await page.getByRole('link', { name: 'Zoom in' }).click();
  await submitEncouragement(page, 'Mum', 'So proud of you! '.repeat(31));
  await expect(page.getByText('at most 500 characters')).toBeVisible();
  await capturePage(page, 'refused');
});

test('follower page: invalid link', async ({ page }) => {
  const url = `${getFunctionsUrl()}/follow/unknown`;
  await page.goto(url);
  await capturePage(page, 'invalid', `${url}?lang=de`);
});
