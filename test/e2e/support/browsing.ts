import { expect, type Page } from '@playwright/test';
import { pressButton } from './actions';

/** Opens the stage of the Francés that ends in `endName`, starting from the Routes tab. */
export async function openFrancesStage(page: Page, endName: string): Promise<void> {
  await pressButton(page, /^Camino Francés/);
  await pressButton(page, new RegExp(`^\\d+ ${endName}`));
}

/** Drags from the left edge of the elevation profile to `fraction` of its width. */
export async function dragAlongProfile(page: Page, fraction: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Position on the elevation profile' });
  await slider.hover({ position: { x: 1, y: 20 } });
  const box = await slider.boundingBox();
  if (!box) throw new Error('The elevation profile has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, box.y + 20, { steps: 5 });
  await page.mouse.up();
}

/** Scrolls the Routes tab until its virtualized list renders the card, then presses it. */
export async function pressRouteCard(page: Page, name: RegExp): Promise<void> {
  const card = page.getByRole('button', { name });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass();
  await card.click();
}
