import { randomUUID } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, SERVER_TIME_HEADER } from '@taktline/core';
import fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import helmet from 'helmet';
import * as v from 'valibot';
import type { ServerContext } from '../ServerContext';
import { ApiError } from './ApiError';
import type { HttpServer, ValibotTypeProvider } from './HttpServer';
import { registerConnectionDraining } from './registerConnectionDraining';
import {
  registerErrorHandlers,
  sendErrorResponse,
} from './registerErrorHandlers';
import { registerRequestTelemetry } from './registerRequestTelemetry';
import { registerSchemaSupport } from './registerSchemaSupport';

const MAX_BODY_BYTES = 64 * 1024;
/** The longest path parameter is a journey id. */
const MAX_PATH_PARAMETER_LENGTH = 4096;
const REQUEST_TIMEOUT_MS = 30_000;

export async function createHttpServer({
  clock,
  logger,
  metrics,
  settings,
}: ServerContext): Promise<HttpServer> {
  const app = fastify({
    loggerInstance: logger as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    frameworkErrors: sendErrorResponse,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    trustProxy: settings.TRUSTED_PROXIES ?? false,
  }).withTypeProvider<ValibotTypeProvider>();

  // @fastify/helmet would create this middleware again for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    reply
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.getTimeMs());
    done();
  });
  registerConnectionDraining(app);
  registerErrorHandlers(app);
  registerRequestTelemetry(app, metrics);

  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_IP_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError(
        429,
        'rate_limited',
        `The limit is ${max} requests per minute`,
      ),
  });
  await registerSchemaSupport(app);

  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Liveness check',
        response: { 200: v.object({ status: v.string() }) },
      },
    },
    () => ({ status: 'ok' }),
  );
  return app;
}
