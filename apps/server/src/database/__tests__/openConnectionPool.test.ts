import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnFreePort } from '../../../../../dev/loopback';
import { openConnectionPool } from '../connectDatabase';

function encodeMessage(type, body) {
  return `${type}\0\0\0${String.fromCharCode(body.length + 4)}${body}`;
}

test('a connection that is terminated as it opens raises no uncaught exception', async () => {
  const authenticationOk = encodeMessage('R', '\0\0\0\0');
  const readyForQuery = encodeMessage('Z', 'I');
  const errorResponse = encodeMessage(
    'E',
    'SFATAL\0C57P01\0Mterminating connection\0\0',
  );
  const server = createServer(socket =>
    socket.once('data', () =>
      socket.end(authenticationOk + readyForQuery + errorResponse),
    ),
  );
  const port = await listenOnFreePort(server);
  onTestFinished(() => server.close());
  await expect(
    openConnectionPool(`postgres://user@127.0.0.1:${port}/database`),
  ).rejects.toThrow('Cannot connect to PostgreSQL');
});
