import {
  isValidBirthDate,
  ProfileResponseSchema,
  ProfileUpdateSchema,
} from '@taktline/core';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { createParameterError } from '../http/createParameterError';
import type { HttpServer } from '../http/HttpServer';
import { getSession } from './requireSession';
import { serializeProfile } from './serializeProfile';

export function registerProfileRoutes(
  app: HttpServer,
  { getNow }: DatabaseContext,
): void {
  const response = { 200: ProfileResponseSchema };

  app.get(
    '/profile',
    { schema: { summary: "The rider's profile", response } },
    request => ({ profile: serializeProfile(getSession(request).user) }),
  );

  app.patch(
    '/profile',
    {
      schema: {
        summary: 'Change the name or the date of birth',
        body: ProfileUpdateSchema,
        response,
      },
    },
    async request => {
      const { birthDate } = request.body;
      if (birthDate && !isValidBirthDate(birthDate, getNow().getTime())) {
        throw createParameterError(
          'birthDate',
          'Parameter "birthDate": Expected a date from 1900-01-01 to today',
        );
      }
      const user = await getSession(request).user.update(request.body);
      return { profile: serializeProfile(user) };
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: "Revoke the request's session token" } },
    async (request, reply) => {
      await getSession(request).destroy();
      return reply.code(204).send();
    },
  );
}
