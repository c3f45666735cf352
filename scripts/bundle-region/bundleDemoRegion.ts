import { startDevServer } from '../../dev/startDevServer';
import { bundleRegion } from './bundleRegion';
import { readTileArchive } from './readTileArchive';

export async function bundleDemoRegion(outputDirectory: string) {
  const server = await startDevServer({
    startTimeMs: Date.now(),
    hasTiles: true,
  });
  try {
    return await bundleRegion(
      server.apiUrl,
      await readTileArchive(server.context.region),
      outputDirectory,
    );
  } finally {
    await server.close();
  }
}
