import { LANGUAGES } from '@taktline/core';
import type { Translation } from './AlertDefinition';

const getPrimarySubtag = (tag = '') => tag.toLowerCase().split(/[-_]/)[0];

/** Tries the rider's languages in order, then the default language, the untagged text and the first one. */
export function selectTranslation(
  translations: Translation[],
  languages: string[],
): string {
  for (const language of [...languages, LANGUAGES[0], '']) {
    const candidates = translations.filter(
      translation =>
        getPrimarySubtag(translation.language) === getPrimarySubtag(language),
    );
    if (candidates.length > 0) {
      const exactMatch = candidates.find(
        candidate =>
          candidate.language?.toLowerCase() === language.toLowerCase(),
      );
      return (exactMatch ?? candidates[0]).text;
    }
  }
  return translations[0]?.text ?? '';
}
