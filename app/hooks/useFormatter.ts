import { getFormatter, selectLanguage, type Formatter } from '@vieira/core';
import { useTranslation } from 'react-i18next';

/** Returns the current language with its number and date formats. */
export function useFormatter(): Formatter {
  return getFormatter(selectLanguage([useTranslation().i18n.language]));
}
