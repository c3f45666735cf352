import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { THEMES } from '../../apps/mobile/src/theme/tokens';

export const MOBILE_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');
export const NODE_MODULES_DIRECTORY = join(
  import.meta.dirname,
  '../../node_modules',
);
export const FONT_FILE_NAMES = Object.values(THEMES.light.fonts).map(
  fontName => `${fontName}.otf`,
);
export const URL_SCHEME = 'taktline';

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Shared',
  'ios/Taktline',
  'ios/TaktlineWidget',
];

/** `path` is absolute or relative to `apps/mobile`. */
export function readProjectFile(path: string): string {
  return readFileSync(resolve(MOBILE_DIRECTORY, path), 'utf8');
}

export function parseXmlFile(path: string): Document {
  try {
    return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      readProjectFile(path),
      'text/xml',
    );
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}

export function findNativeFiles(pattern: RegExp): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(join(MOBILE_DIRECTORY, directory), {
      recursive: true,
      encoding: 'utf8',
    }).map(path => join(directory, path)),
  ).filter(path => pattern.test(path));
}

/** Runs in `apps/mobile` and resolves to the standard output. */
export async function runCommand(
  command: string,
  args: string[],
  environment?: NodeJS.ProcessEnv,
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNativeCli(
  args: string[],
  environment?: NodeJS.ProcessEnv,
): Promise<string> {
  return runCommand(
    process.execPath,
    [join(NODE_MODULES_DIRECTORY, 'react-native/cli.js'), ...args],
    environment,
  );
}
