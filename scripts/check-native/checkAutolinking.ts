import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  NODE_MODULES_DIRECTORY,
  readProjectFile,
  runReactNativeCli,
} from './projectFiles';

const ANDROID_ONLY_LIBRARY = 'react-native-android-widget';

export async function checkAutolinking(): Promise<string> {
  const { dependencies: linkedLibraries } = JSON.parse(
    await runReactNativeCli(['config']),
  );
  const libraryNames = Object.keys(
    JSON.parse(readProjectFile('package.json')).dependencies,
  ).filter(name => existsSync(join(NODE_MODULES_DIRECTORY, name, 'android')));
  for (const name of libraryNames) {
    const platforms = linkedLibraries[name]?.platforms;
    assert.ok(platforms?.android, `${name} is not linked on Android`);
    assert.ok(
      platforms.ios || name === ANDROID_ONLY_LIBRARY,
      `${name} is not linked on iOS`,
    );
  }
  return `${libraryNames.length} native libraries`;
}
