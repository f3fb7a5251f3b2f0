import { catalog } from '@vieira/catalog';
import type { Hostel, Route } from '@vieira/core';

export const SARRIA_STAGE_ID = 'frances-29';

export function getFrancesRoute(): Route {
  const route = catalog.getRoute('frances');
  if (!route) throw new Error('The catalog has no route "frances"');
  return route;
}

/** Returns the Francés with only the given hostels, which by default list no opening dates. */
export function createRouteWithHostels(hostelFields: Partial<Hostel>[]): Route {
  const route = getFrancesRoute();
  const hostels = route.hostels
    .slice(0, hostelFields.length)
    .map((hostel, index) => ({ ...hostel, openFrom: null, openTo: null, ...hostelFields[index] }));
  return { ...route, hostels };
}
