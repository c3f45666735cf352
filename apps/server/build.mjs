// Usage: node build.mjs [OUTPUT_DIRECTORY]
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const packageDirectory = import.meta.dirname;
const outputDirectory = process.argv[2] ?? join(packageDirectory, 'dist');
const { dependencies } = JSON.parse(
  await readFile(join(packageDirectory, 'package.json'), 'utf8'),
);

await rm(join(outputDirectory, 'workers'), { recursive: true, force: true });
await build({
  absWorkingDir: packageDirectory,
  entryPoints: [
    'src/main.ts',
    { in: 'src/cli/main.ts', out: 'cli' },
    'src/workers/*.ts',
  ],
  outbase: 'src',
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter(name => name !== '@taktline/core'),
});
