import { JourneysResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevServer } from '../../../../../../dev/startDevServer';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import { writeTestRegion } from '../../../../../../dev/testing/writeTestRegion';
import { EMPTY_ALERT_INDEX } from '../../alerts/AlertIndex';
import {
  createJourneyQuery,
  JourneyParametersSchema,
} from '../http/journeyParameters';
import { RoutingPool } from '../http/RoutingPool';
import { createTestOverlay } from './support/createTestOverlay';
import { createGeoEndpoint } from './support/createTestPlanner';
import { describeJourney } from './support/describeJourney';
import { parseLocalTime } from './support/testTimes';

const MAX_PENDING_SEARCHES = 8;
const QUERY = { from: 'stop:A', to: 'stop:B' };

let server;
let region;

beforeAll(async () => {
  region = await writeTestRegion(createTestTables({ T4: 'A 08:00, B 08:10' }));
  server = await startDevServer({
    regionFile: region.regionFile,
    startTimeMs: parseLocalTime('07:00') * 1000,
    environment: {
      MAX_PENDING_SEARCHES: String(MAX_PENDING_SEARCHES),
      ROUTING_WORKERS: '2',
    },
  });
});

afterAll(async () => {
  await server.close();
  await region.removeRegion();
});

const requestJourneys = query =>
  server.app.inject({ url: '/journeys', query: { ...QUERY, ...query } });

test("plans from the server's time, and returns a journey again by its id", async () => {
  const page = (
    await requestJourneys({ from: createGeoEndpoint(-100) })
  ).json();
  expect(v.parse(JourneysResponseSchema, page)).toMatchObject(page);
  const [journey] = page.journeys;
  expect(describeJourney(journey)).toBe('walk 2m > A 08:00 T4 08:10 B');
  expect(journey.legs[1]).toMatchObject({
    tripId: 'T4',
    serviceDate: '2027-01-13',
    direction: 'B',
  });
  expect((await server.app.inject(`/journeys/${journey.id}`)).json()).toEqual({
    journey,
  });
});

test.each([
  ['from', 'A'],
  ['from', 'geo:91,10'],
  ['to', 'geo:50'],
  ['to', 'stop:'],
  ['time', '2027-02-31T08:00:00Z'],
  ['arriveBy', 'yes'],
  ['modes', 'bus,plane'],
  ['cursor', 'abc'],
  ['walkSpeed', '0'],
  ['extraTransferSeconds', ''],
  ['maxChanges', '9'],
  ['maxChanges', '1.5'],
])(
  'rejects %s=%s with 400 and names the parameter',
  async (parameter, value) => {
    const response = await requestJourneys({ [parameter]: value });
    expect([response.statusCode, response.json().error]).toEqual([
      400,
      {
        code: 'invalid_request',
        parameter,
        message: expect.stringContaining(`"${parameter}"`),
      },
    ]);
  },
);

test.each([
  ['/journeys?from=stop:A&to=stop:X', 404, 'stop_not_found'],
  ['/journeys?from=geo:51,10&to=stop:B', 422, 'outside_region'],
  ['/journeys/abc', 400, 'invalid_request'],
])('answers %s with %i %s', async (url, statusCode, code) => {
  const response = await server.app.inject(url);
  expect([response.statusCode, response.json().error.code]).toEqual([
    statusCode,
    code,
  ]);
});

test('sheds searches beyond MAX_PENDING_SEARCHES with 503, and no other request', async () => {
  const [productsResponse, ...responses] = await Promise.all([
    server.app.inject('/products'),
    ...Array.from({ length: 200 }, () => requestJourneys({})),
  ]);
  const shedResponse = responses.find(response => response.statusCode !== 200);
  expect([
    shedResponse.statusCode,
    shedResponse.headers['retry-after'],
    shedResponse.json().error.code,
  ]).toEqual([503, '2', 'overloaded']);
  expect(
    [productsResponse, responses[0], await requestJourneys({})].map(
      response => response.statusCode,
    ),
  ).toEqual([200, 200, 200]);
});

test('every worker sees each realtime update, and closing the pool fails no pending search', async () => {
  const snapshot = server.transit.snapshots.getSnapshot();
  const pool = new RoutingPool(server.context, snapshot);
  const query = createJourneyQuery(
    v.parse(JourneyParametersSchema, QUERY),
    parseLocalTime('07:00'),
  );
  async function planWithDelay(delayMinutes) {
    const realtime = {
      overlay: createTestOverlay(snapshot.timetable, { T4: { delayMinutes } }),
      alertIndex: EMPTY_ALERT_INDEX,
    };
    const bodies = await Promise.all(
      Array.from({ length: MAX_PENDING_SEARCHES }, () =>
        pool.runRequest({ type: 'plan', query }, realtime),
      ),
    );
    return [
      ...new Set(
        bodies.map(body =>
          describeJourney(JSON.parse(Buffer.from(body).toString()).journeys[0]),
        ),
      ),
    ];
  }
  expect(await planWithDelay(1)).toEqual(['A 08:01 T4 08:11 B']);
  expect(await planWithDelay(2)).toEqual(['A 08:02 T4 08:12 B']);
  const [journeys] = await Promise.all([planWithDelay(3), pool.close()]);
  expect(journeys).toEqual(['A 08:03 T4 08:13 B']);
});
