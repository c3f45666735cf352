import { setTimeout } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;
const CONCURRENCY = 4;

export interface Job {
  name: string;
  /** A crontab time pattern, in UTC. */
  schedule: string;
  run(signal?: AbortSignal): Promise<void>;
}

function createRunnerOptions(
  databaseUrl: string,
  jobs: Job[],
  logger: Logger,
): RunnerOptions {
  // The next scheduled run is the retry, so a failure does not stay in the queue.
  const createTask =
    (job: Job): Task =>
    (_payload, { abortSignal }) =>
      job
        .run(abortSignal)
        .catch(err => logger.error({ err, job: job.name }, 'job failed'));
  return {
    connectionString: databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(
      () => (level, message) =>
        logger[level === 'error' ? 'warn' : 'debug'](message),
    ),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        // A backlog of mail jobs must not delay reconciliation.
        options: { priority: -1, backfillPeriod: 0 },
      })),
    ),
  };
}

/**
 * Resolves to a function that stops the runner. graphile-worker shuts itself
 * down when a connection breaks while it releases a job, so it is restarted.
 */
export async function startJobRunner(
  databaseUrl: string,
  jobs: Job[],
  logger: Logger,
): Promise<() => Promise<void>> {
  const startRunner = () => run(createRunnerOptions(databaseUrl, jobs, logger));
  const logError = (err: unknown) => logger.error({ err }, 'job runner failed');
  const controller = new AbortController();
  const stopRequest = new Promise(resolve =>
    controller.signal.addEventListener('abort', resolve),
  );
  let runner = await startRunner();

  async function superviseRunner(): Promise<void> {
    while (!controller.signal.aborted) {
      await Promise.race([runner.promise.catch(logError), stopRequest]);
      if (!controller.signal.aborted) {
        await setTimeout(RESTART_DELAY_MS);
        runner = (await startRunner().catch(logError)) ?? runner;
      }
    }
    await runner.stop().catch(logError);
  }

  const supervision = superviseRunner();
  return () => {
    controller.abort();
    return supervision;
  };
}
