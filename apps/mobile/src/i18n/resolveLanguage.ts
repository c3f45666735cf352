import { LANGUAGES, LanguageSchema, type Language } from '@taktline/core';
import * as v from 'valibot';

/** `languageTags` are the device's BCP 47 tags in order of preference. */
export function resolveLanguage(
  setting: Language | 'system',
  languageTags: string[],
): Language {
  const candidates = [setting, ...languageTags.map(tag => tag.split('-')[0])];
  return (
    candidates.find(candidate => v.is(LanguageSchema, candidate)) ??
    LANGUAGES[0]
  );
}
