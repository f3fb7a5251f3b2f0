import * as z from 'zod';

/** Canonical form of user input: NFC, `\n` line breaks, no surrounding whitespace. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Counts the code points of the normalized text. Every limit and counter uses this count. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Lower-cases `text` and removes diacritics, for case- and accent-insensitive matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  const words = foldText(query).split(/[\s'’-]+/);
  return words.every((word) => foldedText.includes(word));
}

/** Shortens `text` to `maxLength` code points, including the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** Schema of a user-written field. Issue messages are keys of the app's `validation` strings. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => minLength === 0 || text !== '', { error: 'required', abort: true })
    .refine((text) => countCharacters(text) >= minLength, 'tooShort')
    .refine((text) => countCharacters(text) <= maxLength, 'tooLong');
}

export const MAX_LOCATION_NAME_LENGTH = 120;
export const locationNameSchema = createTextSchema(1, MAX_LOCATION_NAME_LENGTH);
