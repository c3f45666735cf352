import fastify from 'fastify';
import type {
  HttpServer,
  ValibotTypeProvider,
} from '../../apps/server/src/http/HttpServer';
import { registerSchemaSupport } from '../../apps/server/src/http/registerSchemaSupport';

/** The loopback HTTP server on which every fake registers its routes. */
export async function createFakeServer(): Promise<HttpServer> {
  const fakeServer = fastify({
    forceCloseConnections: true,
  }).withTypeProvider<ValibotTypeProvider>();
  await registerSchemaSupport(fakeServer);
  return fakeServer;
}
