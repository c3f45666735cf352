import { expect, test } from 'vitest';
import {
  createStopPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
  START_DATE,
} from './createTransitFixture';

const createPlatform = code => ({
  parent_station: 'B',
  platform_code: code,
  ...createStopPosition(0, 5000),
});
const TABLES = createTestTables(
  {
    'T1-1': 'A 08:00, B1 08:10, C 08:20, D 08:30',
    'Loop-1': 'A 08:00, C 08:10, D 08:20, C 08:30, A 08:40',
  },
  {
    stops: {
      B: { location_type: 1, ...createStopPosition(0, 5000) },
      B1: createPlatform(1),
      B2: createPlatform(2),
    },
  },
);
const departure = { delay: 60 };

async function applyUpdate(tripId, stopTimeUpdate, tables = TABLES) {
  const fixture = await createTransitFixture(tables);
  const counts = fixture.applyTripUpdates({
    trip: { tripId, startDate: START_DATE },
    stopTimeUpdate,
  });
  return {
    fixture,
    counts: counts.stop_time,
    predictions: fixture.describePredictions(tripId),
  };
}

test("stop_sequence is the feed's value, which may be 0 and have gaps", async () => {
  const stopTimes = TABLES.stop_times.map(row => ({
    ...row,
    stop_sequence: 10 * (row.stop_sequence - 1),
  }));
  const { predictions } = await applyUpdate(
    'T1-1',
    [
      { stopSequence: 0, departure },
      { stopSequence: 20, departure: { delay: 120 } },
    ],
    { ...TABLES, stop_times: stopTimes },
  );
  expect(predictions).toBe('A 08:01, B1 08:11, C 08:22, D 08:32');
});

test('stop_id decides when it conflicts with stop_sequence', async () => {
  const { predictions } = await applyUpdate('T1-1', [
    { stopSequence: 2, stopId: 'C', departure },
  ]);
  expect(predictions).toBe('A -, B1 -, C 08:21, D 08:31');
});

test('a stop that the trip lacks is counted and the others still apply', async () => {
  const { predictions, counts } = await applyUpdate('T1-1', [
    { stopSequence: 2, stopId: 'Temporary', departure },
    { stopSequence: 99, departure },
    { stopId: 'D', departure },
  ]);
  expect(predictions).toBe('A -, B1 -, C -, D 08:31');
  expect(counts).toEqual({ matched: 1, unknown_stop: 2 });
});

test('stop_sequence selects the visit of a loop', async () => {
  const { predictions } = await applyUpdate('Loop-1', [
    { stopSequence: 4, stopId: 'C', departure },
  ]);
  expect(predictions).toBe('A -, C -, D -, C 08:31, A 08:41');
});

test('the visits of a loop are matched in order when stop_sequence is wrong', async () => {
  const { predictions } = await applyUpdate(
    'Loop-1',
    ['C', 'D', 'C'].map((stopId, index) => ({
      stopSequence: 51 + index,
      stopId,
      departure: { delay: 60 * (index + 1) },
    })),
  );
  expect(predictions).toBe('A -, C 08:11, D 08:22, C 08:33, A 08:43');
});

test('without stop_sequence, the time selects the visit of a loop', async () => {
  const { predictions } = await applyUpdate('Loop-1', [
    { stopId: 'C', departure: { time: getTime('08:32') } },
  ]);
  expect(predictions).toBe('A -, C -, D -, C 08:32, A 08:42');
});

test.each([
  [
    'assigned_stop_id with NO_DATA',
    {
      stopTimeProperties: { assignedStopId: 'B2' },
      scheduleRelationship: 'NO_DATA',
    },
  ],
  [
    'assigned_stop_id with the new stop_id',
    { stopTimeProperties: { assignedStopId: 'B2' }, stopId: 'B2' },
  ],
  ['the stop_id of another platform', { stopId: 'B2' }],
])('%s changes the platform', async (_name, update) => {
  const { fixture } = await applyUpdate('T1-1', [
    { stopSequence: 2, ...update },
  ]);
  expect(fixture.getDepartures('B').departures).toMatchObject([
    { stopId: 'B2', platform: '2', plannedPlatform: '1', realtime: null },
  ]);
});

test("a parent station's stop_id matches its platform without changing it", async () => {
  const { predictions } = await applyUpdate('T1-1', [
    { stopId: 'B', departure },
  ]);
  expect(predictions).toBe('A -, B1 08:11, C 08:21, D 08:31');
});
