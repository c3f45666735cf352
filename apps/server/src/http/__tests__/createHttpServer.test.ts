import { Registry } from 'prom-client';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createLogger } from '../../createLogger';
import { createHttpServer } from '../createHttpServer';

async function createApp(settings = {}) {
  const logLines = [];
  const app = await createHttpServer({
    clock: { getTimeMs: () => 1234 },
    logger: createLogger('info', { write: line => logLines.push(line) }),
    metrics: new Registry(),
    settings: { REQUESTS_PER_IP_PER_MINUTE: 2, ...settings },
  });
  app.get(
    '/search',
    {
      schema: {
        querystring: v.object({ q: v.string() }),
        response: { 200: v.object({ q: v.string() }) },
      },
    },
    request => ({
      ...request.query,
      undeclared: true,
    }),
  );
  app.post('/failure', () => {
    throw Object.assign(new Error('statement failed'), {
      parameters: ['rider@example.org'],
    });
  });
  return { app, logLines };
}

async function getStatusCodes(app, forwardedAddresses) {
  const statusCodes = [];
  for (const address of forwardedAddresses) {
    const response = await app.inject({
      url: '/search?q=a',
      headers: { 'x-forwarded-for': address },
    });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

test('a response has security headers, the server time and only declared fields', async () => {
  const { app } = await createApp();
  const response = await app.inject('/search?q=a');
  expect(response.json()).toEqual({ q: 'a' });
  expect(response.headers).toMatchObject({
    'server-time': '1234',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('the request log has the request id and the route, but no query or IP address', async () => {
  const { app, logLines } = await createApp();
  const response = await app.inject('/search?q=Mill+Street');
  expect(JSON.parse(logLines[0])).toMatchObject({
    reqId: response.headers['x-request-id'],
    route: '/search',
  });
  expect(logLines.join()).not.toMatch(/Mill|127\.0\.0\.1/);
});

test('an unexpected error reveals nothing to the client and no parameters to the log', async () => {
  const { app, logLines } = await createApp();
  const response = await app.inject({ method: 'POST', url: '/failure' });
  expect(response.json()).toEqual({
    error: { code: 'internal_error', message: 'Internal server error' },
  });
  expect(logLines.join()).toContain('statement failed');
  expect(logLines.join()).not.toContain('rider@example.org');
});

test.each([
  [400, 'invalid_request', 'Parameter "q" is required', { url: '/search' }],
  [400, 'invalid_request', 'not a valid url', { url: '/search%E0' }],
  [404, 'route_not_found', 'No route', { url: '/unknown' }],
  [
    413,
    'body_too_large',
    'too large',
    { method: 'POST', url: '/failure', body: { text: 'x'.repeat(65_536) } },
  ],
])(
  'a bad request gets %i %s: %s',
  async (statusCode, code, message, request) => {
    const { app } = await createApp();
    const response = await app.inject(request);
    expect(response.statusCode).toBe(statusCode);
    expect(response.json().error).toMatchObject({
      code,
      message: expect.stringContaining(message),
    });
  },
);

test('X-Forwarded-For selects the rate limit only behind a trusted proxy', async () => {
  const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  const direct = await createApp();
  const proxied = await createApp({ TRUSTED_PROXIES: '127.0.0.1' });
  expect(await getStatusCodes(direct.app, addresses)).toEqual([200, 200, 429]);
  expect(await getStatusCodes(proxied.app, addresses)).toEqual([200, 200, 200]);
});
