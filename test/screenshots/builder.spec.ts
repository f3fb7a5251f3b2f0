import type { Page } from '@playwright/test';
import { seedAccount } from '../../dev/seed/seedRecords';
import { fillField, findText, pickFiles, pressButton } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { drawRoute, pressMapAt } from '../e2e/support/routeBuilder';
import { createGpxFile, generateRecording } from '../utils/customRouteFixtures';
import { captureScreen } from './captureScreen';

async function importFile(page: Page, bytes: Uint8Array): Promise<void> {
  const file = { name: 'route.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(bytes) };
  await pickFiles(page, 'Import a GPX file', [file]);
}

test('drawing a route', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin));
  await pressButton(page, 'Create a route');
  await captureScreen(page, 'builder-empty');
  await drawRoute(page);
  await captureScreen(page, 'builder-drawn');
  await pressMapAt(page, [280, 390]);
  await captureScreen(page, 'builder-waypoint');
  await pressButton(page, /^Stage 1/);
  await captureScreen(page, 'builder-stage');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await fillField(page, 'Route name', 'The monastery way');
  await captureScreen(page, 'builder-save');
  await pressButton(page, 'Save route');
  await pressButton(page, 'More options');
  await captureScreen(page, 'builder-menu');
});

test('importing a route', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Create a route');
  await importFile(page, Buffer.from('<html></html>'));
  await expect(findText(page, 'The file was not imported')).toBeVisible();
  await captureScreen(page, 'builder-import-refused');
  await importFile(page, createGpxFile([generateRecording(6000)]));
  await expect(findText(page, /1 stage/)).toBeVisible();
  await pressMapAt(page, [195, 350]);
  await captureScreen(page, 'builder-imported');
});
