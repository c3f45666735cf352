import { startDevServer } from '../../dev/startDevServer';
import { bundleRegion } from './bundleRegion';

export async function bundleDemoRegion(outputDirectory: string) {
  const server = await startDevServer({
    startTimeMs: Date.now(),
    hasTiles: true,
  });
  try {
    return await bundleRegion({
      apiUrl: server.apiUrl,
      tilesPath: server.context.region.tilesPath,
      outputDirectory,
    });
  } finally {
    await server.close();
  }
}
