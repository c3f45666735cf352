import { LANGUAGES } from '@taktline/core';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
