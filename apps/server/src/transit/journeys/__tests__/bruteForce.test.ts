import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createStopPosition,
  createTestPlanner,
} from './support/createTestPlanner';
import { findJourneysByBruteForce } from './support/findJourneysByBruteForce';
import { scenarioArbitrary, STOP_POSITIONS } from './support/scenarioArbitrary';
import {
  formatMinutes,
  getArrivalTime,
  getDepartureTime,
  parseLocalTime,
} from './support/testTimes';

const MAX_PAGE_COUNT = 20;
const TIMEOUT_MS = 240_000;

const createRecord = (items, createEntry) =>
  Object.fromEntries(items.map(createEntry));

async function createScenarioPlanner({
  trips,
  rules,
  inSeatLinks,
  inaccessibleStopId,
  updates,
  closures,
}) {
  const planner = await createTestPlanner(
    createRecord(trips, ({ id, stopTimes }) => [
      id,
      stopTimes
        .map(
          row =>
            `${row.stopId} ${formatMinutes(row.arrival)} ${formatMinutes(row.departure)}`,
        )
        .join(),
    ]),
    {
      stops: createRecord(
        Object.entries(STOP_POSITIONS),
        ([id, eastMeters]) => [
          id,
          {
            ...createStopPosition(eastMeters),
            wheelchair_boarding: id === inaccessibleStopId ? 2 : 0,
          },
        ],
      ),
      routes: createRecord(trips, trip => [
        trip.lineId,
        { route_type: trip.isTram ? 0 : 3 },
      ]),
      trips: createRecord(trips, trip => [
        trip.id,
        { wheelchair_accessible: trip.isInaccessible ? 2 : 0 },
      ]),
      stopTimes: createRecord(
        trips.flatMap(trip =>
          trip.stopTimes.map(row => ({ ...row, tripId: trip.id })),
        ),
        row => [
          `${row.tripId} ${row.stopId}`,
          {
            pickup_type: Number(!row.canBoard),
            drop_off_type: Number(!row.canAlight),
          },
        ],
      ),
      transfers: [
        ...rules.map(({ from, to, type, minutes }) => ({
          from_stop_id: from.stopId,
          from_route_id: from.lineId,
          from_trip_id: from.tripId,
          to_stop_id: to.stopId,
          to_route_id: to.lineId,
          to_trip_id: to.tripId,
          transfer_type: type,
          min_transfer_time: type === 2 ? minutes * 60 : undefined,
        })),
        ...inSeatLinks.map(link => ({
          from_trip_id: link[0],
          to_trip_id: link[1],
          transfer_type: 4,
        })),
      ],
    },
  );
  planner.applyUpdates(
    updates,
    closures.map(closure => ({
      ...closure,
      start: formatMinutes(closure.start),
      end: formatMinutes(closure.end),
    })),
  );
  return planner;
}

function collectAllPages(planner, { from, to, minutes, arriveBy, options }) {
  const planPage = parameters =>
    planner.planPage(from, to, formatMinutes(minutes), {
      ...options,
      arriveBy,
      ...parameters,
    });
  const pages = [planPage({})];
  for (const cursorName of ['previousCursor', 'nextCursor']) {
    for (
      let cursor = pages[0][cursorName];
      cursor;
      cursor = pages.at(-1)[cursorName]
    ) {
      expect(pages.push(planPage({ cursor }))).toBeLessThan(MAX_PAGE_COUNT);
    }
  }
  return pages.flatMap(page => page.journeys);
}

const sortByJson = values => values.map(value => JSON.stringify(value)).sort();

test(
  'joined pages equal a brute-force search under random rules, updates and options',
  async () => {
    const midnight = parseLocalTime('00:00');
    let multiLegCount = 0;
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        const planner = await createScenarioPlanner(scenario);
        for (const query of scenario.queries) {
          const journeys = collectAllPages(planner, query).filter(
            ({ legs }) =>
              legs.some(leg => leg.tripId) &&
              !legs.some(
                leg => scenario.updates[leg.tripId]?.status === 'cancelled',
              ),
          );
          const summaries = journeys.map(journey => ({
            departure: getDepartureTime(journey) - midnight,
            arrival: getArrivalTime(journey) - midnight,
            changes: journey.changes,
            walkMeters: journey.legs.reduce(
              (meters, leg) => meters + leg.walkMeters,
              0,
            ),
          }));
          expect(sortByJson(summaries)).toEqual(
            sortByJson(findJourneysByBruteForce(scenario, query)),
          );
          for (const journey of journeys) {
            expect(
              journey.legs.filter(leg => leg.cancelled || leg.slackSeconds < 0),
            ).toEqual([]);
            expect(JSON.stringify(planner.refreshJourney(journey.id))).toBe(
              JSON.stringify(journey),
            );
          }
          multiLegCount += journeys.filter(
            journey => journey.changes > 0,
          ).length;
        }
      }),
      { seed: 20270113, numRuns: 700, endOnFailure: true },
    );
    expect(multiLegCount).toBeGreaterThan(300);
  },
  TIMEOUT_MS,
);
