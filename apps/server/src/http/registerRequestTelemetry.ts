import { SECOND_MS } from '@taktline/core';
import { Histogram, type Registry } from 'prom-client';
import type { HttpServer } from './HttpServer';

/** Records the route pattern only: a URL holds search text and coordinates. */
export function registerRequestTelemetry(
  app: HttpServer,
  metrics: Registry,
): void {
  const durationHistogram = new Histogram({
    name: 'taktline_http_request_duration_seconds',
    help: 'HTTP request latency',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [metrics],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    durationHistogram.observe(labels, reply.elapsedTime / SECOND_MS);
    request.log.info(
      { ...labels, durationMs: Math.round(reply.elapsedTime) },
      'request completed',
    );
    done();
  });
}
