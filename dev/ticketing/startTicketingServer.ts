import { runMigrations } from 'graphile-worker';
import { Registry } from 'prom-client';
import * as v from 'valibot';
import type { Clock } from '../../apps/server/src/clock';
import { createLogger } from '../../apps/server/src/createLogger';
import { connectDatabase } from '../../apps/server/src/database/connectDatabase';
import { createHttpServer } from '../../apps/server/src/http/createHttpServer';
import { createOrderContext } from '../../apps/server/src/orders/createOrderContext';
import { createTicketingJobs } from '../../apps/server/src/orders/createTicketingJobs';
import { createRegionConfigSchema } from '../../apps/server/src/region/regionConfigSchema';
import { registerTicketingRoutes } from '../../apps/server/src/registerTicketing';
import { parseSettings } from '../../apps/server/src/settings/parseSettings';
import { SERVER_SETTINGS } from '../../apps/server/src/settings/serverSettings';
import { createTemporaryDatabase } from '../database/databaseAdministration';
import { createFakeServer } from '../fakes/createFakeServer';
import { listenOnLoopback } from '../loopback';
import { startWithCleanup } from '../startWithCleanup';
import { DEMO_TARIFF } from './demoTariff';
import { startTicketingFakes } from './startTicketingFakes';

const REGION = v.parse(createRegionConfigSchema('.'), {
  name: 'Test Region',
  operator: { name: 'Test Transit', taxId: 'DE000000000' },
  gtfsSource: 'unused.zip',
  tariff: DEMO_TARIFF,
});

/** The ticketing routes on a temporary database, without a timetable. Jobs run only through `runJobs`. */
export function startTicketingServer(
  clock: Clock,
  overrides: NodeJS.ProcessEnv = {},
) {
  return startWithCleanup(async addCleanup => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    addCleanup(dropDatabase);
    await runMigrations({ connectionString: databaseUrl });

    const fakeServer = await createFakeServer();
    addCleanup(() => fakeServer.close());
    const fakes = await startTicketingFakes(fakeServer);
    const environment = {
      DATABASE_URL: databaseUrl,
      REGION_FILE: 'region.json',
      ...fakes.environment,
      ...overrides,
    };
    const logLines: string[] = [];

    /** Starts an instance with its own connection pool. */
    async function startInstance(
      instancePort = 0,
      settings: NodeJS.ProcessEnv = {},
    ) {
      const sequelize = await connectDatabase(databaseUrl);
      addCleanup(() => sequelize.close());
      const serverContext = {
        clock,
        logger: createLogger('debug', { write: line => logLines.push(line) }),
        metrics: new Registry(),
        region: REGION,
        sequelize,
        settings: parseSettings(SERVER_SETTINGS, {
          ...environment,
          ...settings,
        }),
        workerDirectory: '',
      };
      const context = await createOrderContext(
        serverContext,
        () => 'Europe/Berlin',
      );
      const app = await createHttpServer(serverContext);
      addCleanup(() => app.close());
      registerTicketingRoutes(app, context);
      return { context, apiUrl: await listenOnLoopback(app, instancePort) };
    }

    const { apiUrl, context } = await startInstance(fakes.apiPort);
    await fakes.seedDemoVouchers(context.sequelize);

    async function runJobs(): Promise<void> {
      for (const job of createTicketingJobs(context)) {
        await job.run();
      }
    }
    return {
      ...fakes,
      apiUrl,
      context,
      environment,
      logLines,
      runJobs,
      startInstance,
    };
  });
}
