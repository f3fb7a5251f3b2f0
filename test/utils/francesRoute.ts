import type { Hostel, Route } from '@vieira/core';
import { getCatalogRoute } from '../../dev/seed/getCatalogRoute';

export const SARRIA_STAGE_ID = 'frances-29';

export function getFrancesRoute(): Route {
  return getCatalogRoute('frances');
}

/** Returns the Francés with only the given hostels, which by default list no opening dates. */
export function createRouteWithHostels(hostelFields: Partial<Hostel>[]): Route {
  const route = getFrancesRoute();
  const hostels = route.hostels
    .slice(0, hostelFields.length)
    .map((hostel, index) => ({ ...hostel, openFrom: null, openTo: null, ...hostelFields[index] }));
  return { ...route, hostels };
}
