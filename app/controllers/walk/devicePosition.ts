import { MINUTE_MS, type Coordinates, type LocationFix } from '@vieira/core';
import type { Runtime } from '../runtime/Runtime';
import type { Session } from '../session/Session';
import { refreshLocationAccess } from './locationAccess';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export interface DevicePosition {
  coordinates: Coordinates;
  recordedAt: number;
}

function convertFix(fix: LocationFix | null): DevicePosition | null {
  return fix && { coordinates: [fix.lon, fix.lat], recordedAt: fix.timestamp };
}

export function isRecentPosition({ recordedAt }: DevicePosition, now: number): boolean {
  return now - recordedAt <= MAX_POSITION_AGE_MS;
}

/** Measures one fix, or returns null without permission or a signal. It never prompts. */
export async function measurePosition(runtime: Runtime): Promise<DevicePosition | null> {
  if ((await refreshLocationAccess(runtime)) !== 'granted') return null;
  return convertFix(await runtime.services.location.getCurrentFix());
}

/** Returns a position of the last five minutes. It never prompts, waits for GPS or rejects. */
export async function getRecentPosition(session: Session): Promise<Coordinates | null> {
  const { clock, location } = session.services;
  const { position } = session.positionStore.getState();
  if (position && isRecentPosition(position, clock.getTime())) return position.coordinates;
  try {
    if ((await location.getAccess()) !== 'granted') return null;
    return convertFix(await location.getLastKnownFix(MAX_POSITION_AGE_MS))?.coordinates ?? null;
  } catch {
    return null;
  }
}
