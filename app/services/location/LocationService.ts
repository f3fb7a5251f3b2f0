import type { LocationFix } from '@vieira/core';

/** `undetermined` means that the system prompt can be shown. `granted` means precise location. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

/** The text that Android shows while it tracks in the background. */
export interface TrackingNotification {
  title: string;
  body: string;
}

/** Calls may overlap, and batches may be unordered or repeated. */
export type TrackingHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt. */
  requestAccess: () => Promise<LocationAccess>;
  /** Opens the system screen or dialog that turns location on for the whole phone. */
  openLocationSettings: () => Promise<void>;
  /** Returns the system's cached fix without starting the receiver. */
  getLastKnownFix: (maxAgeMs: number) => Promise<LocationFix | null>;
  /** Measures one fix. Resolves to null without a signal. */
  getCurrentFix: () => Promise<LocationFix | null>;
  /** Must be called while the bundle is evaluated, since a background event starts no UI. */
  setTrackingHandler: (handler: TrackingHandler) => void;
  /** Rejects in the background on Android. A repeated call replaces the notification. */
  startTracking: (notification: TrackingNotification) => Promise<void>;
  /** Does nothing if tracking is not running. */
  stopTracking: () => Promise<void>;
}
