import * as z from 'zod';
import { defineCallable, languageSchema } from '../common';
import { emailSchema } from './credentials';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_REFUSAL_REASONS = ['wrongCode', 'codeExpired', 'rateLimited'] as const;

/** Ignores the spaces, hyphens and zero-width characters that come with a pasted code. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\u200b-\u200f-]/g, ''))
  .regex(/^\d+$/)
  .length(SIGN_IN_CODE_LENGTH);

const signInGrantSchema = z.object({
  customToken: z.string(),
  /** The account has no user document yet, so the app asks for a display name. */
  isNewAccount: z.boolean(),
  /** The address was unverified, so the earlier password, sessions and follow links were revoked. */
  wasAccessRevoked: z.boolean(),
});
export type SignInGrant = z.infer<typeof signInGrantSchema>;

export const requestSignInCodeCallable = defineCallable(
  'requestSignInCode',
  z.object({ email: emailSchema, language: languageSchema }),
  z.null(),
);

export const redeemSignInCodeCallable = defineCallable(
  'redeemSignInCode',
  z.object({ email: emailSchema, code: signInCodeSchema }),
  signInGrantSchema,
);
