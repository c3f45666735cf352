import { expect, test } from 'vitest';
import { createTestPlanner } from './support/createTestPlanner';

const TWO_DATES = ['2027-01-13', '2027-01-14'];

test("uses yesterday's trip past 24:00", async () => {
  const planner = await createTestPlanner({ N1: 'A 24:30, B 25:10' });
  expect(
    planner.describeJourneys('A', 'B', { start: '00:10+1', end: '02:00+1' }),
  ).toEqual(['A 00:30 N1 01:10 B']);
  expect(
    planner.planPage('A', 'B', '00:10+1').journeys[0].legs[0].serviceDate,
  ).toBe('2027-01-13');
});

test("transfers from today's trip to tomorrow's", async () => {
  const planner = await createTestPlanner(
    { T1: 'A 23:40, B 23:55', N1: 'B 00:05, C 00:20' },
    { dates: TWO_DATES },
  );
  expect(
    planner.describeJourneys('A', 'C', { start: '23:00', end: '01:00+1' }),
  ).toEqual(['A 23:40 T1 23:55 B > B 00:05 N1 00:20 C']);
});

test('extends the search to 24 hours', async () => {
  const planner = await createTestPlanner({ bus: 'A 06:00, B 09:00' });
  expect(
    planner.describeJourneys('A', 'B', { start: '06:01-1', end: '08:59+1' }),
  ).toEqual(['A 06:00 bus 09:00 B']);
});

test('pages across days without service', async () => {
  const planner = await createTestPlanner(
    { bus: 'A 06:00, B 07:00' },
    { dates: ['2027-01-13', '2027-01-15'] },
  );
  const { journeys, nextCursor } = planner.planPage('A', 'B', '08:00');
  expect(journeys).toEqual([]);
  expect(
    planner.describePage('A', 'B', '08:00', { cursor: nextCursor }),
  ).toEqual(['A 06:00 bus 07:00 B']);
});

test.each([
  [
    'starts',
    ['2027-03-27', '2027-03-28'],
    'A 01:30 N1 04:30 B > B 08:00 T1 08:10 C',
  ],
  [
    'ends',
    ['2027-10-30', '2027-10-31'],
    'A 01:30 N1 02:30 B > B 08:00 T1 08:10 C',
  ],
])(
  'counts times from noon minus 12 hours when daylight saving time %s',
  async (_, dates, expected) => {
    const planner = await createTestPlanner(
      { N1: 'A 25:30, B 27:30', T1: 'B 08:00, C 08:10' },
      { dates },
    );
    expect(
      planner.describeJourneys('A', 'C', { start: '00:30+1', end: '09:00+1' }),
    ).toEqual([expected]);
  },
);

test('expands frequencies, and refreshes each run by its id', async () => {
  const planner = await createTestPlanner(
    { M1: 'A 00:00, B 00:07' },
    {
      frequencies: [
        {
          trip_id: 'M1',
          start_time: '08:00:00',
          end_time: '08:20:00',
          headway_secs: 600,
        },
      ],
    },
  );
  expect(planner.describeJourneys('A', 'B')).toEqual([
    'A 08:00 M1 08:07 B',
    'A 08:10 M1 08:17 B',
  ]);
  const { journeys } = planner.planPage('A', 'B', '07:00');
  expect(journeys.map(({ id }) => planner.refreshJourney(id))).toEqual(
    journeys,
  );
});

test.each(['09:00', '02:00+1'])(
  'finds the last journeys of the service day that contains %s',
  async time => {
    const planner = await createTestPlanner(
      { first: 'A 05:00, B 05:30', last: 'A 24:40, B 25:10' },
      { dates: [...TWO_DATES, '2027-01-12'] },
    );
    const parameters = { lastConnection: true };
    expect(planner.describePage('A', 'B', time, parameters)).toEqual([
      'A 05:00 first 05:30 B',
      'A 00:40 last 01:10 B',
    ]);
    expect(
      planner.planPage('A', 'B', time, parameters).journeys[1].legs[0]
        .serviceDate,
    ).toBe('2027-01-13');
  },
);
