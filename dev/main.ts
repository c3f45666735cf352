import closeWithGrace from 'close-with-grace';
import { exitWithError } from '../apps/server/src/OperatorError';
import { getDevDatabaseUrl } from './database/getDevDatabaseUrl';
import { parseDevOptions } from './parseDevOptions';
import { startDevServer } from './startDevServer';

async function startDevEnvironment(): Promise<void> {
  const options = parseDevOptions();
  const server = await startDevServer({
    regionFile: options.region,
    hasTiles: true,
    startTimeMs: options.startTime ?? Date.now(),
    databaseUrl: getDevDatabaseUrl(),
    port: options.port,
  });
  closeWithGrace(server.close);
  console.log(`API      ${server.apiUrl}`);
  console.log(`Fakes    ${server.fakesUrl}`);
}

startDevEnvironment().catch(exitWithError);
