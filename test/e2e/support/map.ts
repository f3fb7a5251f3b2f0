import { expect, type Locator, type Page } from '@playwright/test';
import type { RenderedPoint } from '../../../dev/fakes/map/renderedState';
import { fillField, pressButton } from './actions';

const LONG_PRESS_DURATION_MS = 900;

/** The map of the Map tab. Its `data-map-*` attributes describe what the canvas draws. */
export function findMap(page: Page): Locator {
  return page.locator('[data-map-idle]:visible:not([aria-hidden="true"] *)');
}

export function waitUntilMapIdle(page: Page): Promise<void> {
  return expect(findMap(page)).toHaveAttribute('data-map-idle', 'true');
}

export async function listPins(page: Page, kind: string): Promise<RenderedPoint[]> {
  await waitUntilMapIdle(page);
  const json = await findMap(page).getAttribute('data-map-pins');
  return (JSON.parse(json ?? '[]') as RenderedPoint[]).filter((pin) => pin.kind === kind);
}

/** Presses the first drawn pin of `kind` and waits for its sheet. */
export function pressPin(page: Page, kind: string): Promise<void> {
  // A camera move that has not started yet can shift the pin after it is read.
  return expect(async () => {
    const [position] = await listPins(page, kind);
    expect(position, `a drawn ${kind} pin`).toBeDefined();
    await findMap(page).click({ position });
    await expect(page.getByRole('dialog')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

export async function longPressMapCenter(page: Page): Promise<void> {
  await waitUntilMapIdle(page);
  await findMap(page).click({ delay: LONG_PRESS_DURATION_MS });
}

export async function selectMapRoute(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, /^Change route/);
  await page.getByRole('radio', { name }).click();
}

/** Fills the open place form. The catalog has no shelter pins, so this place's pin is unique. */
export async function fillShelterForm(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: 'Shelter' }).click();
  await fillField(page, 'Name', name);
}

export async function toggleFilters(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}
