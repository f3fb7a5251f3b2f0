import { expect, type Page } from '@playwright/test';
import type { LocationAccess } from '../../../app/services/location/LocationService';
import { findText, pressButton } from './actions';

/** Opens the current walk from the bar above the tabs. */
export function openActiveWalk(page: Page): Promise<void> {
  return pressButton(page, /^Open walk/);
}

/** Returns from the Active walk screen to the tabs. */
export function minimizeActiveWalk(page: Page): Promise<void> {
  return pressButton(page, 'Minimise');
}

/** Accepts the location disclosure, which precedes the first stage on each phone. */
export async function acceptLocationDisclosure(page: Page): Promise<void> {
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
}

/** From any tab, starts this phone's first stage of a seeded walk. Ends on Active walk. */
export async function startStage(page: Page): Promise<void> {
  await openActiveWalk(page);
  await pressButton(page, 'Start today’s stage');
  await acceptLocationDisclosure(page);
}

/** Walks `distanceKm` further along the active walk's catalog route, advancing the app's clock. */
export function simulateWalking(page: Page, distanceKm: number): Promise<void> {
  return page.evaluate(async (distanceKm) => {
    const { runtime, services } = window.vieira;
    const { session } = runtime.sessionStore.getState();
    const walk = session?.records.walks.listRecords().find(({ status }) => status === 'active');
    const route = walk && services.catalog.getRoute(walk.routeId);
    if (!session || !route) throw new Error('No walk on a catalog route is active');
    const startKm = session.positionStore.getState().position?.kmAlong ?? walk.startKm;
    await services.location.walkLine({ line: route.line, startKm, distanceKm });
  }, distanceKm);
}

/** Ends the open stage at the suggested overnight stop. Ends on the stage summary. */
export async function endStage(page: Page): Promise<void> {
  await pressButton(page, 'End stage');
  await pressButton(page, 'Save stage');
  await expect(findText(page, 'Stage complete')).toBeVisible();
}

/** Changes the permission as the system settings do, then returns to the app. */
export function setLocationAccess(page: Page, access: LocationAccess): Promise<void> {
  return page.evaluate((access) => {
    window.vieira.services.location.setAccess(access);
    window.vieira.runtime.deviceStore.setState({ isForeground: false });
    window.vieira.runtime.deviceStore.setState({ isForeground: true });
  }, access);
}
