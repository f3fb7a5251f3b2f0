import * as z from 'zod';
import { idSchema, localDateSchema, ownedRecordSchema, timestampSchema } from '../common';
import { latitudeSchema, longitudeSchema } from '../geometry';

export const photoSchema = ownedRecordSchema.extend({
  walkId: idSchema,
  /** Null until the image and its thumbnail are uploaded. */
  url: z.string().nullable(),
  lon: longitudeSchema.nullable(),
  lat: latitudeSchema.nullable(),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema,
  date: localDateSchema,
});
export type Photo = z.infer<typeof photoSchema>;
