import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../common';
import { getCentroid, measureStepM } from './fixWindow';
import { locationFixSchema, type LocationFix } from './locationFix';

const STOP_WINDOW_MS = MINUTE_MS;
const SAMPLE_INTERVAL_MS = 10 * SECOND_MS;
/** Whatever the accuracy, a window that is wider than this holds a walker at 3 km/h or more. */
const MAX_WINDOW_RADIUS_M = 25;
const MIN_DEPARTURE_RADIUS_M = 22;
const DEPARTURE_ACCURACY_FACTOR = 2.5;
/** One fix outside the departure radius can be a reflection; a departure lasts. */
const MIN_DEPARTURE_MS = 4 * SECOND_MS;

const movingSchema = z.object({
  status: z.literal('moving'),
  samples: z.array(locationFixSchema),
});
const stoppedSchema = z.object({
  status: z.literal('stopped'),
  /** Running mean of `fixCount` positions. */
  center: locationFixSchema.pick({ lon: true, lat: true }),
  fixCount: z.int().positive(),
  /** Timestamp since which every fix has been outside the departure radius. */
  departedAt: z.number().nullable(),
});
export const motionSchema = z.discriminatedUnion('status', [movingSchema, stoppedSchema]);
type Moving = z.infer<typeof movingSchema>;
type Stopped = z.infer<typeof stoppedSchema>;
type Motion = Moving | Stopped;

export function createStop({ lon, lat }: Stopped['center'], fixCount = 1): Stopped {
  return { status: 'stopped', center: { lon, lat }, fixCount, departedAt: null };
}

function getDepartureRadiusM({ accuracyM }: LocationFix): number {
  return Math.max(MIN_DEPARTURE_RADIUS_M, DEPARTURE_ACCURACY_FACTOR * accuracyM);
}

/** A stop begins within half of the radius that ends it. This hysteresis absorbs drift. */
export function isAtStop(center: Stopped['center'], fix: LocationFix): boolean {
  return measureStepM(center, fix) <= getDepartureRadiusM(fix) / 2;
}

function detectStop({ samples }: Moving, fix: LocationFix): Motion {
  const getAgeMs = (sample: LocationFix) => fix.timestamp - sample.timestamp;
  const lastSample = samples.at(-1) ?? fix;
  if (getAgeMs(lastSample) < SAMPLE_INTERVAL_MS) return { status: 'moving', samples };
  // The first fix after a signal gap is unreliable, so it has to pass as a departure.
  if (getAgeMs(lastSample) > STOP_WINDOW_MS) return detectDeparture(createStop(lastSample), fix);

  const recentCount = samples.filter((sample) => getAgeMs(sample) < STOP_WINDOW_MS).length;
  const isWindowFull = recentCount < samples.length;
  const windowSamples = [...samples.slice(-(recentCount + 1)), fix];
  const center = getCentroid(windowSamples);
  const isStationary = windowSamples.every(
    (sample) => isAtStop(center, sample) && measureStepM(center, sample) <= MAX_WINDOW_RADIUS_M,
  );
  return isWindowFull && isStationary
    ? createStop(center, windowSamples.length)
    : { status: 'moving', samples: windowSamples };
}

function detectDeparture(stop: Stopped, fix: LocationFix): Motion {
  const { center } = stop;
  if (isAtStop(center, fix)) {
    const fixCount = stop.fixCount + 1;
    const lon = center.lon + (fix.lon - center.lon) / fixCount;
    const lat = center.lat + (fix.lat - center.lat) / fixCount;
    return createStop({ lon, lat }, fixCount);
  }
  if (measureStepM(center, fix) <= getDepartureRadiusM(fix)) return { ...stop, departedAt: null };

  const departedAt = stop.departedAt ?? fix.timestamp;
  return fix.timestamp - departedAt >= MIN_DEPARTURE_MS
    ? { status: 'moving', samples: [fix] }
    : { ...stop, departedAt };
}

export function updateMotion(motion: Motion, fix: LocationFix): Motion {
  return motion.status === 'moving' ? detectStop(motion, fix) : detectDeparture(motion, fix);
}
