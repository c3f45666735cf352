import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { Document } from '@xmldom/xmldom';
import {
  FONT_FILE_NAMES,
  MOBILE_DIRECTORY,
  NODE_MODULES_DIRECTORY,
  parseXmlFile,
  readProjectFile,
  URL_SCHEME,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PERMISSIONS = [
  'INTERNET',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
];

/** Skips elements that have `excludedAttribute`. */
function getAttributeValues(
  document: Document,
  tagName: string,
  attribute: string,
  excludedAttribute = 'tools:node',
): string[] {
  return [...document.getElementsByTagName(tagName)]
    .filter(element => !element.hasAttribute(excludedAttribute))
    .flatMap(element => element.getAttribute(attribute) ?? []);
}

function checkManifest(): void {
  const manifest = parseXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  assert.deepEqual(
    getAttributeValues(manifest, 'uses-permission', 'android:name'),
    PERMISSIONS.map(name => `android.permission.${name}`),
  );
  assert.deepEqual(getAttributeValues(manifest, 'data', 'android:scheme'), [
    URL_SCHEME,
  ]);
  // The React Native Gradle plugin sets this placeholder to false in a release build.
  assert.deepEqual(
    getAttributeValues(manifest, 'application', 'android:usesCleartextTraffic'),
    ['${usesCleartextTraffic}'],
  );
  assert.deepEqual(
    getAttributeValues(manifest, 'meta-data', 'android:resource'),
    ['@xml/ticket_widget'],
  );
  for (const className of getAttributeValues(
    manifest,
    '*',
    'android:name',
  ).filter(name => name.startsWith('.'))) {
    const source = readProjectFile(
      `${MAIN_DIRECTORY}/java/app/taktline${className.replaceAll('.', '/')}.kt`,
    );
    assert.ok(
      source.includes(`class ${className.split('.').at(-1)} `),
      `class ${className} is not declared`,
    );
  }
}

function checkTranslations(): void {
  const [englishNames, germanNames] = ['values', 'values-de'].map(directory =>
    getAttributeValues(
      parseXmlFile(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`),
      'string',
      'name',
      'translatable',
    ),
  );
  assert.deepEqual(germanNames, englishNames);
}

function checkGradlePaths(scriptPath: string): void {
  const script = readProjectFile(scriptPath).replaceAll(
    '$nodeModulesDirectory',
    NODE_MODULES_DIRECTORY,
  );
  for (const [, path] of script.matchAll(
    /["']([^"'\n]*node_modules[^"'%\n]*)/g,
  )) {
    assert.ok(
      existsSync(resolve(MOBILE_DIRECTORY, dirname(scriptPath), path)),
      `${scriptPath}: ${path} does not exist`,
    );
  }
}

export function checkAndroidProject(): string {
  checkManifest();
  checkTranslations();
  ['android/settings.gradle', 'android/app/build.gradle'].forEach(
    checkGradlePaths,
  );
  for (const fileName of FONT_FILE_NAMES) {
    assert.ok(
      readProjectFile('android/app/build.gradle').includes(fileName),
      `build.gradle does not copy ${fileName}`,
    );
  }
  return 'permissions, URL scheme, widget, fonts, translations, hoisted paths';
}
