import { join } from 'node:path';
import { systemClock } from '../clock';
import { exitWithError } from '../OperatorError';
import { createProgram } from './createProgram';

createProgram({
  clock: systemClock,
  environment: process.env,
  printLine: console.log,
  printProgress: console.error,
  workerDirectory: join(import.meta.dirname, 'workers'),
})
  .parseAsync()
  .catch(exitWithError);
