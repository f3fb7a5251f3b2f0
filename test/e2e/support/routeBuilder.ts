import { expect, type Page } from '@playwright/test';
import { fillField, pressButton } from './actions';
import { waitUntilMapIdle } from './map';

/** Longer than the interval in which the map takes two taps for a double tap. */
const TAP_INTERVAL_MS = 350;

/** Taps the map at viewport positions. */
export async function pressMapAt(page: Page, ...points: [x: number, y: number][]): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const [x, y] of points) {
    await waitUntilMapIdle(page);
    await page.mouse.click(x, y);
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

/** In an empty builder, draws two stages, the first of which ends in Samos. */
export async function drawRoute(page: Page): Promise<void> {
  await pressMapAt(page, [330, 440], [280, 390], [210, 400]);
  await pressButton(page, 'End stage');
  await fillField(page, 'Where does it end?', 'Samos');
  await pressButton(page, 'Done');
  await pressMapAt(page, [150, 330], [70, 310]);
}
