import { expect, test } from 'vitest';
import { createTestPlanner } from './support/createTestPlanner';
import { formatLocalTime, formatMinutes } from './support/testTimes';

/** One trip every 10 minutes from 08:00. */
function createRegularTrips(tripCount, durationMinutes) {
  return Object.fromEntries(
    Array.from({ length: tripCount }, (_, index) => [
      `T1-${index}`,
      `A ${formatMinutes(480 + index * 10)}, C ${formatMinutes(480 + index * 10 + durationMinutes)}`,
    ]),
  );
}

const listDepartures = page =>
  page.journeys
    .map(journey => formatLocalTime(journey.departPlanned))
    .join(' ');

test.each([
  ['depart-at', '09:00', false],
  ['arrive-by', '09:55', true],
])(
  '%s pages hold six journeys in departure order and join without a gap',
  async (_, time, arriveBy) => {
    const planner = await createTestPlanner(createRegularTrips(15, 5));
    const planPage = parameters =>
      planner.planPage('A', 'C', time, { arriveBy, ...parameters });
    const firstPage = planPage({});
    const previousPage = planPage({ cursor: firstPage.previousCursor });
    const nextPage = planPage({ cursor: firstPage.nextCursor });
    expect([previousPage, firstPage, nextPage].map(listDepartures)).toEqual([
      '08:00 08:10 08:20 08:30 08:40 08:50',
      '09:00 09:10 09:20 09:30 09:40 09:50',
      '10:00 10:10 10:20',
    ]);
    expect(planPage({ cursor: previousPage.nextCursor }).journeys).toEqual(
      firstPage.journeys,
    );
    expect(planPage({ cursor: nextPage.previousCursor }).journeys).toEqual(
      firstPage.journeys,
    );
  },
);

test('the first page holds the best journey even if six others start sooner', async () => {
  const planner = await createTestPlanner({
    ...createRegularTrips(8, 180),
    X1: 'A 09:30, B 09:40',
    X2: 'B 09:45, C 09:55',
  });
  const expected = 'A 09:30 X1 09:40 B > B 09:45 X2 09:55 C';
  expect(planner.describePage('A', 'C', '08:00')).toContain(expected);
  expect(planner.describePage('A', 'C', '13:00', { arriveBy: true })).toContain(
    expected,
  );
});

test('the first page holds a running journey even if six others are cancelled', async () => {
  const planner = await createTestPlanner(createRegularTrips(15, 5));
  const cancelledTripIds = Object.keys(createRegularTrips(15, 5)).filter(
    tripId => tripId !== 'T1-7',
  );
  planner.applyUpdates(
    Object.fromEntries(
      cancelledTripIds.map(tripId => [tripId, { status: 'cancelled' }]),
    ),
  );
  expect(planner.describePage('A', 'C', '08:00')[5]).toBe('A 09:10 T1 09:15 C');
  expect(planner.describePage('A', 'C', '11:00', { arriveBy: true })[0]).toBe(
    'A 09:10 T1 09:15 C',
  );
});

test('offers no cursor that leads out of the timetable', async () => {
  const planner = await createTestPlanner(createRegularTrips(1, 5));
  expect(planner.planPage('A', 'C', '08:00+3')).toMatchObject({
    previousCursor: expect.any(String),
    nextCursor: null,
  });
  expect(planner.planPage('A', 'C', '08:00-3')).toMatchObject({
    previousCursor: null,
    nextCursor: expect.any(String),
  });
});
