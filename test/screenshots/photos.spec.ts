import { drawLandscape } from '../../dev/seed/drawLandscape';
import { drawStamp } from '../../dev/seed/drawStamp';
import { seedPhotos, seedStamps } from '../../dev/seed/seedPhotos';
import { findText, pressButton, setOnline } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import {
  addPhotosInJournal,
  findPhotoThumbnails,
  openJournalSection,
  pickJpegFiles,
  renderJpeg,
} from '../e2e/support/photos';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { captureScreen } from './captureScreen';

test('grid and viewer', async ({ admin, openApp }) => {
  const { account, ...demoWalk } = await seedAccountWithWalk(admin, { walkedStageCount: 3 });
  await seedPhotos(admin, demoWalk, { photosPerDay: 5 });
  const page = await openApp(account);
  await openJournalSection(page, 'Photos');
  await expect(findPhotoThumbnails(page).nth(9).locator('img')).toBeAttached();
  await captureScreen(page, 'photos-grid');

  await findPhotoThumbnails(page).nth(2).click();
  await captureScreen(page, 'photos-viewer');
  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 8 });
  await page.mouse.up();
  await expect(findText(page, '4 of 15')).toBeVisible();
  await pressButton(page, 'Next photo');
  await pressButton(page, 'Next photo');
  await expect(findText(page, '6 of 15')).toBeVisible();
  await captureScreen(page, 'photos-viewer-portrait');
  await pressButton(page, 'Close');

  await pressButton(page, 'Select');
  for (const index of [0, 4]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen(page, 'photos-selection');
  await pressButton(page, 'Delete (2)');
  await captureScreen(page, 'photos-delete');
});

test('import states', async ({ admin, openApp }) => {
  const { account } = await seedAccountWithWalk(admin, { walkedStageCount: 3 });
  const page = await openApp(account);
  await openJournalSection(page, 'Photos');
  await captureScreen(page, 'photos-empty');
  await pressButton(page, 'Add photos');
  await captureScreen(page, 'photos-add');

  await page.evaluate(() => (window.vieira.services.fileStore.isDiskFull = true));
  await pickJpegFiles(page, /Choose from library/, [await renderJpeg(drawLandscape(0))]);
  await expect(findText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'photos-disk-full');

  await page.evaluate(() => (window.vieira.services.photoPicker.refusalReason = 'cameraDenied'));
  await pressButton(page, /Take a photo/);
  await captureScreen(page, 'photos-camera-denied');
});

test('upload states', async ({ admin, openApp }) => {
  const { account } = await seedAccountWithWalk(admin, { walkedStageCount: 3 });
  const page = await openApp(account);
  await openJournalSection(page, 'Photos');
  await setOnline(page, false);
  await addPhotosInJournal(page, 8);
  await captureScreen(page, 'photos-waiting');

  await page.evaluate(() => {
    window.vieira.services.mediaStore.uploadFailure = 'denied';
    window.vieira.services.connectivity.setOnline(true);
  });
  await expect(findText(page, /8 photos could not be uploaded/)).toBeVisible();
  await captureScreen(page, 'photos-upload-failed');
});

test('passport and saved stamp', async ({ admin, openApp }) => {
  const { account, ...demoWalk } = await seedAccountWithWalk(admin, { walkedStageCount: 3 });
  await seedStamps(admin, demoWalk);
  const page = await openApp(account);
  await openJournalSection(page, 'Stamps');
  const stamps = page.getByRole('button', { name: /^Stamp from/ });
  await expect(stamps.nth(3).locator('img')).toBeAttached();
  await captureScreen(page, 'stamps-passport');
  await findText(page, /This copy is a keepsake/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stamps-last-page');
  await stamps.last().click();
  await captureScreen(page, 'stamps-edit');
});

test('first stamp', async ({ admin, openApp }) => {
  const { account } = await seedAccountWithWalk(admin, { walkedStageCount: 3 });
  const page = await openApp(account);
  await openJournalSection(page, 'Stamps');
  await captureScreen(page, 'stamps-empty');
  await pressButton(page, 'Add stamp');
  await pressButton(page, 'Save stamp');
  await captureScreen(page, 'stamps-new');
  await pickJpegFiles(page, 'Camera', [await renderJpeg(drawStamp('Arzúa', 1))]);
  await pressButton(page, 'Close');
  await captureScreen(page, 'stamps-discard');
});
