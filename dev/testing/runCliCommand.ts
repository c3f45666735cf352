import { createProgram } from '../../apps/server/src/cli/createProgram';
import type { DevServer } from '../startDevServer';

/** Runs an operator command with the server's settings and clock, and returns its standard output. */
export async function runCliCommand(
  { clock, context, environment }: DevServer,
  ...commandArguments: string[]
): Promise<string> {
  const lines: string[] = [];
  await createProgram({
    clock,
    environment,
    printLine: line => lines.push(line),
    printProgress: () => undefined,
    workerDirectory: context.workerDirectory,
  }).parseAsync(commandArguments, { from: 'user' });
  return lines.join('\n');
}
