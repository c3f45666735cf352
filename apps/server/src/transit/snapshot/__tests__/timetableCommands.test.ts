import { beforeAll, beforeEach, expect, test } from 'vitest';
import { importRegionIfChanged } from '../../../../../../dev/deployment/importRegionIfChanged';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import { runCliCommand } from '../../../../../../dev/testing/runCliCommand';
import { loadRegionConfig } from '../../../region/loadRegionConfig';
import {
  createVersion,
  startVersionServer,
  writeRegionFile,
} from './timetableVersions';

const EXPIRED = { end_date: '20270107' };

let server;

const runTimetable = (...commandArguments) =>
  runCliCommand(server, 'timetable', ...commandArguments);
const importTables = async (tables, ...flags) =>
  runTimetable('import', await writeRegionFile(tables), ...flags);

async function listStatuses() {
  return (await runTimetable('list'))
    .split('\n')
    .map(line => line.trim().split(/ {2,}/).slice(0, 2).join(' '));
}

beforeAll(async () => {
  server = await startVersionServer();
  return server.close;
});

beforeEach(async () => {
  await server.context.sequelize.query(
    'TRUNCATE snapshots RESTART IDENTITY CASCADE',
  );
});

test('a defective, expired, premature or partial feed never replaces a valid timetable', async () => {
  const tables = createTestTables({
    first: 'A 08:00, B 08:10, C 08:20, D 08:30, E 08:40',
  });
  const replaceCalendar = columns => ({
    ...tables,
    calendar: createVersion('second', columns).calendar,
  });
  expect(await importTables(tables)).toMatch(
    /Stations: 5, lines: 1, trips: 1.*Timetable 1 is active/s,
  );

  await expect(
    importTables({ ...tables, stops: 'stop_id\nA' }),
  ).rejects.toThrow('stops.txt line 1: the header lacks the column stop_name');
  await expect(importTables(replaceCalendar(EXPIRED))).rejects.toThrow(
    'expired on 2027-01-07, so timetable 1 stays active',
  );
  await expect(
    importTables(replaceCalendar({ start_date: '20270109' })),
  ).rejects.toThrow('does not start until 2027-01-09');
  await expect(importTables(createVersion('second'))).rejects.toThrow(
    'serves 2 stations, fewer than half',
  );
  expect(await listStatuses()).toEqual(['1 active']);

  expect(await importTables(replaceCalendar(EXPIRED), '--force')).toContain(
    'Warning: the timetable expired on 2027-01-07.',
  );
  expect(await listStatuses()).toEqual(['2 active', '1 replaced']);
});

test('a rollback skips rolled-back timetables, and pruning drops those first', async () => {
  await expect(runTimetable('rollback')).rejects.toThrow(
    'No timetable has been imported',
  );
  await importTables(createVersion('first', EXPIRED));
  await expect(runTimetable('rollback')).rejects.toThrow(
    'no timetable before timetable 1',
  );
  await importTables(createVersion('second'));
  await expect(runTimetable('rollback')).rejects.toThrow(
    'Timetable 1 expired on 2027-01-07',
  );
  await expect(runTimetable('rollback', '9')).rejects.toThrow(
    'There is no timetable 9',
  );

  for (const tripId of ['third', 'fourth']) {
    await importTables(createVersion(tripId));
    expect(await runTimetable('rollback')).toBe('Timetable 2 is active.');
  }
  expect(await runTimetable('rollback', '4')).toBe('Timetable 4 is active.');
  await Promise.all(
    ['fifth', 'sixth'].map(tripId => importTables(createVersion(tripId))),
  );
  expect(await listStatuses()).toEqual([
    '6 active',
    '5 replaced',
    '4 replaced',
    '3 rolled back',
    '1 replaced',
  ]);
});

test('region validate names each problem and stores nothing', async () => {
  const validateRegion = async regionKeys =>
    runCliCommand(
      server,
      'region',
      'validate',
      await writeRegionFile(createVersion('first'), regionKeys),
    );
  expect(await validateRegion({})).toContain('The region is valid.');
  await expect(validateRegion({ osmFile: 'x' })).rejects.toThrow(
    'region.json line 4: osmFile is not a known key',
  );
  await expect(validateRegion({ osmPath: 'x' })).rejects.toThrow(
    'osmPath: ENOENT',
  );
  await expect(
    validateRegion({
      tilesPath: 'x',
      stationPlans: [{ stopId: 'X9', path: 'x' }],
    }),
  ).rejects.toThrow(
    /stationPlans: stopId "X9" is not in stops.txt\ntilesPath: .*ENOENT.*\nstationPlans: .*ENOENT/,
  );
  expect(await runTimetable('list')).toBe('No timetable has been imported.');
});

test('the dev server switches between regions whatever their dates and compiles each once', async () => {
  const validFile = await writeRegionFile(createVersion('first'));
  const expiredFile = await writeRegionFile(createVersion('second', EXPIRED));
  for (const regionFile of [validFile, expiredFile, validFile, validFile]) {
    await importRegionIfChanged(
      server.environment.DATABASE_URL,
      await loadRegionConfig(regionFile),
      {
        ...server.context,
        reportProgress: () => {},
      },
    );
  }
  expect(await listStatuses()).toEqual(['2 replaced', '1 active']);
});
