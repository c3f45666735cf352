// Hermes has no `Intl.PluralRules`.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@taktline/core';
import { createInstance } from 'i18next';
import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The annotation makes a key that a language lacks a type error. */
const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: { ...en } },
  de: { translation: { ...de } },
};

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: LANGUAGES[0],
    initAsync: false,
    // `Text` never interprets markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
