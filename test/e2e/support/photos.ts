import { expect, type Locator, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { drawLandscape } from '../../../dev/seed/drawLandscape';
import { drawStamp } from '../../../dev/seed/drawStamp';
import { findText, pickFiles, pressButton, selectTab } from './actions';
import { openWalkJournal } from './journal';

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Presses the button that opens the picker, and picks one file for each of `contents`. */
export async function pickJpegFiles(
  page: Page,
  buttonName: string | RegExp,
  contents: Buffer[],
): Promise<void> {
  const files = contents.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await pickFiles(page, buttonName, files);
}

/** Starts on any tab, for an account whose one walk is on the Francés. */
export async function openJournalSection(page: Page, section: 'Photos' | 'Stamps'): Promise<void> {
  await openWalkJournal(page);
  await selectTab(page, section);
}

export function findPhotoThumbnails(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo, / });
}

/** Picks photos in the open "Add photos" sheet and waits until they are saved. */
export async function chooseLibraryPhotos(page: Page, count = 1): Promise<void> {
  const contents = await Promise.all(range(count).map(drawLandscape).map(renderJpeg));
  await pickJpegFiles(page, /Choose from library/, contents);
  await expect(page.getByRole('dialog', { name: 'Add photos' })).toBeHidden();
}

/** Starts in a walk's journal and ends in its Photos section. */
export async function addPhotosInJournal(page: Page, count = 1): Promise<void> {
  await selectTab(page, 'Photos');
  await pressButton(page, 'Add photos');
  await chooseLibraryPhotos(page, count);
}

/** Starts in a walk's journal and ends in its Photos section. */
export async function deleteNewestPhoto(page: Page): Promise<void> {
  await selectTab(page, 'Photos');
  await pressButton(page, 'Select');
  await page
    .getByRole('checkbox', { name: /^Photo, / })
    .first()
    .click();
  await pressButton(page, 'Delete (1)');
  await pressButton(page, 'Delete photo');
  await expect(findText(page, 'Photo deleted')).toBeVisible();
}

/** Starts in a walk's journal and ends in its Stamps section. */
export async function addStampInJournal(page: Page): Promise<void> {
  await selectTab(page, 'Stamps');
  await pressButton(page, 'Add stamp');
  await pickJpegFiles(page, 'Camera', [await renderJpeg(drawStamp('Palas de Rei', 4))]);
  await expect(page.getByRole('img', { name: 'Photo of the stamp' })).toBeVisible();
  await pressButton(page, 'Save stamp');
  await expect(findText(page, 'Stamp saved')).toBeVisible();
}
