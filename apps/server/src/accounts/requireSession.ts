import type { FastifyRequest } from 'fastify';
import type { DatabaseContext } from '../database/createDatabaseContext';
import type { SessionRow } from '../database/models/accountModels';
import { createTicketingError } from '../http/createTicketingError';
import type { HttpServer } from '../http/HttpServer';
import { resumeSession } from './sessions';

const SESSION_DECORATOR = 'session';

/** Makes every route of `scope` require a bearer token. */
export function requireSession(
  scope: HttpServer,
  context: DatabaseContext,
): void {
  scope.decorateRequest(SESSION_DECORATOR, null);
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  scope.addHook('preParsing', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
    const session = token && (await resumeSession(context, token[1]));
    if (!session) {
      reply.header('www-authenticate', 'Bearer');
      throw createTicketingError(
        'unauthorized',
        'Header "Authorization" must hold a valid bearer token',
      );
    }
    request.setDecorator(SESSION_DECORATOR, session);
  });
}

export function getSession(
  request: Pick<FastifyRequest, 'getDecorator'>,
): SessionRow {
  return request.getDecorator<SessionRow>(SESSION_DECORATOR);
}
