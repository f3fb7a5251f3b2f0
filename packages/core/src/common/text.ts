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

/** Schema of a user-written field. Issue messages are keys of the app's `validation` strings. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => minLength === 0 || text !== '', { error: 'required', abort: true })
    .refine((text) => countCharacters(text) >= minLength, 'tooShort')
    .refine((text) => countCharacters(text) <= maxLength, 'tooLong');
}
