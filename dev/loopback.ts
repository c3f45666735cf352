import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { listenOnPort } from '../apps/server/src/http/listenOnPort';

export const LOOPBACK_HOST = '127.0.0.1';

export function formatLoopbackUrl(port: number | string): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Resolves to the base URL. The default is a free port. */
export function listenOnLoopback(
  app: Pick<FastifyInstance, 'listen'>,
  port = 0,
): Promise<string> {
  return listenOnPort(app, LOOPBACK_HOST, port);
}

export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/**
 * Returns a port for a server that listens later. An idle connection stays bound to it until this process exits,
 * so the kernel assigns it to no other process meanwhile, while listening on it by number still succeeds.
 */
export async function reservePort(): Promise<number> {
  const server = createServer(socket => socket.unref());
  const port = await listenOnFreePort(server);
  connect(port, LOOPBACK_HOST).unref();
  await once(server, 'connection');
  server.close();
  return port;
}
