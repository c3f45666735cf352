import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database/databaseAdministration';
import { terminateConnections } from '../../../../../dev/database/terminateConnections';
import { createLogger } from '../../createLogger';
import { openConnectionPool } from '../../database/connectDatabase';
import { startJobRunner } from '../startJobRunner';

test('jobs still run after the connection broke while a job was being released', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const sequelize = await openConnectionPool(databaseUrl);
  onTestFinished(() => sequelize.close());
  let finishJob;
  const run = vi
    .fn(async () => {})
    .mockReturnValueOnce(new Promise(resolve => (finishJob = resolve)));
  const jobs = [{ name: 'probe', schedule: '0 0 31 2 *', run }];
  onTestFinished(
    await startJobRunner(
      { DATABASE_URL: databaseUrl, QUERY_TIMEOUT_MS: 60_000 },
      jobs,
      createLogger('silent'),
    ),
  );
  const addJob = () =>
    sequelize.query("SELECT graphile_worker.add_job('probe')");

  await addJob();
  await expect.poll(() => run).toHaveBeenCalledOnce();
  // The lock blocks the release until its connection is terminated. The pool has one connection.
  await sequelize.query('BEGIN; LOCK graphile_worker.jobs IN EXCLUSIVE MODE');
  finishJob();
  await expect
    .poll(async () => {
      await sequelize.query('SELECT pg_stat_clear_snapshot()');
      const [rows] = await sequelize.query(
        `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ILIKE '%delete from%'`,
      );
      return rows;
    })
    .not.toEqual([]);
  await terminateConnections(sequelize);
  await sequelize.query('COMMIT');

  await expect
    .poll(async () => {
      await addJob();
      return run.mock.calls.length;
    })
    .toBeGreaterThan(5);
});
