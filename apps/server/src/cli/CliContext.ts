import type { Clock } from '../clock';

export interface CliContext {
  clock: Clock;
  environment: NodeJS.ProcessEnv;
  /** Writes a result line to standard output. */
  printLine(text: string): void;
  /** Writes a progress line to standard error. */
  printProgress(text: string): void;
  workerDirectory: string;
}
