import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import {
  NODE_MODULES_DIRECTORY,
  readProjectFile,
  runCommand,
  runReactNativeCli,
} from './projectFiles';

const MAX_BYTECODE_MEGABYTES = 7;
const API_BASE_URL = 'https://api.taktline.example';
const HERMES_COMPILER = join(
  NODE_MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles and compiles with the options of a release build. */
export async function checkBundle(
  platform: 'android' | 'ios',
  outputDirectory: string,
): Promise<string> {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
    ],
    { API_BASE_URL },
  );
  assert.ok(
    readProjectFile(bundlePath).includes(API_BASE_URL),
    'the bundle does not contain API_BASE_URL',
  );
  await runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (await stat(bytecodePath)).size / 1e6;
  const summary = `${megabytes.toFixed(2)} MB of Hermes bytecode`;
  assert.ok(
    megabytes < MAX_BYTECODE_MEGABYTES,
    `${summary} exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
  );
  return summary;
}
