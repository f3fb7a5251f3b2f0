import { buildCustomRoute, customRouteSchema, walkSchema } from '@vieira/core';
import { seedInvite } from '../../dev/seed/seedFollowers';
import { seedAccount } from '../../dev/seed/seedRecords';
import { fillField, pressButton, submitSignInForm, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';
import { fetchOnlyRecord } from './support/records';
import { drawRoute } from './support/routeBuilder';
import { acceptLocationDisclosure, endStage } from './support/walking';

test('a route drawn by a guest is saved, walked and shown on a follower page', async ({
  admin,
  openApp,
  page,
}) => {
  const account = await seedAccount(admin);
  const app = await openApp();
  await pressButton(app, 'Create a route');
  await drawRoute(app);
  await pressButton(app, 'Save');
  await fillField(app, 'Route name', 'The monastery way');
  await pressButton(app, 'Save route');
  await submitSignInForm(app, account);
  await pressButton(app, 'Start walk');
  await waitUntilSynced(app);

  const { line } = buildCustomRoute(
    customRouteSchema.parse(await fetchOnlyRecord(admin, 'routes', account.userId)),
  );
  await app.evaluate(() => window.vieira.services.location.setPosition(null));
  await pressButton(app, 'Start now');
  await acceptLocationDisclosure(app);
  await app.evaluate((section) => window.vieira.services.location.walkLine(section), {
    line,
    startKm: 0,
    distanceKm: 2,
  });
  await endStage(app);
  await waitUntilSynced(app);

  const walk = walkSchema.parse(await fetchOnlyRecord(admin, 'walks', account.userId));
  await page.goto((await seedInvite(admin, walk)).url);
  await expect(page.getByText('The monastery way').first()).toBeVisible();
  await expect(page.getByRole('definition').first()).toHaveText('2.0 km');
});
