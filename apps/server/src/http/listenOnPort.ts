import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../OperatorError';

/** Resolves to the listener's base URL. */
export function listenOnPort(
  app: Pick<FastifyInstance, 'listen'>,
  host: string,
  port: number,
): Promise<string> {
  return app.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on ${host}:${port}: ${error.message}`,
    );
  });
}
