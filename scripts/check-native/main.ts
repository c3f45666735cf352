import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exitWithError } from '../../apps/server/src/OperatorError';
import { bundleDemoRegion } from '../bundle-region/bundleDemoRegion';
import { NATIVE_OUTPUT_DIRECTORY } from '../bundle-region/bundleRegion';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkCodegen } from './checkCodegen';
import { checkIosProject } from './checkIosProject';
import { checkSourceSyntax } from './checkSourceSyntax';

if (!existsSync(join(NATIVE_OUTPUT_DIRECTORY, 'mapFileNames.json'))) {
  await bundleDemoRegion(NATIVE_OUTPUT_DIRECTORY).catch(exitWithError);
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'taktline-native-'));
const checks = {
  syntax: checkSourceSyntax,
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  autolinking: checkAutolinking,
  'Android codegen': () => checkCodegen('android', outputDirectory),
  'iOS codegen': () => checkCodegen('ios', outputDirectory),
  'Android bundle': () => checkBundle('android', outputDirectory),
  'iOS bundle': () => checkBundle('ios', outputDirectory),
};

for (const [name, runCheck] of Object.entries(checks)) {
  try {
    console.log(`ok    ${name}: ${await runCheck()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
await rm(outputDirectory, { recursive: true });
