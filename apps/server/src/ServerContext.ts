import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Sequelize } from 'sequelize';
import type { Clock } from './clock';
import type { RegionConfig } from './region/regionConfigSchema';
import type { ServerSettings } from './settings/serverSettings';

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  clock: Clock;
  logger: Logger;
  region: RegionConfig;
  settings: ServerSettings;
  /** Holds one bundle `NAME.js` for each `src/workers/NAME.ts`. */
  workerDirectory: string;
}

export interface ServerContext extends ServerDependencies {
  metrics: Registry;
  sequelize: Sequelize;
}
