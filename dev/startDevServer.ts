import * as v from 'valibot';
import { createLogger } from '../apps/server/src/createLogger';
import { createServer } from '../apps/server/src/createServer';
import { loadRegionConfig } from '../apps/server/src/region/loadRegionConfig';
import { TariffSchema } from '../apps/server/src/region/tariffSchema';
import { parseSettings } from '../apps/server/src/settings/parseSettings';
import { SERVER_SETTINGS } from '../apps/server/src/settings/serverSettings';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
} from './database/databaseAdministration';
import type { DemoRegionOptions } from './demo-region/describeDemoRegion';
import { getDemoRegionFile } from './demo-region/getDemoRegionFile';
import { buildTemporaryServer } from './deployment/buildTemporaryServer';
import { importRegionIfChanged } from './deployment/importRegionIfChanged';
import { createAdjustableClock } from './fakes/createAdjustableClock';
import { createFakeServer } from './fakes/createFakeServer';
import { registerFakeRealtimeFeed } from './fakes/realtime/registerFakeRealtimeFeed';
import { registerClockControls } from './fakes/registerClockControls';
import { listenOnLoopback } from './loopback';
import { startWithCleanup } from './startWithCleanup';
import { DEMO_TARIFF } from './ticketing/demoTariff';
import { startTicketingFakes } from './ticketing/startTicketingFakes';

/** A table precedes those that it references. */
const TICKETING_TABLES = [
  'refunds',
  'tickets',
  'orders',
  'vouchers',
  'users',
  'sign_in_codes',
  'rate_limits',
];

export interface DevServerOptions extends DemoRegionOptions {
  /** Defaults to the generated demo region. */
  regionFile?: string;
  /** Defaults to a temporary database that `close` drops. */
  databaseUrl?: string;
  /** The API's port; the fakes use the next one. Defaults to free ports. */
  port?: number;
  /** Overrides server settings. */
  environment?: NodeJS.ProcessEnv;
  /** Receives the progress of the timetable import. */
  reportProgress?(message: string): void;
}

/** Starts the fakes and passes their addresses to the production `createServer`. */
export function startDevServer(options: DevServerOptions) {
  return startWithCleanup(async addCleanup => {
    const regionFile = options.regionFile ?? (await getDemoRegionFile(options));
    const region = await loadRegionConfig(regionFile);
    region.tariff ??= v.parse(TariffSchema, DEMO_TARIFF);
    let { databaseUrl } = options;
    if (databaseUrl === undefined) {
      const database = await createTemporaryDatabase();
      addCleanup(database.dropDatabase);
      databaseUrl = database.databaseUrl;
    }
    const { workerDirectory, removeBuild } = await buildTemporaryServer();
    addCleanup(removeBuild);

    const clock = createAdjustableClock(options.startTimeMs);
    const fakeServer = await createFakeServer();
    addCleanup(() => fakeServer.close());
    registerClockControls(fakeServer, clock);

    const realtimeFeed = options.regionFile
      ? undefined
      : registerFakeRealtimeFeed(fakeServer, clock);
    const fakes = await startTicketingFakes(fakeServer, options.port);
    const { fakesUrl, seedDemoVouchers } = fakes;

    const environment = {
      DATABASE_URL: databaseUrl,
      REGION_FILE: regionFile,
      LOG_LEVEL: 'warn',
      ...fakes.environment,
      ...options.environment,
    };
    const settings = parseSettings(SERVER_SETTINGS, environment);
    await createDatabaseIfMissing(databaseUrl);
    await importRegionIfChanged(databaseUrl, region, {
      clock,
      workerDirectory,
      reportProgress: message => options.reportProgress?.(message),
    });

    const logger = createLogger(settings.LOG_LEVEL);
    const server = await createServer({
      clock,
      logger,
      region: { ...region, ...realtimeFeed?.getSources(fakesUrl) },
      settings,
      workerDirectory,
    });
    addCleanup(() => server.app.close());
    await seedDemoVouchers(server.context.sequelize);
    await realtimeFeed?.connectServer(server.transit);
    const apiUrl = await listenOnLoopback(server.app, fakes.apiPort);

    /** Deletes all accounts, orders and mail, and restores the demo vouchers. */
    async function resetTicketing() {
      const { sequelize } = server.context;
      await sequelize.query(
        TICKETING_TABLES.map(table => `DELETE FROM ${table};`).join(''),
      );
      await seedDemoVouchers(sequelize);
      fakes.resetFakes();
    }
    return { ...server, apiUrl, fakesUrl, clock, environment, resetTicketing };
  });
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
