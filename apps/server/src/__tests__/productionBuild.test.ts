import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import getPort from 'get-port';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../../../dev/database/startDatabaseProxy';
import { startDevServer } from '../../../../dev/startDevServer';
import { createRiderClient } from '../../../../dev/ticketing/createRiderClient';
import { DEMO_TARIFF } from '../../../../dev/ticketing/demoTariff';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../../..');
const JOURNEY_PATH =
  '/journeys?from=stop:mill-bridge&to=stop:airport&time=2027-01-07T07:00:00Z';
const CART = {
  items: [{ productId: 'single-1-adult', quantity: 1, validFrom: null }],
};
const POLL_OPTIONS = { timeout: 45_000 };

// Supplies the build, the fakes and a database with the demo timetable.
const devServer = await startDevServer({
  startTimeMs: Date.parse('2027-01-07T07:00:00Z'),
});
afterAll(devServer.close);
const outputDirectory = dirname(devServer.context.workerDirectory);
const mainFile = join(outputDirectory, 'main.js');
const REGION_FILE = join(outputDirectory, 'region.json');
await writeFile(
  REGION_FILE,
  JSON.stringify({ ...devServer.context.region, tariff: DEMO_TARIFF }),
);

async function startServerProcess(settings = {}) {
  const [PORT, METRICS_PORT] = [await getPort(), await getPort()];
  const serverProcess = spawn(process.execPath, [mainFile], {
    env: {
      ...devServer.environment,
      LOG_LEVEL: 'silent',
      REGION_FILE,
      PORT,
      METRICS_PORT,
      ...settings,
    },
    stdio: 'inherit',
  });
  onTestFinished(() => serverProcess.kill('SIGKILL'));
  const fetchPath = (path, port = PORT) =>
    fetch(`http://127.0.0.1:${port}${path}`);
  await expect
    .poll(async () => (await fetchPath('/ready')).status, POLL_OPTIONS)
    .toBe(200);
  const rider = createRiderClient({
    apiUrl: `http://127.0.0.1:${PORT}`,
    fakesUrl: devServer.fakesUrl,
  });
  await rider.signIn();
  return {
    fetchPath,
    rider,
    readMetrics: async () => (await fetchPath('/metrics', METRICS_PORT)).text(),
    terminateProcess() {
      serverProcess.kill('SIGTERM');
      return once(serverProcess, 'exit');
    },
  };
}

function runUntilExit(env) {
  const { status, stderr } = spawnSync(process.execPath, [mainFile], {
    env,
    encoding: 'utf8',
  });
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
  const DATABASE_URL = `postgres://127.0.0.1:${await getPort()}/taktline`;
  expect(runUntilExit({ ...devServer.environment, DATABASE_URL })).toEqual({
    status: 1,
    lines: [expect.stringContaining('Set DATABASE_URL')],
  });
});

test('the server plans a journey and keeps metrics off the public port', async () => {
  const { fetchPath, readMetrics } = await startServerProcess();
  const response = await fetchPath(JOURNEY_PATH);
  expect((await response.json()).journeys).toHaveLength(6);
  expect((await fetchPath('/metrics')).status).toBe(404);
  expect(await readMetrics()).toContain('route="/journeys",status="200"');
});

test('SIGTERM closes the listener, finishes a running request and exits with 0', async () => {
  const { fetchPath, rider, terminateProcess } = await startServerProcess();
  const { sequelize } = devServer.context;
  const transaction = await sequelize.transaction();
  await sequelize.query('LOCK tickets', { transaction });
  const response = rider.sendRequest('GET', '/tickets');
  await expect
    .poll(
      () =>
        sequelize.query(
          "SELECT pid FROM pg_locks WHERE relation = 'tickets'::regclass AND NOT granted",
          { type: 'SELECT' },
        ),
      POLL_OPTIONS,
    )
    .not.toEqual([]);

  const exit = terminateProcess();
  await expect
    .poll(
      () => fetchPath('/ready').catch(error => error.cause.code),
      POLL_OPTIONS,
    )
    .toBe('ECONNREFUSED');
  await transaction.commit();
  expect((await response).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

test('overload sheds journey searches while a purchase completes', async () => {
  const { fetchPath, rider } = await startServerProcess({
    MAX_PENDING_SEARCHES: '1',
  });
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
  await expect.poll(() => outcomes.size, POLL_OPTIONS).toBe(2);
  await rider.buyTickets(CART);
  const { body } = await rider.sendRequest('GET', '/tickets');
  isDone = true;
  await Promise.all(clients);
  expect(body.tickets).toHaveLength(1);
  expect(outcomes).toEqual(new Set(['200 undefined null', '503 overloaded 2']));
});

test('while database packets are dropped, journeys and metrics are answered and ticketing gets 503 until it recovers', async () => {
  const proxy = await startDatabaseProxy(devServer.environment.DATABASE_URL);
  onTestFinished(proxy.close);
  const { fetchPath, readMetrics, rider, terminateProcess } =
    await startServerProcess({
      DATABASE_URL: proxy.databaseUrl,
      QUERY_TIMEOUT_MS: '3000',
    });

  proxy.startDropping();
  const [ticketResponse, signInResponse, metrics] = await Promise.all([
    rider.sendRequest('GET', '/tickets'),
    rider.sendRequest('POST', '/auth/request', { email: rider.email }),
    readMetrics(),
  ]);
  for (const { status, headers } of [ticketResponse, signInResponse]) {
    expect([status, headers.get('retry-after')]).toEqual([503, '5']);
  }
  expect(metrics).toMatch(/^taktline_unresolved_payments nan$/im);
  expect((await fetchPath(JOURNEY_PATH)).status).toBe(200);

  proxy.stopDropping();
  await expect
    .poll(async () => (await rider.buyTickets(CART)).order.status, POLL_OPTIONS)
    .toBe('paid');
  expect(await terminateProcess()).toEqual([0, null]);
});
