import { afterAll, expect, test } from 'vitest';
import { startDevServer } from '../../../../../../dev/startDevServer';
import {
  createStopPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import { runCliCommand } from '../../../../../../dev/testing/runCliCommand';
import { writeTestRegion } from '../../../../../../dev/testing/writeTestRegion';

const { regionFile, removeRegion } = await writeTestRegion(
  createTestTables(
    {
      'tram-1': 'A1 08:30, B 08:40',
      'tram-2': 'A2 08:35, C 08:45',
      'bus-1': 'A1 08:40, C 08:50',
    },
    {
      routes: { tram: { route_short_name: 'T4', route_type: 0 } },
      stops: {
        A1: { stop_name: 'Old Town' },
        A2: { stop_name: 'Old Town', ...createStopPosition(20) },
        B: { stop_name: 'School' },
        C: { stop_name: 'School' },
      },
    },
  ),
);
const server = await startDevServer({
  regionFile,
  startTimeMs: Date.parse('2027-01-08T08:00:00+01:00'),
  environment: { LOG_LEVEL: 'silent' },
});
afterAll(() => Promise.all([server.close(), removeRegion()]));

async function runAlertCommand(...commandArguments) {
  const output = await runCliCommand(server, 'alert', ...commandArguments);
  await server.transit.realtime.pollSources();
  return output;
}
const listAlerts = async (url = '/alerts', language = 'en') =>
  (
    await server.app.inject({ url, headers: { 'accept-language': language } })
  ).json().alerts;
const listCancellations = async () =>
  (await server.app.inject('/departures?stop=A1'))
    .json()
    .departures.map(departure => departure.cancelled);

test('a published closure applies to the line at the whole station until it is ended', async () => {
  const id = await runAlertCommand(
    'publish',
    '--header=Gesperrt',
    '--header-en=Closed',
    '--line=t4',
    '--stop=Old Town',
    '--closed',
  );
  expect(await listAlerts()).toMatchObject([
    {
      id,
      header: 'Closed',
      lineIds: ['tram'],
      stops: [{ name: 'Old Town' }],
      status: 'current',
      activeTo: null,
    },
  ]);
  expect(await listAlerts('/alerts', 'de')).toMatchObject([
    { header: 'Gesperrt' },
  ]);
  expect(await listCancellations()).toEqual([true, true, false]);
  expect(await runAlertCommand('list')).toMatch(`${id}\tcurrent`);

  await runAlertCommand('end', id);
  expect(await listAlerts()).toEqual([]);
  expect(await listCancellations()).toEqual([false, false, false]);
  expect(await runAlertCommand('list')).toBe('No alert is published.');
  expect(await runAlertCommand('list', '--all')).toMatch(`${id}\tended`);
  await expect(runAlertCommand('end', id)).rejects.toThrow(
    'is unknown or has ended',
  );
});

test('an upcoming alert for the whole network concerns every line and can be withdrawn', async () => {
  const period = {
    activeFrom: '2027-01-09T03:00:00Z',
    activeTo: '2027-01-10T03:00:00Z',
  };
  const id = await runAlertCommand(
    'publish',
    '--header=Strike',
    '--whole-network',
    `--from=${period.activeFrom}`,
    `--until=${period.activeTo}`,
  );
  expect(await listAlerts('/alerts?line=bus')).toMatchObject([
    { id, status: 'upcoming', ...period },
  ]);
  await runAlertCommand('end', id);
  expect(await listAlerts()).toEqual([]);
});

test('alerts stay served while their table cannot be read', async () => {
  const id = await runAlertCommand('publish', '--header=Detour', '--line=bus');
  const queryInterface = server.context.sequelize.getQueryInterface();
  await queryInterface.renameTable('operator_alerts', 'unreadable_alerts');
  await server.transit.realtime.pollSources();
  expect(await listAlerts()).toMatchObject([{ id }]);
  await queryInterface.renameTable('unreadable_alerts', 'operator_alerts');
  await runAlertCommand('end', id);
});

test.each([
  ['--line=bus', '--header is required'],
  [
    '--header=Works --closed',
    'One of --line, --stop and --whole-network is required',
  ],
  ['--header=Works --line=X9', '--line "X9" is neither an id nor a name'],
  [
    '--header=Works --stop=School',
    '--stop "School" is ambiguous; use the ids B, C',
  ],
  [
    '--header=Works --line=bus --until=2027-01-08T06:00:00Z',
    '--until must be later than',
  ],
])('"alert publish %s" is refused', async (options, message) => {
  await expect(
    runAlertCommand('publish', ...options.split(' ')),
  ).rejects.toThrow(message);
  expect(await runAlertCommand('list')).toBe('No alert is published.');
});
