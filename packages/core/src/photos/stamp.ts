import * as z from 'zod';
import { idSchema, localDateSchema, ownedRecordSchema, timestampSchema } from '../common';
import { locationNameSchema } from '../walk';

export const stampSchema = ownedRecordSchema.extend({
  walkId: idSchema,
  /** Null until the image and its thumbnail are uploaded. */
  photoUrl: z.string().nullable(),
  place: locationNameSchema,
  date: localDateSchema,
  createdAt: timestampSchema,
});
export type Stamp = z.infer<typeof stampSchema>;
