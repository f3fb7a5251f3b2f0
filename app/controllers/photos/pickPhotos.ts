import { idSchema, localDateSchema, stampDetailsSchema } from '@vieira/core';
import * as z from 'zod';
import { PHOTO_SOURCES, type PickedPhoto } from '../../services/photos/PhotoPicker';
import type { Session } from '../session/Session';

const LAST_REQUEST_KEY = 'photos/lastPickRequest';
const DEFAULT_MAX_COUNT = 30;

const baseRequestSchema = z.object({ walkId: idSchema, source: z.enum(PHOTO_SOURCES) });

const photoRequestSchema = baseRequestSchema.extend({
  collection: z.literal('photos'),
  /** The day for photos that were not taken during the walk. */
  date: localDateSchema.optional(),
  maxCount: z.int().optional(),
});
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

const stampRequestSchema = baseRequestSchema.extend({
  collection: z.literal('stamps'),
  stampId: idSchema.optional(),
  /** Absent if the editor's fields were invalid. */
  details: stampDetailsSchema.optional(),
});

const pickRequestSchema = z.discriminatedUnion('collection', [
  photoRequestSchema,
  stampRequestSchema,
]);
type PickRequest = z.infer<typeof pickRequestSchema>;

/** Opens the camera or library. `request` is stored first, as Android may end the app meanwhile. */
export async function pickPhotos(session: Session, request: PickRequest): Promise<PickedPhoto[]> {
  await session.storage.writeValue(LAST_REQUEST_KEY, request);
  const { source } = request;
  return session.services.photoPicker.pickPhotos(
    request.collection === 'stamps'
      ? { source, maxCount: 1, isCropped: true }
      : { source, maxCount: request.maxCount ?? DEFAULT_MAX_COUNT },
  );
}

export function readLastPickRequest({ storage }: Session): Promise<PickRequest | null> {
  return storage.readValue(LAST_REQUEST_KEY, pickRequestSchema);
}
