import { Registry } from 'prom-client';
import { connectDatabase } from './database/connectDatabase';
import { createHttpServer } from './http/createHttpServer';
import type { HttpServer } from './http/HttpServer';
import { registerTicketing } from './registerTicketing';
import type { ServerContext, ServerDependencies } from './ServerContext';
import { registerTransit } from './transit/registerTransit';
import type { TransitServices } from './transit/TransitServices';

export interface Server {
  /** `app.close()` drains requests and releases every resource. */
  app: HttpServer;
  context: ServerContext;
  transit: TransitServices;
}

export async function createServer(
  dependencies: ServerDependencies,
): Promise<Server> {
  const { DATABASE_URL, QUERY_TIMEOUT_MS } = dependencies.settings;
  const sequelize = await connectDatabase(DATABASE_URL, QUERY_TIMEOUT_MS);
  const context = { ...dependencies, sequelize, metrics: new Registry() };
  const app = await createHttpServer(context);
  // Fastify runs onClose hooks in reverse order, so the pool closes last.
  app.addHook('onClose', () => sequelize.close());
  try {
    const transit = await registerTransit(app, context);
    await registerTicketing(
      app,
      context,
      () => transit.snapshots.getSnapshot().timetable.timeZone,
    );
    await app.ready();
    return { app, context, transit };
  } catch (error) {
    await app.close();
    throw error;
  }
}
