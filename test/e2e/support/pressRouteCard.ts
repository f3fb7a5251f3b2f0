import { expect, type Page } from '@playwright/test';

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
