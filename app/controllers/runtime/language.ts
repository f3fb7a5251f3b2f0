import { languageSchema, selectLanguage, type Language } from '@vieira/core';
import { updateUserSettings } from '../session/userSettings';
import type { Runtime } from './Runtime';

const LANGUAGE_KEY = 'language';

export function getLanguage(runtime: Runtime): Language {
  return selectLanguage([runtime.i18n.language]);
}

export async function restoreLanguage(runtime: Runtime): Promise<void> {
  const language = await runtime.storage.readValue(LANGUAGE_KEY, languageSchema);
  if (language) await runtime.i18n.changeLanguage(language);
}

/** Switches the app, and the account's pushes, to `language`. */
export async function changeLanguage(runtime: Runtime, language: Language): Promise<void> {
  await runtime.i18n.changeLanguage(language);
  await runtime.storage.writeValue(LANGUAGE_KEY, language);
  const { session } = runtime.sessionStore.getState();
  if (session) await updateUserSettings(session, { language });
}
