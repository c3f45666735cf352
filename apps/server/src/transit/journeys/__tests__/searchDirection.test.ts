import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestPlanner } from './support/createTestPlanner';
import { formatMinutes } from './support/testTimes';

const formatTrip = ([from, to], startMinutes, durationMinutes) =>
  `${from} ${formatMinutes(startMinutes)}, ${to} ${formatMinutes(startMinutes + durationMinutes)}`;

/** Direct trips are slower, so that journeys with different transfer counts compete. */
const tripArbitrary = fc
  .tuple(
    fc.constantFrom(
      ['AB', 5],
      ['BC', 5],
      ['CD', 5],
      ['AC', 25],
      ['BD', 25],
      ['AD', 60],
    ),
    fc.noBias(fc.integer({ min: 480, max: 780 })),
    fc.integer({ min: 0, max: 30 }),
  )
  .map(([[stops, minMinutes], startMinutes, extraMinutes]) =>
    formatTrip(stops, startMinutes, minMinutes + extraMinutes),
  );

/** Trips that no journey from A to D can use. They change only the search direction and the window size. */
const createUnrelatedTrips = (stops, headwayMinutes) =>
  Array.from({ length: 480 / headwayMinutes }, (_, index) =>
    formatTrip(stops, 450 + index * headwayMinutes, 5),
  );

async function planSummaries(trips, time, arriveBy) {
  const planner = await createTestPlanner(
    Object.fromEntries(trips.map((trip, index) => [`T1-${index}`, trip])),
  );
  const firstPage = planner.planPage('A', 'D', time, { arriveBy });
  const cursor = arriveBy ? firstPage.previousCursor : firstPage.nextCursor;
  return [
    firstPage,
    planner.planPage('A', 'D', time, { arriveBy, cursor }),
  ].flatMap(page =>
    page.journeys.map(journey => [
      journey.departPlanned,
      journey.arrivePlanned,
      journey.changes,
    ]),
  );
}

test.each([
  ['depart-at', '08:00', false, [6, 2]],
  ['arrive-by', '13:30', true, [2, 6]],
])(
  '%s pages are the same whichever endpoint has more service',
  async (_, time, arriveBy, [originHeadway, destinationHeadway]) => {
    const unrelatedTrips = [
      ...createUnrelatedTrips('AX', originHeadway),
      ...createUnrelatedTrips('YD', destinationHeadway),
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.array(tripArbitrary, { maxLength: 80, size: 'max' }),
        async randomTrips => {
          const trips = ['A 10:00, B 10:30, C 11:00, D 11:30', ...randomTrips];
          const expected = await planSummaries(trips, time, arriveBy);
          expect(expected).not.toEqual([]);
          expect(
            await planSummaries([...trips, ...unrelatedTrips], time, arriveBy),
          ).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  },
);
