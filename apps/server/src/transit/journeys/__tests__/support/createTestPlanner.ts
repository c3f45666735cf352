import { formatInstant } from '@taktline/core';
import * as v from 'valibot';
import { expect } from 'vitest';
import { compileTestSnapshot } from '../../../../../../../dev/testing/compileTestSnapshot';
import {
  createTestPosition,
  createTestTables,
} from '../../../../../../../dev/testing/createTestTables';
import {
  createJourneyQuery,
  JourneyParametersSchema,
} from '../../http/journeyParameters';
import { JourneyIdSchema } from '../../journeyIds';
import { JourneyPlanner } from '../../JourneyPlanner';
import { createTestOverlay } from './createTestOverlay';
import { describeJourney } from './describeJourney';
import {
  getArrivalTime,
  getDepartureTime,
  parseLocalTime,
  TEST_DATE,
} from './testTimes';

export { createStopPosition } from '../../../../../../../dev/testing/createTestTables';

export function createGeoEndpoint(eastMeters, northMeters = 0) {
  const { lat, lon } = createTestPosition(eastMeters, northMeters);
  return `geo:${lat},${lon}`;
}

/** Trips run on `dates` only, and times in queries refer to the first of them. */
export async function createTestPlanner(
  schedules,
  {
    stops,
    routes,
    trips,
    stopTimes = {},
    dates = [TEST_DATE],
    osmPbf,
    ...otherTables
  } = {},
) {
  const tables = createTestTables(schedules, { stops, routes, trips });
  const snapshot = await compileTestSnapshot(
    {
      ...tables,
      stop_times: tables.stop_times.map(row => ({
        ...row,
        ...stopTimes[`${row.trip_id} ${row.stop_id}`],
      })),
      calendar: undefined,
      calendar_dates: dates.map(date => ({
        service_id: 'daily',
        date: date.replaceAll('-', ''),
        exception_type: 1,
      })),
      ...otherTables,
    },
    { osmPbf },
  );
  const planner = new JourneyPlanner(snapshot);

  /** `parameters` are those of `GET /journeys`; an endpoint without a prefix is a stop id. */
  function planPage(from, to, time, parameters = {}) {
    const formatEndpoint = endpoint =>
      endpoint.startsWith('geo:') ? endpoint : `stop:${endpoint}`;
    const query = new URLSearchParams({
      from: formatEndpoint(from),
      to: formatEndpoint(to),
      time: formatInstant(parseLocalTime(time, dates[0]) * 1000),
      ...parameters,
    });
    return planner.planJourneys(
      createJourneyQuery(
        v.parse(JourneyParametersSchema, Object.fromEntries(query)),
        0,
      ),
    );
  }

  return {
    planPage,
    describePage: (...pageArguments) =>
      planPage(...pageArguments).journeys.map(describeJourney),
    /** Searches forward from `start` and in reverse from `end`, and asserts that both find the same. */
    describeJourneys(
      from,
      to,
      { start = '07:00', end = '12:00', ...parameters } = {},
    ) {
      const forwardJourneys = planPage(from, to, start, parameters)
        .journeys.filter(
          journey => getArrivalTime(journey) <= parseLocalTime(end, dates[0]),
        )
        .map(describeJourney);
      const reverseJourneys = planPage(from, to, end, {
        ...parameters,
        arriveBy: true,
      })
        .journeys.filter(
          journey =>
            getDepartureTime(journey) >= parseLocalTime(start, dates[0]),
        )
        .map(describeJourney);
      expect(reverseJourneys).toEqual(forwardJourneys);
      return forwardJourneys;
    },
    refreshJourney: id => planner.refreshJourney(v.parse(JourneyIdSchema, id)),
    applyUpdates(updates, closures) {
      planner.realtime = {
        ...planner.realtime,
        overlay: createTestOverlay(snapshot.timetable, updates, closures),
      };
    },
  };
}
