import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionFailure } from '../database/defineClientClass';
import { ApiError } from './ApiError';
import type { HttpServer } from './HttpServer';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isConnectionFailure(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'The database is unreachable',
      { retryAfterSeconds: 5 },
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code =
      error.statusCode === 413 ? 'body_too_large' : 'invalid_request';
    return new ApiError(error.statusCode, code, error.message);
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = convertToApiError(error);
  const { statusCode, code, message, options } = apiError;
  if (statusCode >= 500 && apiError !== error) {
    request.log.error({ err: error }, 'request failed');
  }
  if (options.retryAfterSeconds !== undefined) {
    reply.header('retry-after', options.retryAfterSeconds);
  }
  return reply
    .code(statusCode)
    .send({ error: { ...options.details, code, message } });
}

export function registerErrorHandlers(app: HttpServer): void {
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(request => {
    throw new ApiError(
      404,
      'route_not_found',
      `No route matches this ${request.method} request`,
    );
  });
}
