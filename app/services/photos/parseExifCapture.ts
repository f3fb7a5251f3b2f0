import {
  latitudeSchema,
  localDateSchema,
  longitudeSchema,
  timestampSchema,
  type Coordinates,
  type PhotoCapture,
} from '@vieira/core';
import * as z from 'zod';

const timeTagsSchema = z.object({
  DateTimeOriginal: z.string().regex(/^\d{4}:\d\d:\d\d \d\d:\d\d:\d\d$/),
  // Without an offset, the time is read in the phone's time zone.
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .catch(''),
});

const gpsTagsSchema = z.object({
  GPSLongitude: longitudeSchema,
  GPSLongitudeRef: z.string().optional(),
  GPSLatitude: latitudeSchema,
  GPSLatitudeRef: z.string().optional(),
});

const captureTimeSchema = z.object({ date: localDateSchema, takenAt: timestampSchema });

function parseCoordinates(exif: unknown): Coordinates | null {
  const tags = gpsTagsSchema.safeParse(exif).data;
  // A position that Android redacted reads as 0, 0.
  if (!tags || (tags.GPSLongitude === 0 && tags.GPSLatitude === 0)) return null;
  // The values are signed on Android and unsigned on iOS.
  return [
    tags.GPSLongitudeRef === 'W' ? -Math.abs(tags.GPSLongitude) : tags.GPSLongitude,
    tags.GPSLatitudeRef === 'S' ? -Math.abs(tags.GPSLatitude) : tags.GPSLatitude,
  ];
}

/** Reads the `exif` object of an expo-image-picker asset. Returns null without a valid time. */
export function parseExifCapture(exif: unknown): PhotoCapture | null {
  const tags = timeTagsSchema.safeParse(exif).data;
  if (!tags) return null;
  const date = tags.DateTimeOriginal.slice(0, 10).replaceAll(':', '-');
  const time = tags.DateTimeOriginal.slice(11);
  const takenAt = Date.parse(`${date}T${time}${tags.OffsetTimeOriginal}`);
  const captureTime = captureTimeSchema.safeParse({ date, takenAt }).data;
  return captureTime ? { ...captureTime, coordinates: parseCoordinates(exif) } : null;
}
