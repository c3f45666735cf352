import { expect, test } from 'vitest';
import {
  createStopPosition,
  createTestPlanner,
} from './support/createTestPlanner';
import { formatMinutes } from './support/testTimes';

test('drops a trip that a later one overtakes', async () => {
  const planner = await createTestPlanner({
    RB: 'A 08:00, B 08:20, C 08:40',
    'RB-express': 'A 08:05, B 08:15, C 08:25',
  });
  expect(planner.describeJourneys('A', 'C')).toEqual(['A 08:05 RB 08:25 C']);
});

test('keeps a slower journey only if it has fewer transfers', async () => {
  const planner = await createTestPlanner({
    slow: 'A 08:00, C 09:00',
    T1: 'A 08:05, B 08:15',
    T2: 'B 08:20, C 08:30',
    T3: 'B 08:25, C 08:35',
  });
  expect(planner.describeJourneys('A', 'C')).toEqual([
    'A 08:00 slow 09:00 C',
    'A 08:05 T1 08:15 B > B 08:20 T2 08:30 C',
  ]);
});

test('departs as late as the arrival allows', async () => {
  const planner = await createTestPlanner({
    'T1-1': 'A 08:00, B 08:10',
    'T1-2': 'A 08:30, B 08:40',
    T2: 'B 08:45, C 08:55',
  });
  expect(planner.describeJourneys('A', 'C')).toEqual([
    'A 08:30 T1 08:40 B > B 08:45 T2 08:55 C',
  ]);
});

test('allows eight transfers and no more', async () => {
  const planner = await createTestPlanner(
    Object.fromEntries(
      Array.from({ length: 10 }, (_, index) => [
        `L${index}`,
        `S${index} ${formatMinutes(480 + index * 10)}, S${index + 1} ${formatMinutes(485 + index * 10)}`,
      ]),
    ),
  );
  expect(
    planner
      .describeJourneys('S0', 'S9')
      .map(journey => journey.split(' > ').length),
  ).toEqual([9]);
  expect(planner.describeJourneys('S0', 'S10')).toEqual([]);
});

test('uses the right visit of a stop that a trip serves twice', async () => {
  const planner = await createTestPlanner({
    ring: 'A 08:00, B 08:05, C 08:10, B 08:15, D 08:20',
  });
  expect(planner.describeJourneys('B', 'D')).toEqual(['B 08:15 ring 08:20 D']);
  expect(planner.describeJourneys('A', 'B')).toEqual(['A 08:00 ring 08:05 B']);
  expect(planner.describeJourneys('C', 'B')).toEqual(['C 08:10 ring 08:15 B']);
});

test('never leaves a trip to board it again', async () => {
  const planner = await createTestPlanner(
    {
      ring: 'A 08:00, B 08:05, C 08:10, B 08:15, D 08:20',
      short: 'P 09:00, Q 09:00, R 09:00, S 09:00',
    },
    { transfers: [{ from_stop_id: 'S', to_stop_id: 'P', transfer_type: 1 }] },
  );
  expect(planner.describeJourneys('A', 'D')).toEqual(['A 08:00 ring 08:20 D']);
  expect(planner.describeJourneys('R', 'Q')).toEqual([]);
});

test('among equal journeys, transfers where the walk is shortest', async () => {
  const planner = await createTestPlanner(
    {
      T1: 'A 08:00, B 08:05, C 08:10, D 08:15',
      T2: 'B2 08:20, C 08:25, D2 08:30, E 08:35',
    },
    { stops: { B2: createStopPosition(3300), D2: createStopPosition(9300) } },
  );
  expect(planner.describeJourneys('A', 'E')).toEqual([
    'A 08:00 T1 08:10 C > C 08:25 T2 08:35 E',
  ]);
});

test('among equal journeys, takes the line that needs no walk', async () => {
  const planner = await createTestPlanner(
    {
      T1: 'A 08:00, B 08:05',
      near: 'B 08:10, C 08:35',
      far: 'B2 08:15, C 08:20',
      T2: 'C 08:40, D 08:50',
    },
    { stops: { B2: createStopPosition(3300) } },
  );
  expect(planner.describeJourneys('A', 'D')).toEqual([
    'A 08:00 T1 08:05 B > B 08:10 near 08:35 C > C 08:40 T2 08:50 D',
  ]);
});

test('respects pickup_type and drop_off_type', async () => {
  const planner = await createTestPlanner(
    { T1: 'A 08:00, B 08:10, C 08:20, D 08:30' },
    { stopTimes: { 'T1 B': { pickup_type: 1 }, 'T1 C': { drop_off_type: 1 } } },
  );
  expect(planner.describeJourneys('B', 'D')).toEqual([]);
  expect(planner.describeJourneys('A', 'C')).toEqual([]);
  expect(planner.describeJourneys('A', 'B')).toEqual(['A 08:00 T1 08:10 B']);
  expect(planner.describeJourneys('C', 'D')).toEqual(['C 08:20 T1 08:30 D']);
});
