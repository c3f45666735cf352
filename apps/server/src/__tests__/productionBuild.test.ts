import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import getPort from 'get-port';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../../../dev/startDevServer';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../../..');

// Supplies the build, the fakes and a database with the demo timetable.
const devServer = await startDevServer({
  startTimeMs: Date.parse('2027-01-07T07:00:00Z'),
});
afterAll(devServer.close);
const outputDirectory = dirname(devServer.context.workerDirectory);
const mainFile = join(outputDirectory, 'main.js');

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

test('the server plans a journey, keeps metrics off the public port and exits on SIGTERM', async () => {
  const [PORT, METRICS_PORT] = [await getPort(), await getPort()];
  const serverProcess = spawn(process.execPath, [mainFile], {
    env: { ...devServer.environment, PORT, METRICS_PORT },
    stdio: 'inherit',
  });
  onTestFinished(() => serverProcess.kill('SIGKILL'));
  const fetchPath = (path, port = PORT) =>
    fetch(`http://127.0.0.1:${port}${path}`);

  await expect
    .poll(async () => (await fetchPath('/ready')).status, { timeout: 45_000 })
    .toBe(200);
  const response = await fetchPath(
    '/journeys?from=stop:mill-bridge&to=stop:airport&time=2027-01-07T07:00:00Z',
  );
  expect((await response.json()).journeys).toHaveLength(6);
  expect((await fetchPath('/metrics')).status).toBe(404);
  expect(await (await fetchPath('/metrics', METRICS_PORT)).text()).toContain(
    'route="/journeys",status="200"',
  );

  serverProcess.kill('SIGTERM');
  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});
