import { setTimeout } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from '../database/connectDatabase';
import { defineClientClass } from '../database/defineClientClass';
import type { ServerSettings } from '../settings/serverSettings';

const RESTART_DELAY_MS = 1000;
const CONCURRENCY = 4;

type DatabaseSettings = Pick<
  ServerSettings,
  'DATABASE_URL' | 'QUERY_TIMEOUT_MS'
>;

export interface Job {
  name: string;
  /** A crontab time pattern, in UTC. */
  schedule: string;
  run(signal?: AbortSignal): Promise<void>;
}

/** graphile-worker's own pool loses its error listeners while its connections are still open. */
function createPool(settings: DatabaseSettings, logger: Logger): Pool {
  const logError = (err: Error) =>
    logger.warn({ err }, 'job queue connection lost');
  return new Pool({
    Client: defineClientClass(settings.QUERY_TIMEOUT_MS),
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: CONCURRENCY,
  })
    .on('error', logError)
    .on('connect', client => client.on('error', logError));
}

function createRunnerOptions(
  pgPool: Pool,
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
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failed release is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
  settings: DatabaseSettings,
  jobs: Job[],
  logger: Logger,
): Promise<() => Promise<void>> {
  const pool = createPool(settings, logger);
  const startRunner = () => run(createRunnerOptions(pool, jobs, logger));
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
    await pool.end();
  }

  const supervision = superviseRunner();
  return () => {
    controller.abort();
    return supervision;
  };
}
