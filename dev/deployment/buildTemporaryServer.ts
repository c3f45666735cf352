import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../apps/server');

/** Runs the production build into a new directory; worker threads need the bundles. */
export async function buildTemporaryServer() {
  const outputDirectory = join(SERVER_DIRECTORY, '.cache', randomUUID());
  await promisify(execFile)(process.execPath, [
    join(SERVER_DIRECTORY, 'build.mjs'),
    outputDirectory,
  ]);
  return {
    outputDirectory,
    workerDirectory: join(outputDirectory, 'workers'),
    removeBuild: () => rm(outputDirectory, { recursive: true }),
  };
}
