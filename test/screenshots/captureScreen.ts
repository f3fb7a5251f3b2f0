import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_MS = 450;
const DEFAULT_VARIANT = { width: 390, height: 844, colorScheme: 'light', language: 'en' } as const;
const DARK_VARIANT = { ...DEFAULT_VARIANT, colorScheme: 'dark' } as const;
const NARROW_VARIANT = { width: 320, height: 640, colorScheme: 'light', language: 'de' } as const;
const VARIANTS = [DEFAULT_VARIANT, DARK_VARIANT, NARROW_VARIANT];

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.setViewportSize(variant);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(async (language) => {
    await window.vieira.runtime.i18n.changeLanguage(language);
  }, variant.language);
  await page.waitForTimeout(TRANSITION_MS);
  await expect(page.locator('[data-map-idle="false"]:visible')).toHaveCount(0);
}

export async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Writes the images side by side to `screenshots/{name}.png`. */
export async function writeScreenshots(name: string, images: Buffer[]): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const join = { across: images.length, shim: 16, background: '#8b8790' };
  await sharp(images, { join }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/** Captures the app in light, in dark and at 320 points in German, and scans its accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    images.push(await page.screenshot());
    if (variant === DEFAULT_VARIANT) await checkAccessibility(page, name);
  }
  await writeScreenshots(name, images);
  await applyVariant(page, DEFAULT_VARIANT);
}
