import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** A separate listener keeps `/metrics` off the public port. */
export function createMetricsServer(metrics: Registry): FastifyInstance {
  collectDefaultMetrics({ register: metrics });
  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
}
