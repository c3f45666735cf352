import { setTimeout } from 'node:timers/promises';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { runOnMaintenanceDatabase } from '../../../../../../dev/database/databaseAdministration';
import { createFakeServer } from '../../../../../../dev/fakes/createFakeServer';
import { listenOnLoopback } from '../../../../../../dev/loopback';
import { runCliCommand } from '../../../../../../dev/testing/runCliCommand';
import { createTestZip } from '../../../../../../dev/testing/testFeed';
import {
  createVersion,
  getServedTripId,
  startInstance,
  startVersionServer,
  TRANSIT_PATHS,
  waitForTripId,
  writeRegionFile,
} from './timetableVersions';

let server;

async function importTables(tables) {
  await runCliCommand(
    server,
    'timetable',
    'import',
    await writeRegionFile(tables),
  );
}

function setDatabaseReachable(isReachable) {
  return runOnMaintenanceDatabase(
    server.environment.DATABASE_URL,
    async (sequelize, databaseName) => {
      await sequelize.query(
        `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isReachable}`,
      );
      await sequelize.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND NOT $2',
        {
          bind: [databaseName, isReachable],
        },
      );
    },
  );
}

beforeAll(async () => {
  server = await startVersionServer();
  return server.close;
});

beforeEach(async () => {
  await server.context.sequelize.query('DELETE FROM snapshots');
});

test('every instance switches under load without a failed request', async () => {
  await importTables(createVersion('before'));
  const instances = [server, await startInstance(server)];
  const statusCodes = [];
  let isRunning = true;
  const clients = instances.flatMap(({ app }) =>
    TRANSIT_PATHS.map(async path => {
      while (isRunning) {
        statusCodes.push((await app.inject(path)).statusCode);
        await setTimeout(2);
      }
    }),
  );
  try {
    // Reversed rows give every stop another index in the new snapshot.
    const tables = createVersion('after');
    await importTables({ ...tables, stops: tables.stops.toReversed() });
    await waitForTripId(instances, 'after');
    await runCliCommand(server, 'timetable', 'rollback');
    await waitForTripId(instances, 'before');
  } finally {
    isRunning = false;
    await Promise.all(clients);
  }
  expect(new Set(statusCodes)).toEqual(new Set([200]));
});

test('a recheck imports a changed feed once, ignores a bad one and respects a rollback', async () => {
  let feedBytes = Buffer.from('<html>Maintenance</html>');
  let downloadCount = 0;
  const feedServer = await createFakeServer();
  feedServer.get('/gtfs.zip', async () => {
    downloadCount++;
    return feedBytes;
  });
  onTestFinished(() => feedServer.close());
  const gtfsSource = `${await listenOnLoopback(feedServer)}/gtfs.zip?key=secret`;
  const instances = [
    await startInstance(server, { gtfsSource }),
    await startInstance(server, { gtfsSource }),
  ];
  const getLogs = () => instances.map(instance => instance.getLog()).join('');

  await expect.poll(getLogs).toContain('not a readable zip file');
  expect((await instances[0].app.inject('/ready')).json().error.code).toBe(
    'not_ready',
  );
  for (const tripId of ['first', 'second']) {
    feedBytes = await createTestZip(createVersion(tripId));
    await waitForTripId(instances, tripId);
  }

  await runCliCommand(server, 'timetable', 'rollback');
  downloadCount = 0;
  await expect.poll(() => downloadCount).toBeGreaterThan(1);
  feedBytes = await createTestZip(
    createVersion('third', { end_date: '20261231' }),
  );
  await expect.poll(getLogs).toContain('expired on 2026-12-31');

  await waitForTripId(instances, 'first');
  expect(await runCliCommand(server, 'timetable', 'list')).toMatch(
    /^.*rolled back.*\n.*active.*$/,
  );
  expect(getLogs()).not.toContain('secret');
});

test('a server with another format version compiles the stored sources again', async () => {
  await importTables(createVersion('recompiled'));
  await server.context.sequelize.query(
    "UPDATE snapshot_chunks SET file_name = 'compiled-v0' WHERE file_name LIKE 'compiled-%'",
  );
  const instance = await startInstance(server, { gtfsSource: '/missing.zip' });
  await waitForTripId([instance], 'recompiled');
});

test('the metric counts the service dates left, today included', async () => {
  await importTables(createVersion('ending', { end_date: '20270110' }));
  await waitForTripId([server], 'ending');
  expect(
    await server.context.metrics.getSingleMetricAsString(
      'taktline_timetable_days_left',
    ),
  ).toMatch(/ 3$/);
});

test('transit requests are answered while PostgreSQL is unreachable, and switching resumes', async () => {
  await importTables(createVersion('before'));
  const instance = await startInstance(server);
  await setDatabaseReachable(false);
  await expect
    .poll(instance.getLog)
    .toContain('timetable synchronization failed');
  for (const path of TRANSIT_PATHS) {
    expect((await instance.app.inject(path)).statusCode).toBe(200);
  }
  expect(await getServedTripId(instance)).toBe('before');

  await setDatabaseReachable(true);
  await importTables(createVersion('after'));
  await waitForTripId([instance], 'after');
});
