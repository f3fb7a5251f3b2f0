import { createHash, randomBytes } from 'node:crypto';

/** Returns 32 random bytes as 43 base64url characters. */
export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest in lower-case hexadecimal. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
