import { MEDIA_LIMITS } from '@vieira/core';
import sharp from 'sharp';
import { drawLandscape } from '../../dev/seed/drawLandscape';
import { seedAccountWithWalk } from '../utils/seedAccountWithWalk';
import { findText, pressButton, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';
import { findPhotoThumbnails, openJournalSection, pickJpegFiles } from './support/photos';

/** A portrait photo as a camera stores it: landscape pixels and an EXIF rotation. */
function renderCameraJpeg(): Promise<Buffer> {
  const image = sharp(Buffer.from(drawLandscape(0))).resize(2400, 1800);
  return image.withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

test('a photo is added, restored on a fresh install and deleted everywhere', async ({
  admin,
  openApp,
}) => {
  const { account } = await seedAccountWithWalk(admin);
  const mediaFiles = admin.firestore
    .collection('mediaFiles')
    .where('ownerId', '==', account.userId);

  const firstPhone = await openApp(account);
  await openJournalSection(firstPhone, 'Photos');
  await pressButton(firstPhone, 'Add photos');
  await pickJpegFiles(firstPhone, /Choose from library/, [await renderCameraJpeg()]);
  await expect(findPhotoThumbnails(firstPhone)).toHaveCount(1);
  await expect(findText(firstPhone, 'Photo added')).toBeVisible();
  await waitUntilSynced(firstPhone);

  const [imageFile] = (await mediaFiles.where('variant', '==', 'image').get()).docs;
  const { width, height, exif } = await sharp(imageFile?.get('bytes') as Buffer).metadata();
  expect([width, height, exif]).toEqual([1200, MEDIA_LIMITS.image.maxSidePx, undefined]);

  const secondPhone = await openApp(account);
  await openJournalSection(secondPhone, 'Photos');
  const thumbnail = findPhotoThumbnails(secondPhone);
  await expect(thumbnail.locator('img')).toHaveJSProperty(
    'naturalHeight',
    MEDIA_LIMITS.thumbnail.maxSidePx,
  );

  await thumbnail.click();
  await pressButton(secondPhone, 'Delete');
  await pressButton(secondPhone, 'Delete photo');
  await expect(findText(secondPhone, 'Keep what you saw')).toBeVisible();
  await expect(findText(firstPhone, 'Keep what you saw')).toBeVisible();
  await waitUntilSynced(secondPhone);
  expect((await mediaFiles.get()).size).toBe(0);
});
