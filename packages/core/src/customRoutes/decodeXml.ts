import { isomorphicDecode, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { createGpxRefusal } from './gpx';

const MAX_DECLARATION_BYTES = 256;
const ENCODING_DECLARATION = /^\s*<\?xml\s[^>]*?encoding\s*=\s*["']([^"']+)["']/;

/** Decodes by the byte order mark, otherwise by the declared encoding, otherwise as UTF-8. */
export function decodeXml(bytes: Uint8Array): string {
  const prolog = isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES));
  const label = ENCODING_DECLARATION.exec(prolog)?.[1] ?? 'utf-8';
  if (normalizeEncoding(label) === null) {
    throw createGpxRefusal('unsupportedEncoding', `Unsupported XML encoding "${label}"`);
  }
  return legacyHookDecode(bytes, label);
}
