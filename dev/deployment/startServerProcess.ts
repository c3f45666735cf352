import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { formatLoopbackUrl, reservePort } from '../loopback';
import type { Deployment } from './prepareDeployment';

/** The same as in `npm start`. */
const HEAP_OPTIONS = ['--max-semi-space-size=8', '--heap-growing-percent=25'];

/** Spawns the production build, with `settings` overriding the deployment's environment. */
export async function startServerProcess(
  { build, environment }: Deployment,
  settings: Record<string, string> = {},
) {
  const env = {
    ...environment,
    METRICS_PORT: String(await reservePort()),
    ...settings,
  };
  const apiUrl = formatLoopbackUrl(env.PORT);
  const child = spawn(
    process.execPath,
    [...HEAP_OPTIONS, join(build.outputDirectory, 'main.js')],
    { env },
  );

  let diagnostics = '';
  child.stderr.on('data', chunk => (diagnostics += chunk));
  const logLines = createInterface(child.stdout).on('line', line => {
    diagnostics += line.includes('shutting down') ? line : '';
  });
  const exit = once(child, 'close').then(() => ({
    exitCode: child.exitCode,
    wasStopped: child.killed,
    diagnostics,
  }));

  /** Matches the lines that are logged after the call. */
  const waitForLogMessage = (message: string) =>
    new Promise<void>((resolve, reject) => {
      logLines.on('line', line => line.includes(message) && resolve());
      exit.then(() =>
        reject(
          new Error(
            `The server exited before logging "${message}": ${diagnostics}`,
          ),
        ),
      );
    });

  return {
    apiUrl,
    exit,
    waitForLogMessage,
    /** The server loads the snapshot before it listens. */
    waitUntilListening: () => waitForLogMessage(`listening at ${apiUrl}"`),
    async fetchMetrics(): Promise<string> {
      const response = await fetch(
        `${formatLoopbackUrl(env.METRICS_PORT)}/metrics`,
      );
      return response.text();
    },
    stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
