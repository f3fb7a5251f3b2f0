import { mean } from 'es-toolkit';
import * as z from 'zod';

const MIN_ELEVATION_CHANGE_M = 3;
/** Length of track over which altitudes are filtered. */
const FILTER_LENGTH_M = 100;
/** The fewest samples that can reject an outlier. */
const MIN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_COUNT = 12;

export const ascentSchema = z.object({
  samples: z.array(z.object({ distanceM: z.number(), altitudeM: z.number() })),
  countedElevationM: z.number().nullable(),
  totalM: z.number().nonnegative(),
});
type Ascent = z.infer<typeof ascentSchema>;

export const INITIAL_ASCENT: Ascent = { samples: [], countedElevationM: null, totalM: 0 };

/** Rejects spikes like a median and averages noise like a mean. */
function getInterquartileMean(values: readonly number[]): number {
  const trimCount = Math.round(values.length / 4);
  const sortedValues = [...values].sort((first, second) => first - second);
  return mean(sortedValues.slice(trimCount, values.length - trimCount));
}

function countElevationChange(ascent: Ascent): Ascent {
  const { samples, countedElevationM, totalM } = ascent;
  if (samples.length < MIN_SAMPLE_COUNT) return ascent;

  const elevationM = getInterquartileMean(samples.map(({ altitudeM }) => altitudeM));
  if (countedElevationM === null) return { ...ascent, countedElevationM: elevationM };

  const changeM = elevationM - countedElevationM;
  if (Math.abs(changeM) <= MIN_ELEVATION_CHANGE_M) return ascent;
  return { samples, countedElevationM: elevationM, totalM: totalM + Math.max(0, changeM) };
}

/** Adds the altitude measured `distanceM` into the segment. */
export function addAltitude(ascent: Ascent, distanceM: number, altitudeM: number): Ascent {
  const samples = [...ascent.samples, { distanceM, altitudeM }].slice(-MAX_SAMPLE_COUNT);
  const nearbySamples = samples.filter((sample) => distanceM - sample.distanceM <= FILTER_LENGTH_M);
  const sampleCount = Math.max(MIN_SAMPLE_COUNT, nearbySamples.length);
  return countElevationChange({ ...ascent, samples: samples.slice(-sampleCount) });
}

/** Counts the last gains of a segment: the filter's output lags by half of its window. */
export function flushAscent(ascent: Ascent): Ascent {
  if (ascent.samples.length <= MIN_SAMPLE_COUNT) return ascent;
  return flushAscent(countElevationChange({ ...ascent, samples: ascent.samples.slice(1) }));
}
