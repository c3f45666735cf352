import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import {
  createStopPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import { createLineRecord } from '../../timetable/apiRecords';
import { CAN_ALIGHT, CAN_BOARD } from '../../timetable/Timetable';
import { resolveMode } from '../gtfs/resolveMode';
import { describeTrips, listServiceDates } from './describeTimetable';
import { editTable, SAMPLE_FEED } from './sampleFeed';

const NO_POSITION = { stop_lat: '', stop_lon: '' };

function addStopTimeColumn(tables, column, values) {
  return {
    ...tables,
    stop_times: tables.stop_times.map((row, index) => ({
      ...row,
      [column]: values[index],
    })),
  };
}

test.each([
  ['shape_dist_traveled', createStopPosition(1500), [0, 3, 4], '08:15'],
  ['the distance between stops', createStopPosition(1500), [], '08:05'],
  ['equal steps if a stop has no coordinates', NO_POSITION, [], '08:10'],
])(
  'blank times are interpolated by %s',
  async (_method, position, shapeDistances, expectedTime) => {
    const tables = createTestTables(
      { 'T-1': 'A 08:00, B, C 08:20' },
      { stops: { B: position } },
    );
    const { timetable } = await compileTestSnapshot(
      addStopTimeColumn(tables, 'shape_dist_traveled', shapeDistances),
    );
    expect(describeTrips(timetable)).toEqual([
      `T-1: A 08:00, B ${expectedTime}, C 08:20`,
    ]);
  },
);

test('frequencies replace the template with departures strictly before end_time', async () => {
  const { timetable, summary } = await compileTestSnapshot({
    ...createTestTables({
      'T-1': 'A 00:00, B 00:07',
      'T-2': 'A 00:00, B 00:09',
    }),
    frequencies: [
      {
        trip_id: 'T-1',
        start_time: '06:20:00',
        end_time: '06:25:00',
        headway_secs: 900,
      },
      {
        trip_id: 'T-1',
        start_time: '06:00:00',
        end_time: '06:20:00',
        headway_secs: 600,
      },
      {
        trip_id: 'T-2',
        start_time: '06:00:00',
        end_time: '07:00:00',
        headway_secs: 0,
      },
    ],
  });
  expect(describeTrips(timetable)).toEqual([
    'T-1: A 06:00, B 06:07',
    'T-1: A 06:10, B 06:17',
    'T-1: A 06:20, B 06:27',
  ]);
  expect(summary.defects[0].message).toBe(
    'frequencies.txt line 4: headway_secs "0" is not positive',
  );
});

test('an on-demand row is left out instead of interpolated', async () => {
  const tables = createTestTables({ 'T-1': 'A 08:00, B, C 08:20' });
  const { timetable } = await compileTestSnapshot(
    addStopTimeColumn(tables, 'start_pickup_drop_off_window', ['', '08:00:00']),
  );
  expect(describeTrips(timetable)).toEqual(['T-1: A 08:00, C 08:20']);
});

test('only type 1 forbids boarding or alighting, so request stops stay usable', async () => {
  const tables = createTestTables({ 'T-1': 'A 08:00, B 08:10, C 08:20' });
  const { timetable } = await compileTestSnapshot(
    addStopTimeColumn(
      addStopTimeColumn(tables, 'pickup_type', [0, 3, 1]),
      'drop_off_type',
      [1, 2, ''],
    ),
  );
  expect([...timetable.patterns.stopFlags]).toEqual([
    CAN_BOARD,
    CAN_BOARD | CAN_ALIGHT,
    CAN_ALIGHT,
  ]);
});

test('the trips of a pattern are sorted by start and share equal running times', async () => {
  const { timetable } = await compileTestSnapshot(
    createTestTables({
      'T-3': 'A 10:00, B 10:10',
      'T-2': 'A 09:00, B 09:12',
      'T-1': 'A 08:00, B 08:10',
    }),
  );
  expect(describeTrips(timetable)).toEqual([
    'T-1: A 08:00, B 08:10',
    'T-2: A 09:00, B 09:12',
    'T-3: A 10:00, B 10:10',
  ]);
  expect(timetable.stopTimes.arrivals).toHaveLength(4);
});

test('calendar_dates.txt alone defines a service', async () => {
  const { timetable } = await compileTestSnapshot({
    ...SAMPLE_FEED,
    calendar: undefined,
  });
  expect(listServiceDates(timetable)).toEqual(['2027-01-09']);
});

test('an open-ended calendar is cut at the end of the time zone data', async () => {
  const { summary } = await compileTestSnapshot(
    editTable('calendar', '20270113', '99991231'),
  );
  expect(summary.validTo).toBe('2049-12-29');
});

test('shape points are sorted by sequence and collinear ones are dropped', async () => {
  const { timetable } = await compileTestSnapshot(SAMPLE_FEED);
  expect(timetable.shapes.lons).toEqual(
    Float32Array.of(10, 10.01, 10.02, 10.04),
  );
  expect([...timetable.trips.shapeIndexes]).toEqual([0, 0]);
});

test('a line falls back to its long name and drops an invalid color', async () => {
  const route = {
    route_short_name: '',
    route_long_name: 'Airport Express',
    route_color: 'aa00ff',
    route_text_color: '0',
  };
  const { timetable } = await compileTestSnapshot(
    createTestTables({ 'T-1': 'A 08:00, B 08:10' }, { routes: { T: route } }),
  );
  expect(createLineRecord(timetable, 0)).toMatchObject({
    line: 'Airport Express',
    lineColor: '#AA00FF',
    lineTextColor: null,
  });
});

test.each([
  [3, 'S1', 'bus'],
  [714, 'X', 'bus'],
  [902, 'X', 'tram'],
  [109, 'X', 'suburban'],
  [106, 'X', 'regional'],
  [2, 'RE5', 'regional'],
  [2, 'S1', 'suburban'],
  [401, 'X', 'metro'],
  [1008, 'X', 'ferry'],
  [7, 'X', 'cable'],
  [8, 'X', undefined],
])(
  'route type %i of line %s has the mode %s',
  (routeType, lineName, expectedMode) => {
    expect(
      resolveMode(routeType, lineName, [
        { routeType: 2, linePattern: '^S', mode: 'suburban' },
      ]),
    ).toBe(expectedMode);
  },
);
