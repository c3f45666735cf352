import closeWithGrace from 'close-with-grace';
import { exitWithError } from '../apps/server/src/OperatorError';
import { getDevDatabaseUrl } from './database/getDevDatabaseUrl';
import { parseDevOptions } from './parseDevOptions';
import { startDevServer } from './startDevServer';
import { startWithCleanup } from './startWithCleanup';

async function startDevEnvironment(): Promise<void> {
  const options = parseDevOptions();
  const { urlLines, close } = await startWithCleanup(async addCleanup => {
    const server = await startDevServer({
      regionFile: options.region,
      hasTiles: true,
      startTimeMs: options.startTime ?? Date.now(),
      databaseUrl: getDevDatabaseUrl(),
      port: options.port,
      reportProgress: console.log,
    });
    addCleanup(server.close);
    const lines = [`API      ${server.apiUrl}`, `Fakes    ${server.fakesUrl}`];
    if (!options.apiOnly) {
      // Loaded on demand, so that benchmarks do not carry Vite's memory.
      const { startPreview } = await import('./preview/server/previewServer');
      const preview = await startPreview(server, options.port + 2);
      addCleanup(preview.close);
      lines.unshift(`Preview  ${preview.previewUrl}`);
    }
    return { urlLines: lines };
  });
  closeWithGrace(close);
  console.log(urlLines.join('\n'));
}

startDevEnvironment().catch(exitWithError);
