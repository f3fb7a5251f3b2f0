import * as z from 'zod';

export const LANGUAGES = ['en', 'es', 'it', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export type LocalizedText = Record<Language, string>;

export const LANGUAGE_NAMES: LocalizedText = {
  en: 'English',
  es: 'Español',
  it: 'Italiano',
  de: 'Deutsch',
};

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const result = languageSchema.safeParse(tag.trim().toLowerCase().split(/[-_]/)[0]);
    if (result.success) return result.data;
  }
  return 'en';
}
