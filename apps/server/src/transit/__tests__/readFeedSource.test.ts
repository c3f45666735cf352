import { gzipSync } from 'node:zlib';
import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../../dev/loopback';
import { readFeedSource } from '../readFeedSource';

const feedServer = fastify({ forceCloseConnections: true })
  .get('/protected', (request, reply) =>
    request.headers['x-api-key'] === 'secret'
      ? 'message'
      : reply.code(401).send(),
  )
  .get('/compressed', (_request, reply) =>
    reply
      .header('content-encoding', 'gzip')
      .send(gzipSync(Buffer.alloc(100_000))),
  )
  .get('/stalled', (_request, reply) => {
    reply.raw.write('partial');
  });
const feedUrl = await listenOnLoopback(feedServer);
afterAll(() => feedServer.close());

function readSource(
  source,
  options = {},
  signal = new AbortController().signal,
) {
  return readFeedSource(
    source,
    { headers: {}, maxBytes: 1000, timeoutMs: 30_000, ...options },
    signal,
  );
}

test('a request carries the configured headers', async () => {
  const bytes = await readSource(`${feedUrl}/protected`, {
    headers: { 'x-api-key': 'secret' },
  });
  expect(String(bytes)).toBe('message');
  await expect(readSource(`${feedUrl}/protected`)).rejects.toThrow(
    'HTTP status 401',
  );
});

test('the size limit applies to a file and to a decompressed response', async () => {
  await expect(readSource(import.meta.filename)).rejects.toThrow(
    'limit of 1000 bytes',
  );
  await expect(readSource(`${feedUrl}/compressed`)).rejects.toThrow(
    'limit of 1000 bytes',
  );
});

test('a response that stalls times out', async () => {
  await expect(
    readSource(`${feedUrl}/stalled`, { timeoutMs: 50 }),
  ).rejects.toThrow('within 50 ms');
});

test('shutdown aborts a read', async () => {
  await expect(
    readSource(`${feedUrl}/stalled`, {}, AbortSignal.timeout(50)),
  ).rejects.toThrow('aborted');
});

test('an error omits the URL', async () => {
  const error = await readSource(
    `${feedUrl.replace('//', '//user:secret@')}/protected`,
  ).catch(reason => reason);
  expect(error.message).toContain('credentials');
  expect(error.message).not.toContain('secret');
});
