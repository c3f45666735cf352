import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkCodegen } from './checkCodegen';
import { checkIosProject } from './checkIosProject';
import { checkSourceSyntax } from './checkSourceSyntax';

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
