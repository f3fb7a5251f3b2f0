import * as z from 'zod';
import { createTextSchema, idSchema, languageSchema, timestampSchema } from '../common';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const displayNameSchema = createTextSchema(MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH);

/** The fields of the user document that its owner edits. */
export const userSettingsSchema = z.object({
  displayName: displayNameSchema,
  language: languageSchema,
  visibleOnTrail: z.boolean(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.extend({
  createdAt: timestampSchema,
  /** Written only by the server. */
  entitlements: z.array(z.string()).default([]),
  /** Users hidden by a block in either direction. Written only by the server. */
  hiddenUserIds: z.array(idSchema).default([]),
});
export type User = z.infer<typeof userSchema>;
