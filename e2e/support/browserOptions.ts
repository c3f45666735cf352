import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  exitWithError,
  OperatorError,
} from '../../apps/server/src/OperatorError';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const USUAL_PATHS = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
};

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const searchPaths = PATH.split(delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => join(directory, name)),
  );
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : [...searchPaths, ...USUAL_PATHS];
  return (
    candidatePaths.find(existsSync) ??
    exitWithError(
      new OperatorError(
        'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
      ),
    )
  );
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      // Some of Chromium's own services ignore the flag above.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  };
}
