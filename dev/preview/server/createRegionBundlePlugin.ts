import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { bundleRegion } from '../../../scripts/bundle-region/bundleRegion';
import { readTileArchive } from '../../../scripts/bundle-region/readTileArchive';
import { BUNDLE_PATH } from '../maps/bundlePaths';

/** Serves the output of `writeBundle` as the stand-in for the files inside a native app. */
export function createBundlePlugin(
  writeBundle: (outputDirectory: string) => Promise<unknown>,
): Plugin {
  async function serveBundle(
    server: ViteDevServer | PreviewServer,
  ): Promise<void> {
    const outputDirectory = await mkdtemp(join(tmpdir(), 'taktline-bundle-'));
    process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
    await writeBundle(outputDirectory);
    server.middlewares.use(BUNDLE_PATH, sirv(outputDirectory, { dev: true }));
  }
  return {
    name: 'region-bundle',
    configureServer: serveBundle,
    configurePreviewServer: serveBundle,
  };
}

export function createRegionBundlePlugin(
  apiUrl: string,
  region: { tilesPath?: string },
): Plugin {
  return createBundlePlugin(async outputDirectory => {
    const tileArchive = await readTileArchive(region).catch((error: Error) => {
      console.error(`The preview has no base map. ${error.message}`);
      return undefined;
    });
    await bundleRegion(apiUrl, tileArchive, outputDirectory);
  });
}
