import * as z from 'zod';
import { idSchema } from '../common';
import type { Photo } from './photo';
import type { Stamp } from './stamp';

/** Collections whose records have an image and a thumbnail. */
export const MEDIA_COLLECTIONS = ['photos', 'stamps'] as const;
export type MediaCollection = (typeof MEDIA_COLLECTIONS)[number];

export const MEDIA_VARIANTS = ['thumbnail', 'image'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const MEDIA_LIMITS: Record<MediaVariant, { maxSidePx: number; maxBytes: number }> = {
  thumbnail: { maxSidePx: 480, maxBytes: 60_000 },
  image: { maxSidePx: 1600, maxBytes: 700_000 },
};

const mediaReferenceSchema = z.object({
  collection: z.enum(MEDIA_COLLECTIONS),
  recordId: idSchema,
  variant: z.enum(MEDIA_VARIANTS),
});
/** Identifies one JPEG. Its content never changes. */
export type MediaReference = z.infer<typeof mediaReferenceSchema>;

/** A document of the `mediaFiles` collection. */
export interface MediaFile extends MediaReference {
  ownerId: string;
  bytes: Uint8Array;
}

export function getMediaFileId({ collection, recordId, variant }: MediaReference): string {
  return `${collection}.${recordId}.${variant}`;
}

export function parseMediaFileId(fileId: string): MediaReference | null {
  const [collection, recordId, variant, ...extraParts] = fileId.split('.');
  if (extraParts.length > 0) return null;
  return mediaReferenceSchema.safeParse({ collection, recordId, variant }).data ?? null;
}

export function getMediaCollection(record: Photo | Stamp): MediaCollection {
  return 'photoUrl' in record ? 'stamps' : 'photos';
}

export function isMediaUploaded(record: Photo | Stamp): boolean {
  return ('photoUrl' in record ? record.photoUrl : record.url) !== null;
}
