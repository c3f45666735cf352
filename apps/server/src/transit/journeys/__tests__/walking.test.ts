import { expect, test } from 'vitest';
import { createTestOsmPbf } from '../../../../../../dev/testing/createTestOsmPbf';
import {
  createGeoEndpoint,
  createStopPosition,
  createTestPlanner,
} from './support/createTestPlanner';

test('without streets, walks the straight line times 1.3 at 1.25 m/s', async () => {
  const planner = await createTestPlanner({ T4: 'A 08:00, B 08:10' });
  const [from, to] = [createGeoEndpoint(-100), createGeoEndpoint(3050)];
  expect(planner.describeJourneys(from, to)).toEqual([
    'walk 2m > A 08:00 T4 08:10 B > walk 1m',
  ]);
  expect(planner.planPage(from, to, '07:00').journeys[0].legs[0]).toMatchObject(
    {
      fromStopId: null,
      toStopId: 'A',
      walkMeters: 130,
      plannedStart: '2027-01-13T06:58:16Z',
      stepFree: null,
    },
  );
});

test('walks over the bridge, not across the river', async () => {
  const osmPbf = createTestOsmPbf({
    '0,0 325,0 325,100 0,100': { highway: 'footway' },
  });
  const planner = await createTestPlanner(
    { T4: 'A 08:00, B 08:10' },
    { osmPbf },
  );
  expect(planner.describeJourneys(createGeoEndpoint(0, 100), 'B')).toEqual([
    'walk 10m > A 08:00 T4 08:10 B',
  ]);
});

test('walks at most 15 minutes to a stop', async () => {
  const planner = await createTestPlanner(
    { near: 'A 08:00, B 08:50', far: 'A2 08:10, B 08:20' },
    { stops: { A2: createStopPosition(-1740) } },
  );
  expect(planner.describeJourneys(createGeoEndpoint(-860), 'B')).toEqual([
    'walk 15m > A 08:00 near 08:50 B',
  ]);
});

test('extends the walk to the nearest stops, up to 5 km', async () => {
  const planner = await createTestPlanner({ T4: 'A 09:00, B 09:10, C 09:20' });
  expect(planner.describeJourneys(createGeoEndpoint(-4900), 'C')).toEqual([
    'walk 85m > A 09:00 T4 09:20 C',
  ]);
  expect(() =>
    planner.planPage('A', createGeoEndpoint(11_100), '08:00'),
  ).toThrow(
    expect.objectContaining({
      code: 'outside_region',
      message: expect.stringContaining('"to"'),
    }),
  );
});

test("a station's platforms are free, and other stops within 500 m are walked to", async () => {
  const planner = await createTestPlanner(
    {
      T1: 'A 08:00, B 08:10',
      T2: 'platform 09:00, B 09:10',
      T3: 'near 10:00, B 10:10',
      T4: 'far 11:00, B 11:10',
    },
    {
      stops: {
        station: { ...createStopPosition(0), location_type: 1 },
        A: { parent_station: 'station' },
        platform: { ...createStopPosition(200), parent_station: 'station' },
        near: createStopPosition(-460),
        far: createStopPosition(-510),
      },
    },
  );
  const expected = [
    'A 08:00 T1 08:10 B',
    'platform 09:00 T2 09:10 B',
    'walk 8m > near 10:00 T3 10:10 B',
  ];
  expect(planner.describeJourneys('A', 'B')).toEqual(expected);
  expect(planner.describeJourneys('station', 'B')).toEqual(expected);
});

test('a walk of up to 20 minutes is a result, and no journey takes as long', async () => {
  const planner = await createTestPlanner(
    { fast: 'A 08:00, B 08:19', slow: 'A 09:00, B 09:20' },
    { stops: { B: createStopPosition(1154) } },
  );
  expect(planner.describePage('A', 'B', '07:00')).toEqual([
    'walk 20m',
    'A 08:00 fast 08:19 B',
  ]);
  expect(planner.describePage('A', 'B', '12:00', { arriveBy: true })).toEqual([
    'A 08:00 fast 08:19 B',
    'walk 20m',
  ]);
  expect(planner.describeJourneys('A', 'B', { walkSpeed: 1.2 })).toEqual([
    'A 08:00 fast 08:19 B',
    'A 09:00 slow 09:20 B',
  ]);
  const walk = planner.planPage('A', 'B', '12:00', { arriveBy: true })
    .journeys[1];
  expect(walk).toMatchObject({
    arrivePlanned: '2027-01-13T11:00:00Z',
    changes: 0,
    zones: null,
  });
  expect(planner.refreshJourney(walk.id)).toEqual(walk);
});

test('plans between stops without coordinates', async () => {
  const noPosition = { stop_lat: '', stop_lon: '' };
  const planner = await createTestPlanner(
    { T4: 'A 08:00, B 08:10, C 08:20' },
    { stops: { A: noPosition, C: noPosition } },
  );
  expect(planner.describeJourneys('A', 'C')).toEqual(['A 08:00 T4 08:20 C']);
});
