import { expect, test } from 'vitest';
import {
  createStopPosition,
  createTestPlanner,
} from './support/createTestPlanner';

/** T1 reaches B at 08:10. T2 leaves B2 after 0, 1, 2, 5, 10 and 15 minutes. */
async function findTransferDeparture(
  distanceMeters,
  rules = [],
  parameters = {},
) {
  const planner = await createTestPlanner(
    {
      T1: 'A 08:00, B 08:10',
      ...Object.fromEntries(
        [10, 11, 12, 15, 20, 25].map(minute => [
          `T2-${minute}`,
          `B2 08:${minute}, C 09:${minute}`,
        ]),
      ),
    },
    {
      stops: {
        B: { parent_station: 'station' },
        B2: {
          ...createStopPosition(3000 + distanceMeters),
          parent_station: distanceMeters ? '' : 'station',
        },
        station: { ...createStopPosition(3000), location_type: 1 },
      },
      transfers: rules.map(rule => ({
        from_stop_id: 'B',
        to_stop_id: 'B2',
        transfer_type: 2,
        ...rule,
      })),
    },
  );
  return planner
    .describeJourneys('A', 'C', parameters)
    .map(journey => journey.match(/B2 (\S+)/)[1])
    .join();
}

test.each([
  ['takes at least 120 s', 0, [], '08:12'],
  ['takes the walk plus 60 s', 230, [], '08:15'],
  ['is missed if the walk plus 60 s is a second too long', 232, [], '08:20'],
  ['reaches a stop within 500 m', 499, [], '08:20'],
  ['reaches no stop beyond 500 m', 501, [], ''],
  [
    'reaches a stop beyond 500 m by a rule',
    800,
    [{ min_transfer_time: 900 }],
    '08:25',
  ],
  ['is lengthened by a rule', 0, [{ min_transfer_time: 600 }], '08:20'],
  ['is shortened by a rule', 230, [{ min_transfer_time: 60 }], '08:11'],
  ['is forbidden by a rule', 0, [{ transfer_type: 3 }], ''],
  ['takes no time if it is timed', 0, [{ transfer_type: 1 }], '08:10'],
  [
    'ignores the rule of the opposite direction',
    0,
    [{ from_stop_id: 'B2', to_stop_id: 'B', transfer_type: 3 }],
    '08:12',
  ],
  [
    "follows its station's rule",
    0,
    [
      {
        from_stop_id: 'station',
        to_stop_id: 'station',
        min_transfer_time: 300,
      },
    ],
    '08:15',
  ],
  [
    'skips only the trip that a rule forbids',
    0,
    [{ from_trip_id: 'T1', to_trip_id: 'T2-12', transfer_type: 3 }],
    '08:15',
  ],
  [
    'prefers a rule for lines to one for stops',
    0,
    [
      { from_route_id: 'T1', to_route_id: 'T2', min_transfer_time: 300 },
      { transfer_type: 3 },
    ],
    '08:15',
  ],
  [
    'prefers a rule for a trip to one for lines',
    0,
    [
      { to_trip_id: 'T2-11', min_transfer_time: 0 },
      { from_route_id: 'T1', to_route_id: 'T2', min_transfer_time: 600 },
    ],
    '08:11',
  ],
])('a transfer %s', async (_, distanceMeters, rules, expected) => {
  expect(await findTransferDeparture(distanceMeters, rules)).toBe(expected);
});

test('extraTransferSeconds lengthens every transfer but a timed one', async () => {
  const parameters = { extraTransferSeconds: 180 };
  expect(await findTransferDeparture(0, [], parameters)).toBe('08:15');
  expect(
    await findTransferDeparture(0, [{ min_transfer_time: 300 }], parameters),
  ).toBe('08:20');
  expect(
    await findTransferDeparture(0, [{ transfer_type: 1 }], parameters),
  ).toBe('08:10');
});

test('a lower walkSpeed lengthens a transfer, with or without a rule', async () => {
  expect(await findTransferDeparture(230, [], { walkSpeed: 1 })).toBe('08:20');
  expect(
    await findTransferDeparture(230, [{ min_transfer_time: 300 }], {
      walkSpeed: 1,
    }),
  ).toBe('08:20');
});

test("takes a later trip if the earlier one's transfer is forbidden", async () => {
  const planner = await createTestPlanner(
    {
      feeder: 'S 07:30, A 07:40',
      'T1-1': 'A 08:00, B 08:10',
      'T1-2': 'A 08:10, B 08:20',
      T2: 'B 08:30, C 08:40',
    },
    {
      transfers: [
        {
          from_stop_id: 'B',
          to_stop_id: 'B',
          from_trip_id: 'T1-1',
          transfer_type: 3,
        },
      ],
    },
  );
  expect(planner.describeJourneys('S', 'C')).toEqual([
    'S 07:30 feeder 07:40 A > A 08:10 T1 08:20 B > B 08:30 T2 08:40 C',
  ]);
});

test('an in-seat transfer takes no time, is not counted in "changes" and needs no open stop', async () => {
  const planner = await createTestPlanner(
    { T1: 'A 08:00, B 08:10', T2: 'B 08:10, C 08:20' },
    { transfers: [{ from_trip_id: 'T1', to_trip_id: 'T2', transfer_type: 4 }] },
  );
  planner.applyUpdates({}, [{ stopId: 'B' }]);
  expect(planner.describeJourneys('A', 'C', { maxChanges: 0 })).toEqual([
    'A 08:00 T1 08:10 B > in seat B 08:10 T2 08:20 C',
  ]);
  expect(planner.planPage('A', 'C', '08:00').journeys[0].changes).toBe(0);
});

test('an in-seat transfer continues into the next service day', async () => {
  const planner = await createTestPlanner(
    { T1: 'A 23:50, B 24:10', T2: 'B 00:10, C 00:20' },
    {
      dates: ['2027-01-13', '2027-01-14'],
      transfers: [{ from_trip_id: 'T1', to_trip_id: 'T2', transfer_type: 4 }],
    },
  );
  expect(
    planner.describeJourneys('A', 'C', { start: '23:00', end: '01:00+1' }),
  ).toEqual(['A 23:50 T1 00:10 B > in seat B 00:10 T2 00:20 C']);
});
