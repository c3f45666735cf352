import { LANGUAGES, type Language } from '@taktline/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** The best match for `Accept-Language`, or the fallback language. */
export function getRequestLanguage(
  request: Pick<FastifyRequest, 'headers'>,
): Language {
  const match = new Negotiator(request).language([...LANGUAGES]);
  return LANGUAGES.find(language => language === match) ?? LANGUAGES[0];
}
