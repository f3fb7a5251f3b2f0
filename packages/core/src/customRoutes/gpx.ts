import { createRefusal, type AppError } from '../common';

export const MAX_GPX_SIZE_MB = 20;
export const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;

export const GPX_REFUSAL_REASONS = [
  'fileTooLarge',
  'notGpx',
  'unsupportedEncoding',
  'malformedXml',
  'invalidCoordinates',
  'noLine',
  'tooManyStages',
] as const;
export type GpxRefusalReason = (typeof GPX_REFUSAL_REASONS)[number];

export interface GpxPoint {
  lon: number;
  lat: number;
  elevationM: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number | null;
}

export function createGpxRefusal(reason: GpxRefusalReason, message: string): AppError {
  return createRefusal(reason, message);
}

/** Refuses an oversized file. Call it with the size on disk to avoid reading such a file. */
export function assertGpxSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_GPX_SIZE_BYTES) return;
  throw createGpxRefusal(
    'fileTooLarge',
    `File is too large: ${sizeBytes} bytes exceed the limit of ${MAX_GPX_SIZE_MB} MB`,
  );
}
