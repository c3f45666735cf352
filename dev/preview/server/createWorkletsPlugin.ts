import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const WORKLETS_VERSION: string =
  require('react-native-worklets/package.json').version;
const CACHE_DIRECTORY = join(
  import.meta.dirname,
  '../../../node_modules/.cache/worklets',
);
const WORKLET_FILES =
  /\/(apps\/mobile|react-native-(gesture-handler|reanimated|sortables|worklets|zoom-toolkit)|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;
/** The directive, and the calls whose callbacks become worklets without it. */
const WORKLET_SYNTAX =
  /['"]worklet['"]|\buse(Animated\w+|DerivedValue|FrameCallback)[(<]|\bGesture\./;

async function transformWorklets(code: string, filename: string) {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [
      [
        require.resolve('react-native-worklets/plugin'),
        { omitNativeOnlyData: true, disableSourceMaps: true },
      ],
    ],
  });
  return result?.code ?? code;
}

/** Reanimated's Babel plugin dominates build time, so its input is filtered and its output cached. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_FILES, code: WORKLET_SYNTAX },
      async handler(code, filename) {
        const cachePath = join(
          CACHE_DIRECTORY,
          createHash('sha256')
            .update(WORKLETS_VERSION + code)
            .digest('hex'),
        );
        if (!existsSync(cachePath)) {
          // A concurrent build must never read a partial file.
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          await mkdir(CACHE_DIRECTORY, { recursive: true });
          await writeFile(
            temporaryPath,
            await transformWorklets(code, filename),
          );
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
