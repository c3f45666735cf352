import * as v from 'valibot';

/** PostgreSQL raises an error when other text is compared with a uuid column. */
export function isUuid(text: string): boolean {
  return v.UUID_REGEX.test(text);
}
