import type { TrackPoint } from '@vieira/core';

export interface Hike {
  id: string;
  /** A hike replaces a stored one that has the same `id` and a lower version. */
  version: number;
  title: string;
  startedAt: number;
  /** Later than the last point. */
  endedAt: number;
  distanceM: number;
  points: TrackPoint[];
}

/** `partial` means that some of workout, distance and route are allowed, but not all. */
export type HealthAccess = 'granted' | 'partial' | 'denied' | 'unavailable';

export interface HealthStore {
  /** The product name that the user knows. */
  name: string;
  /** Shows the system prompt if the user has not answered it. */
  requestAccess: () => Promise<HealthAccess>;
  /** Requires `granted` access. Resolves after the workout, distance and route are all written. */
  saveHike: (hike: Hike) => Promise<void>;
  openSettings: () => Promise<void>;
}
