import { spawnSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../../../dev/database/startDatabaseProxy';
import { prepareMinimalDeployment } from '../../../../dev/deployment/prepareMinimalDeployment';
import { startServerProcess } from '../../../../dev/deployment/startServerProcess';
import { reservePort } from '../../../../dev/loopback';
import { SINGLE_CART } from '../../../../dev/testing/setUpTicketing';
import { createRiderClient } from '../../../../dev/ticketing/createRiderClient';
import { openConnectionPool } from '../database/connectDatabase';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../../..');
const JOURNEY_PATH =
  '/journeys?from=stop:A&to=stop:B&time=2027-01-07T06:00:00Z';

const deployment = await prepareMinimalDeployment();
afterAll(deployment.close);
const { outputDirectory } = deployment.build;

async function startServer(settings) {
  const server = await startServerProcess(deployment, settings);
  onTestFinished(() => server.stopProcess('SIGKILL'));
  await server.waitUntilListening();
  return {
    ...server,
    fetchPath: path => fetch(server.apiUrl + path),
    async signInRider() {
      const rider = createRiderClient({ ...deployment, ...server });
      await rider.signIn();
      return rider;
    },
  };
}

function runUntilExit(env) {
  const { status, stderr } = spawnSync(
    process.execPath,
    [join(outputDirectory, 'main.js')],
    {
      env,
      encoding: 'utf8',
    },
  );
  return { status, lines: stderr.trim().split('\n') };
}

test('the bundles hold only production sources', async () => {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const topDirectories = new Set();
  for (const fileName of fileNames.filter(name => name.endsWith('.map'))) {
    const mapPath = join(outputDirectory, fileName);
    for (const source of JSON.parse(await readFile(mapPath, 'utf8')).sources) {
      topDirectories.add(
        relative(REPOSITORY_DIRECTORY, resolve(dirname(mapPath), source)).split(
          '/',
        )[0],
      );
    }
  }
  expect(topDirectories).toEqual(new Set(['apps', 'node_modules', 'packages']));
});

test('every missing setting is named, and no secret has a default', () => {
  const { status, lines } = runUntilExit({});
  expect(status).toBe(1);
  expect(
    lines.map(line => line.match(/variable (\w+) is not set/)[1]).sort(),
  ).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PAYPAL_API_URL',
    'PAYPAL_CLIENT_ID',
    'PAYPAL_CLIENT_SECRET',
    'PAYPAL_WEBHOOK_ID',
    'PUBLIC_BASE_URL',
    'REGION_FILE',
    'SERVER_SECRET',
    'SMTP_URL',
  ]);
});

test('without PostgreSQL the server prints one line with the remedy', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await reservePort()}/taktline`;
  expect(runUntilExit({ ...deployment.environment, DATABASE_URL })).toEqual({
    status: 1,
    lines: [expect.stringContaining('Set DATABASE_URL')],
  });
});

test('the server reports readiness, plans a journey and keeps metrics off the public port', async () => {
  const { fetchMetrics, fetchPath } = await startServer();
  const response = await fetchPath(JOURNEY_PATH);
  expect((await response.json()).journeys[0].legs).toMatchObject([
    { tripId: 'T1-1' },
  ]);
  expect((await fetchPath('/health')).status).toBe(200);
  expect((await fetchPath('/ready')).status).toBe(200);
  expect((await fetchPath('/metrics')).status).toBe(404);
  expect(await fetchMetrics()).toContain('route="/journeys",status="200"');
});

test('SIGTERM closes the listener, finishes a running request and exits with 0', async () => {
  const { fetchPath, signInRider, stopProcess } = await startServer();
  const rider = await signInRider();
  const sequelize = await openConnectionPool(
    deployment.environment.DATABASE_URL,
  );
  onTestFinished(() => sequelize.close());
  const transaction = await sequelize.transaction();
  await sequelize.query('LOCK tickets', { transaction });
  const response = rider.sendRequest('GET', '/tickets');
  await expect
    .poll(() =>
      sequelize.query(
        "SELECT pid FROM pg_locks WHERE relation = 'tickets'::regclass AND NOT granted",
        { type: 'SELECT' },
      ),
    )
    .not.toEqual([]);

  const exit = stopProcess();
  await expect
    .poll(() => fetchPath('/ready').catch(error => error.cause.code))
    .toBe('ECONNREFUSED');
  await transaction.commit();
  expect((await response).status).toBe(200);
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test('overload sheds journey searches while a purchase completes', async () => {
  const { fetchPath, signInRider } = await startServer({
    MAX_PENDING_SEARCHES: '1',
  });
  const rider = await signInRider();
  const outcomes = new Set();
  let isDone = false;
  const clients = Array.from({ length: 16 }, async () => {
    while (!isDone) {
      const response = await fetchPath(JOURNEY_PATH);
      const { error } = await response.json();
      outcomes.add(
        `${response.status} ${error?.code} ${response.headers.get('retry-after')}`,
      );
    }
  });
  await expect.poll(() => outcomes.size).toBe(2);
  await rider.buyTickets(SINGLE_CART);
  const { body } = await rider.sendRequest('GET', '/tickets');
  isDone = true;
  await Promise.all(clients);
  expect(body.tickets).toHaveLength(1);
  expect(outcomes).toEqual(new Set(['200 undefined null', '503 overloaded 2']));
});

test('while database packets are dropped, journeys and metrics are answered and ticketing gets 503 until it recovers', async () => {
  const proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
  onTestFinished(proxy.close);
  const { fetchMetrics, fetchPath, signInRider, stopProcess } =
    await startServer({
      DATABASE_URL: proxy.databaseUrl,
      QUERY_TIMEOUT_MS: '3000',
    });
  const rider = await signInRider();

  proxy.startDropping();
  const [ticketResponse, signInResponse, metrics] = await Promise.all([
    rider.sendRequest('GET', '/tickets'),
    rider.sendRequest('POST', '/auth/request', { email: rider.email }),
    fetchMetrics(),
  ]);
  for (const { status, headers } of [ticketResponse, signInResponse]) {
    expect([status, headers.get('retry-after')]).toEqual([503, '5']);
  }
  expect(metrics).toMatch(/^taktline_unresolved_payments nan$/im);
  expect((await fetchPath(JOURNEY_PATH)).status).toBe(200);

  proxy.stopDropping();
  await expect
    .poll(async () => {
      // A purchase that fails during its capture blocks its rider's next order.
      const newRider = await signInRider();
      return (await newRider.buyTickets(SINGLE_CART)).order.status;
    })
    .toBe('paid');
  expect(await stopProcess()).toMatchObject({ exitCode: 0 });
});
