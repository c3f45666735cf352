import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { readProjectFile, runReactNativeCli } from './projectFiles';

/** The generated files that the app's own native module compiles against. */
const SPEC_FILE_NAMES = {
  android: 'NativeWidgetTimelineSpec.java',
  ios: 'TaktlineSpec.h',
};

export async function checkCodegen(
  platform: 'android' | 'ios',
  outputDirectory: string,
): Promise<string> {
  await runReactNativeCli([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);
  const paths = await readdir(outputDirectory, { recursive: true });
  const specPath = paths.find(
    path => basename(path) === SPEC_FILE_NAMES[platform],
  );
  assert.ok(specPath, `codegen did not write ${SPEC_FILE_NAMES[platform]}`);
  assert.match(
    readProjectFile(join(outputDirectory, specPath)),
    /setWidgetTimeline/,
  );
  return specPath;
}
