import * as z from 'zod';

/** The secret of a follow link or a connect code: 32 bytes as base64url. */
export const tokenSchema = z.string().regex(/^[\w-]{43}$/);
