import * as z from 'zod';
import { defineCallable, idSchema } from '../common';

export const DELETION_REFUSAL_REASONS = ['recentSignInRequired'] as const;

export const deleteAccountCallable = defineCallable('deleteAccount', z.object({}), z.null());

/** Tells a phone that lost the response of `deleteAccount` whether the deletion was accepted. */
export const getDeletionStatusCallable = defineCallable(
  'getDeletionStatus',
  z.object({ userId: idSchema }),
  z.object({ isDeleted: z.boolean() }),
);
