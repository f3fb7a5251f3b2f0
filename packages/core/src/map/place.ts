import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  ownedRecordSchema,
  timestampSchema,
} from '../common';
import { latitudeSchema, longitudeSchema } from '../geometry';

export const PLACE_TYPES = ['water', 'food', 'shelter', 'other'] as const;
export const MAX_PLACE_NAME_LENGTH = 60;
export const MAX_PLACE_NOTE_LENGTH = 500;

export const placeSchema = ownedRecordSchema.extend({
  /** The walk whose journal and follower page show this place. */
  walkId: idSchema.nullable(),
  name: createTextSchema(1, MAX_PLACE_NAME_LENGTH),
  type: z.enum(PLACE_TYPES),
  note: createTextSchema(0, MAX_PLACE_NOTE_LENGTH),
  lon: longitudeSchema,
  lat: latitudeSchema,
  date: localDateSchema,
  createdAt: timestampSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** The fields that the owner writes and can edit. */
export const placeDetailsSchema = placeSchema.pick({ name: true, type: true, note: true });
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;
