import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type InlineConfig,
} from 'vite';
import { OperatorError } from '../../../apps/server/src/OperatorError';
import type { DevServer } from '../../startDevServer';
import { createProxyPlugin } from './createProxyPlugin';
import { createRegionBundlePlugin } from './createRegionBundlePlugin';
import { createRendererConfig, type BuildMode } from './createRendererConfig';

const HOST = '127.0.0.1';
const BASE_CONFIG: InlineConfig = {
  root: join(import.meta.dirname, '..'),
  configFile: false,
  clearScreen: false,
  logLevel: 'error',
};

/** Serves the preview from source, with hot reloading. */
export async function startPreview(devServer: DevServer, port: number) {
  const server = await createServer(
    mergeConfig(createRendererConfig('development'), {
      ...BASE_CONFIG,
      plugins: [
        createProxyPlugin(devServer),
        createRegionBundlePlugin(devServer.apiUrl, devServer.context.region),
      ],
      server: { host: HOST, port, strictPort: true },
    } satisfies InlineConfig),
  );
  await server.listen().catch(async (error: Error) => {
    await server.close();
    throw new OperatorError(
      `Cannot listen on ${HOST}:${port}: ${error.message}`,
    );
  });
  return { previewUrl: `http://${HOST}:${port}`, close: () => server.close() };
}

/** A `development` build keeps React's warnings; a `production` build is for timing. */
export async function buildPreview(
  outputDirectory: string,
  mode: BuildMode,
): Promise<void> {
  await build(
    mergeConfig(createRendererConfig(mode), {
      ...BASE_CONFIG,
      build: {
        outDir: outputDirectory,
        emptyOutDir: true,
        minify: false,
        reportCompressedSize: false,
      },
    } satisfies InlineConfig),
  );
}

/** Serves the output of `buildPreview` on a free port. */
export async function servePreviewBuild(
  devServer: DevServer,
  outputDirectory: string,
) {
  const server = await preview({
    ...BASE_CONFIG,
    plugins: [
      createProxyPlugin(devServer),
      createRegionBundlePlugin(devServer.apiUrl, devServer.context.region),
    ],
    build: { outDir: outputDirectory },
    preview: { host: HOST, port: 0 },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { previewUrl: `http://${HOST}:${port}`, close: () => server.close() };
}
