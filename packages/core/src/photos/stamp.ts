import * as z from 'zod';
import { idSchema, localDateSchema, ownedRecordSchema, timestampSchema } from '../common';
import { locationNameSchema } from '../common/text';

/** The fields that the walker can edit. */
export const stampDetailsSchema = z.object({ place: locationNameSchema, date: localDateSchema });
export type StampDetails = z.infer<typeof stampDetailsSchema>;

export const stampSchema = ownedRecordSchema.extend({
  ...stampDetailsSchema.shape,
  walkId: idSchema,
  /** Null until the image and its thumbnail are uploaded. */
  photoUrl: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Stamp = z.infer<typeof stampSchema>;
