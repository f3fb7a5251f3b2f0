// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Language } from '@vieira/core';
import { createInstance, type i18n } from 'i18next';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as it from './locales/it';

export const RESOURCES = { en: { ...en }, es: { ...es }, it: { ...it }, de: { ...de } };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
