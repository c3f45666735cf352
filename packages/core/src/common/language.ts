import * as v from 'valibot';

/** The first entry is the fallback language. */
export const LANGUAGES = ['en', 'de'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = v.InferOutput<typeof LanguageSchema>;
