import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { bundleRegion } from '../../../scripts/bundle-region/bundleRegion';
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
  return createBundlePlugin(outputDirectory =>
    bundleRegion({
      apiUrl,
      tilesPath: region.tilesPath,
      outputDirectory,
      onDefectiveFile: ({ message }) =>
        console.error(`The preview lacks a map file. ${message}`),
    }),
  );
}
