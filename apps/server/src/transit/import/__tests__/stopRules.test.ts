import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { createTestOsmPbf } from '../../../../../../dev/testing/createTestOsmPbf';
import {
  createStopPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import { writeTestRegion } from '../../../../../../dev/testing/writeTestRegion';
import {
  DEFAULT_TRANSFER,
  FORBIDDEN_TRANSFER,
  TIMED_TRANSFER,
} from '../../timetable/Transfers';
import { readZonePolygons } from '../zonePolygons';
import { describeStations, findTransfer } from './describeTimetable';

const SCHEDULES = { 'T-1': 'A 08:00, B 08:10', 'T-2': 'B 08:10, C 08:20' };
const STATION = { location_type: 1, ...createStopPosition(0) };

async function compileStops(stops, { transfers, ...options } = {}) {
  return (
    await compileTestSnapshot(
      { ...createTestTables(SCHEDULES, { stops }), transfers },
      options,
    )
  ).timetable;
}

const createStop = (name, eastMeters, columns) => ({
  stop_name: name,
  ...createStopPosition(eastMeters),
  ...columns,
});

async function readZoneRings(ringsByZoneId) {
  const features = Object.entries(ringsByZoneId).map(([zoneId, ring]) => ({
    properties: { zone_id: zoneId },
    geometry: { type: 'Polygon', coordinates: [ring] },
  }));
  const { regionFile, removeRegion } = await writeTestRegion(
    {},
    {},
    { 'zones.json': JSON.stringify({ features }) },
  );
  onTestFinished(removeRegion);
  return readZonePolygons(join(dirname(regionFile), 'zones.json'));
}

const createRing = east => [
  [9.99, 49.9],
  [east, 49.9],
  [east, 50.1],
  [9.99, 50.1],
  [9.99, 49.9],
];

test('a station is one parent_station merged with stops of its name within 300 m', async () => {
  const timetable = await compileStops({
    A: createStop('Track 1', 20, { parent_station: 'S' }),
    B: createStop('CENTRAL', 290),
    C: createStop('Central', -310),
    S: { ...STATION, stop_name: 'Central' },
  });
  expect(describeStations(timetable)).toEqual(['S: A B', 'C: C']);
});

test('stops named after one street do not chain into one long station', async () => {
  const timetable = await compileStops({
    A: createStop('Main', 0),
    B: createStop('Main', 280),
    C: createStop('Main', 540),
  });
  expect(describeStations(timetable)).toEqual(['A: A', 'B: B C']);
});

test('siblings form a station even if their parent is missing', async () => {
  const timetable = await compileStops({
    A: { parent_station: 'X' },
    C: createStop('C', 9, { parent_station: 'X' }),
  });
  expect(describeStations(timetable)).toEqual(['A: A C', 'B: B']);
});

test('a platform inherits coordinates and wheelchair_boarding, and 0,0 is no position', async () => {
  const { stops } = await compileStops({
    A: { parent_station: 'S', stop_lat: '', stop_lon: '' },
    B: { parent_station: 'S', wheelchair_boarding: 2 },
    C: { stop_lat: 0, stop_lon: 0 },
    S: { ...STATION, wheelchair_boarding: 1 },
  });
  expect([...stops.lats]).toEqual([50, 50, NaN, 50]);
  expect([...stops.wheelchairBoarding]).toEqual([1, 2, 0, 1]);
});

test('zones come from the zone_id of platforms', async () => {
  const { stops } = await compileStops({
    A: { zone_id: 'x' },
    C: { zone_id: 'x' },
    S: { ...STATION, zone_id: 'y' },
  });
  expect([...stops.zoneIndexes]).toEqual([0, -1, 0, -1]);
});

test('zone polygons replace zone_id, and the innermost polygon applies', async () => {
  const zonePolygons = await readZoneRings({
    outer: createRing(10.06),
    inner: createRing(10.02),
  });
  const { stops } = await compileStops(
    { C: { zone_id: 'x' } },
    { zonePolygons },
  );
  expect([...stops.zoneIndexes]).toEqual([0, 1, -1]);
});

test.each([
  ['WGS 84 degrees', createRing(500_000)],
  ['a closed ring', createRing(10.1).slice(1)],
])('zone polygons require %s', async (message, ring) => {
  await expect(readZoneRings({ zone: ring })).rejects.toThrow(
    new RegExp(`zones.json line 1: .*${message}`),
  );
});

test('without streets, a transfer within 500 m is 1.3 times the straight line', async () => {
  const timetable = await compileStops({
    B: createStopPosition(490),
    C: createStopPosition(-510),
  });
  expect(findTransfer(timetable, 'A', 'B').meters).toBe(637);
  expect(findTransfer(timetable, 'A', 'C')).toBeNull();
});

test('a transfer follows the streets and keeps its step-free length', async () => {
  const osmPbf = createTestOsmPbf({
    '0,0 100,0': { highway: 'steps' },
    '0,0 0,200 100,200 100,0': { highway: 'footway' },
    '0,0 0,-900 -100,-900 -100,0': { highway: 'footway' },
  });
  const timetable = await compileStops(
    { B: createStopPosition(100), C: createStopPosition(-100) },
    { osmPbf },
  );
  expect(findTransfer(timetable, 'A', 'B')).toMatchObject({
    meters: 100,
    stepFreeMeters: 500,
  });
  expect(findTransfer(timetable, 'A', 'C')).toBeNull();
});

test('the platforms of one station stay connected whichever streets they snap to', async () => {
  const osmPbf = createTestOsmPbf({
    '0,0 0,900 100,900 100,0': { highway: 'footway' },
  });
  const timetable = await compileStops(
    {
      A: { parent_station: 'S' },
      B: createStop('B', 100, { parent_station: 'S' }),
      S: STATION,
    },
    { osmPbf },
  );
  expect(findTransfer(timetable, 'A', 'B').meters).toBe(130);
});

test.each([
  ['', '', DEFAULT_TRANSFER],
  [0, 60, 60],
  [1, '', TIMED_TRANSFER],
  [1, 30, 30],
  [2, 0, 0],
  [3, '', FORBIDDEN_TRANSFER],
])(
  'a station rule of type "%s" with time "%s" applies to its platforms in one direction',
  async (type, seconds, expectedSeconds) => {
    const transfers = [
      {
        from_stop_id: 'S',
        to_stop_id: 'B',
        transfer_type: type,
        min_transfer_time: seconds,
      },
    ];
    const timetable = await compileStops(
      { A: { parent_station: 'S' }, S: STATION },
      { transfers },
    );
    expect(findTransfer(timetable, 'A', 'B').ruleSeconds).toBe(expectedSeconds);
    expect(findTransfer(timetable, 'B', 'A')).toBeNull();
  },
);

test.each([
  [4, [1]],
  [5, []],
])(
  'transfer type %i gives the in-seat targets %j',
  async (type, expectedTargets) => {
    const timetable = await compileStops(
      {},
      {
        transfers: [
          { from_trip_id: 'T-1', to_trip_id: 'T-2', transfer_type: type },
        ],
      },
    );
    expect([...timetable.transfers.forward.inSeatTripIds.values]).toEqual(
      expectedTargets,
    );
  },
);
