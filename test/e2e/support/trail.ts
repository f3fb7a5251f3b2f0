import { expect, type Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { fillField, pressButton, selectTab } from './actions';

export async function openTrailSection(
  page: Page,
  section: 'People' | 'Board' | 'Messages',
): Promise<void> {
  await selectTab(page, 'Trail');
  await selectTab(page, section);
}

/** Decodes the QR code from the pixels on screen, as another phone's camera would. */
export async function readQrCode(page: Page): Promise<string> {
  await expect(page.getByRole('img', { name: 'Your QR code for connecting' })).toBeVisible();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = decodeQrCode(new Uint8ClampedArray(data), info.width, info.height);
  if (!code) throw new Error('The screenshot has no readable QR code');
  return code.data;
}

/** Waits for the scanner to open, then holds `code` in front of it. */
export async function scanQrCode(page: Page, code: string): Promise<void> {
  const scanCode = () =>
    page.evaluate((text) => window.vieira.services.qrScanner.scanCode(text), code);
  await expect.poll(scanCode).toBe(true);
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}
