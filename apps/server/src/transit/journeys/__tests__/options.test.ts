import { expect, test } from 'vitest';
import { createTestOsmPbf } from '../../../../../../dev/testing/createTestOsmPbf';
import {
  createGeoEndpoint,
  createStopPosition,
  createTestPlanner,
} from './support/createTestPlanner';

test('modes restricts the lines', async () => {
  const planner = await createTestPlanner(
    { bus: 'A 08:05, B 08:10', tram: 'A 08:00, B 08:20' },
    { routes: { tram: { route_type: 0 } } },
  );
  expect(planner.describeJourneys('A', 'B', { modes: 'bus,tram' })).toEqual([
    'A 08:05 bus 08:10 B',
  ]);
  expect(planner.describeJourneys('A', 'B', { modes: 'tram' })).toEqual([
    'A 08:00 tram 08:20 B',
  ]);
  expect(planner.describeJourneys('A', 'B', { modes: 'ferry' })).toEqual([]);
});

test('maxChanges drops journeys with more transfers', async () => {
  const planner = await createTestPlanner({
    slow: 'A 08:00, C 09:00',
    T1: 'A 08:05, B 08:15',
    T2: 'B 08:20, C 08:30',
  });
  expect(planner.describeJourneys('A', 'C', { maxChanges: 0 })).toEqual([
    'A 08:00 slow 09:00 C',
  ]);
});

test('walkSpeed decides which trip is reachable', async () => {
  const planner = await createTestPlanner({ T4: 'A 08:06, B 08:16' });
  const from = createGeoEndpoint(-460);
  expect(planner.describeJourneys(from, 'B', { start: '08:00' })).toEqual([]);
  expect(
    planner.describeJourneys(from, 'B', { start: '08:00', walkSpeed: 2 }),
  ).toEqual(['walk 5m > A 08:06 T4 08:16 B']);
});

test('stepFree excludes inaccessible trips and stops, and marks missing data as null', async () => {
  const planner = await createTestPlanner(
    {
      high: 'A 08:00, B 08:10',
      low: 'A 09:00, B 09:10, C 09:20',
      unknown: 'A 10:00, B 10:10',
    },
    {
      trips: {
        high: { wheelchair_accessible: 2 },
        low: { wheelchair_accessible: 1 },
      },
      stops: {
        A: { wheelchair_boarding: 1 },
        B: { wheelchair_boarding: 1 },
        C: { wheelchair_boarding: 2 },
      },
    },
  );
  expect(planner.describeJourneys('A', 'B', { stepFree: true })).toEqual([
    'A 09:00 low 09:10 B',
    'A 10:00 unknown 10:10 B',
  ]);
  expect(planner.describeJourneys('A', 'C', { stepFree: true })).toEqual([]);
  expect(
    planner
      .planPage('A', 'B', '07:00')
      .journeys.map(({ legs }) => legs[0].stepFree),
  ).toEqual([false, true, null]);
});

test('stepFree walks around steps, to a stop and between stops', async () => {
  const planner = await createTestPlanner(
    {
      T1: 'A 08:00, B 08:10',
      'T2-1': 'B2 08:15, C 08:25',
      'T2-2': 'B2 08:25, C 08:35',
    },
    {
      stops: { B2: createStopPosition(3000, 150) },
      osmPbf: createTestOsmPbf({
        '3000,0 3000,150': { highway: 'steps' },
        '3000,0 3300,0 3300,150 3000,150': { highway: 'footway' },
      }),
    },
  );
  expect(planner.describeJourneys('A', 'C')).toEqual([
    'A 08:00 T1 08:10 B > walk 2m > B2 08:15 T2 08:25 C',
  ]);
  expect(planner.describeJourneys('A', 'C', { stepFree: true })).toEqual([
    'A 08:00 T1 08:10 B > walk 10m > B2 08:25 T2 08:35 C',
  ]);
  expect(
    planner.describeJourneys('A', createGeoEndpoint(3000, 150), {
      stepFree: true,
    }),
  ).toEqual(['A 08:00 T1 08:10 B > walk 10m']);
});
