import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { systemClock } from './clock';
import { createLogger } from './createLogger';
import { createServer } from './createServer';
import { createMetricsServer } from './http/createMetricsServer';
import { listenOnPort } from './http/listenOnPort';
import { exitWithError } from './OperatorError';
import { loadRegionConfig } from './region/loadRegionConfig';
import { parseSettings } from './settings/parseSettings';
import { SERVER_SETTINGS } from './settings/serverSettings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const settings = parseSettings(SERVER_SETTINGS, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const { app, context } = await createServer({
    clock: systemClock,
    logger,
    region: await loadRegionConfig(settings.REGION_FILE),
    settings,
    workerDirectory: join(import.meta.dirname, 'workers'),
  });
  const metricsServer = createMetricsServer(context.metrics);
  await listenOnPort(
    metricsServer,
    settings.METRICS_HOST,
    settings.METRICS_PORT,
  );
  await listenOnPort(app, settings.HOST, settings.PORT);

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ signal, err }) => {
      logger[err ? 'fatal' : 'info']({ signal, err }, 'shutting down');
      await Promise.all([app.close(), metricsServer.close()]);
    },
  );
}

startServer().catch(exitWithError);
