import { expect, test } from 'vitest';
import {
  createGeoEndpoint,
  createStopPosition,
  createTestPlanner,
} from './support/createTestPlanner';

const TRANSFER_SCHEDULES = {
  T1: 'A 08:00, B 08:10',
  'T2-0': 'B 08:05, C 08:15',
  'T2-1': 'B 08:15, C 08:25',
  'T2-2': 'B 08:45, C 08:55',
};
const LINE_SCHEDULES = {
  'S1-1': 'A 08:00, B 08:10, C 08:20',
  'S1-2': 'A 08:10, B 08:20, C 08:30',
};

test.each([
  [
    'a delay breaks a transfer',
    { T1: { delayMinutes: 4 } },
    ['A 08:04 T1 08:14 B > B 08:45 T2 08:55 C'],
  ],
  [
    'a delay makes a new transfer possible',
    { 'T2-0': { delayMinutes: 7 } },
    ['A 08:00 T1 08:10 B > B 08:12 T2 08:22 C'],
  ],
  [
    'no journey transfers to a cancelled trip',
    { 'T2-1': { status: 'cancelled' } },
    ['A 08:00 T1 08:10 B > B 08:45 T2 08:55 C'],
  ],
  [
    'no journey transfers at a skipped stop',
    { T1: { skippedStopId: 'B' } },
    [],
  ],
])('%s', async (_, updates, expected) => {
  const planner = await createTestPlanner(TRANSFER_SCHEDULES);
  planner.applyUpdates(updates);
  expect(planner.describeJourneys('A', 'C')).toEqual(expected);
  planner.applyUpdates({});
  expect(planner.describeJourneys('A', 'C')).toEqual([
    'A 08:00 T1 08:10 B > B 08:15 T2 08:25 C',
  ]);
});

test.each([
  [
    'a delayed trip is overtaken by a planned one',
    { 'S1-1': { delayMinutes: [1, 5, 15] } },
    ['A 08:10 S1 08:30 C'],
  ],
  [
    'a delayed trip is overtaken by a predicted one',
    { 'S1-1': { delayMinutes: [1, 5, 15] }, 'S1-2': { delayMinutes: 1 } },
    ['A 08:11 S1 08:31 C'],
  ],
  [
    'a cancelled direct journey stays, marked',
    { 'S1-1': { status: 'cancelled' } },
    ['A 08:00 S1 08:20 C cancelled', 'A 08:10 S1 08:30 C'],
  ],
  [
    'a deleted trip is not shown',
    { 'S1-1': { status: 'deleted' } },
    ['A 08:10 S1 08:30 C'],
  ],
  [
    'a trip passes through a skipped stop',
    { 'S1-1': { skippedStopId: 'B' } },
    ['A 08:00 S1 08:20 C', 'A 08:10 S1 08:30 C'],
  ],
  [
    'no journey boards at a skipped stop',
    { 'S1-1': { skippedStopId: 'A' } },
    ['A 08:10 S1 08:30 C'],
  ],
  [
    'an added trip is offered',
    { 'S1-1': { addedTripId: 'extra', delayMinutes: 5 } },
    ['A 08:00 S1 08:20 C', 'A 08:05 S1 08:25 C', 'A 08:10 S1 08:30 C'],
  ],
])('%s', async (_, updates, expected) => {
  const planner = await createTestPlanner(LINE_SCHEDULES);
  planner.applyUpdates(updates);
  expect(planner.describeJourneys('A', 'C')).toEqual(expected);
  const { journeys } = planner.planPage('A', 'C', '07:00');
  expect(journeys.map(({ id }) => planner.refreshJourney(id))).toEqual(
    journeys,
  );
});

test('a late trip is offered after its planned departure', async () => {
  const planner = await createTestPlanner(LINE_SCHEDULES);
  planner.applyUpdates({ 'S1-2': { delayMinutes: 10 } });
  expect(planner.describeJourneys('A', 'C', { start: '08:15' })).toEqual([
    'A 08:20 S1 08:40 C',
  ]);
});

test('a cancelled journey hides no slower one, and is hidden by a faster one', async () => {
  const planner = await createTestPlanner({
    fast: 'A 08:05, B 08:15',
    slow: 'A 08:00, B 08:30',
  });
  planner.applyUpdates({ fast: { status: 'cancelled' } });
  expect(planner.describeJourneys('A', 'B')).toEqual([
    'A 08:00 slow 08:30 B',
    'A 08:05 fast 08:15 B cancelled',
  ]);
  planner.applyUpdates({ slow: { status: 'cancelled' } });
  expect(planner.describeJourneys('A', 'B')).toEqual(['A 08:05 fast 08:15 B']);
});

test.each([
  [
    'of a stop applies during its period only',
    { stopId: 'C', end: '08:25' },
    ['A 08:10 S1 08:30 C'],
  ],
  [
    'of a stop lets trips pass through',
    { stopId: 'B' },
    ['A 08:00 S1 08:20 C', 'A 08:10 S1 08:30 C'],
  ],
  ['of a line removes its trips', { lineId: 'S1' }, []],
])('a closure %s', async (_, closure, expected) => {
  const planner = await createTestPlanner(LINE_SCHEDULES);
  expect(planner.describeJourneys('A', 'C')).toHaveLength(2);
  planner.applyUpdates({}, [closure]);
  expect(planner.describeJourneys('A', 'C')).toEqual(expected);
});

test('a platform change lengthens the transfer', async () => {
  const planner = await createTestPlanner(TRANSFER_SCHEDULES, {
    stops: {
      B: { platform_code: '1' },
      B9: { ...createStopPosition(3290), stop_name: 'B', platform_code: '9' },
    },
  });
  planner.applyUpdates({ T1: { platformChanges: { B: 'B9' } } });
  expect(planner.describeJourneys('A', 'C')).toEqual([
    'A 08:00 T1 08:10 B9 > walk 5m > B 08:45 T2 08:55 C',
  ]);
  const [{ legs }] = planner.planPage('A', 'C', '07:00').journeys;
  expect(legs[0].stopTimes[1]).toMatchObject({
    platform: '9',
    plannedPlatform: '1',
  });
});

test('a trip stays within walking range after a move to an otherwise unused platform', async () => {
  const planner = await createTestPlanner(
    { S1: 'A 08:00, B 08:10' },
    { stops: { A9: { ...createStopPosition(10), stop_name: 'A' } } },
  );
  planner.applyUpdates({ S1: { platformChanges: { A: 'A9' } } });
  expect(planner.describeJourneys(createGeoEndpoint(-100), 'B')).toEqual([
    'walk 2m > A9 08:00 S1 08:10 B',
  ]);
});

test('a stop without a prediction has null realtime fields', async () => {
  const planner = await createTestPlanner(LINE_SCHEDULES);
  planner.applyUpdates({ 'S1-1': { delayMinutes: [null, 2, 2] } });
  expect(planner.planPage('A', 'C', '07:00').journeys).toMatchObject([
    {
      departRealtime: null,
      arrivePlanned: '2027-01-13T07:20:00Z',
      arriveRealtime: '2027-01-13T07:22:00Z',
    },
    { departRealtime: null, arriveRealtime: null },
  ]);
});
