import type { Language } from '@taktline/core';

/** For mail and the payment page. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
