import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { LocationAccess } from '../../services/location/LocationService';
import { memoizePerOwner } from '../../stores/memoizePerOwner';
import type { Runtime } from '../runtime/Runtime';

/** `position` is one fix on screen; `tracking` continues in the background. */
export type LocationPurpose = 'position' | 'tracking';
export type LocationProblem = Exclude<LocationAccess, 'granted'>;

const TRACKING_CONSENT_KEY = 'trackingConsent';

/** `access` is null until it is first read. */
export const getLocationAccessStore = memoizePerOwner((_runtime: Runtime) =>
  createStore<{ access: LocationAccess | null }>(() => ({ access: null })),
);

export async function refreshLocationAccess(runtime: Runtime): Promise<LocationAccess> {
  const access = await runtime.services.location.getAccess();
  getLocationAccessStore(runtime).setState({ access });
  return access;
}

/**
 * Returns the access for `purpose`. A permission that was given for the map is `undetermined` for
 * tracking until the user has accepted the tracking disclosure, which Google Play requires.
 */
export async function checkLocationAccess(
  runtime: Runtime,
  purpose: LocationPurpose,
): Promise<LocationAccess> {
  const access = await refreshLocationAccess(runtime);
  if (access !== 'granted' || purpose === 'position') return access;
  const hasConsent = await runtime.storage.readValue(TRACKING_CONSENT_KEY, z.boolean());
  return hasConsent ? 'granted' : 'undetermined';
}

/** Shows the system prompt. Call it only after the user has accepted the disclosure. */
export async function requestLocationAccess(
  runtime: Runtime,
  purpose: LocationPurpose,
): Promise<LocationAccess> {
  if (purpose === 'tracking') await runtime.storage.writeValue(TRACKING_CONSENT_KEY, true);
  const access = await runtime.services.location.requestAccess();
  getLocationAccessStore(runtime).setState({ access });
  return access;
}

export function openLocationSettings(
  { services }: Runtime,
  problem: LocationProblem,
): Promise<void> {
  return problem === 'servicesOff'
    ? services.location.openLocationSettings()
    : services.device.openSettings();
}
