import { fork } from 'node:child_process';
import { join } from 'node:path';
import { OperatorError } from '../../OperatorError';
import type { CompiledSnapshot, CompilerMessage } from './compilerMessages';
import { COMPILE_TIMEOUT_MS } from './importLimits';
import type { ImportSources } from './ImportSources';

export const COMPILER_FILE_NAME = 'snapshotCompiler.js';

export interface CompilerContext {
  workerDirectory: string;
  reportProgress(message: string): void;
  signal?: AbortSignal;
}

/** A process, unlike a thread, returns all of its memory and cannot crash the server by exhausting it. */
export function runCompilerProcess(
  sources: ImportSources,
  { workerDirectory, reportProgress, signal }: CompilerContext,
): Promise<CompiledSnapshot> {
  const child = fork(join(workerDirectory, COMPILER_FILE_NAME), {
    execArgv: [],
    serialization: 'advanced',
    timeout: COMPILE_TIMEOUT_MS,
    signal,
  });
  return new Promise<CompiledSnapshot>((resolve, reject) => {
    child.on('message', (message: CompilerMessage) => {
      if (message.type === 'result') {
        resolve(message.result);
      } else if (message.type === 'refusal') {
        reject(new OperatorError(message.text));
      } else {
        reportProgress(message.text);
      }
    });
    child.on('error', reject);
    child.on('exit', (exitCode, signalName) =>
      reject(
        new OperatorError(
          `The timetable compiler ended with ${signalName ?? `exit code ${exitCode}`}; it may have exceeded its memory or time limit`,
        ),
      ),
    );
    child.send(sources);
  }).finally(() => child.kill());
}
