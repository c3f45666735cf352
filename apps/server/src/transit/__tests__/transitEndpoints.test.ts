import fc from 'fast-check';
import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { encodeFeedMessage } from '../../../../../dev/fakes/realtime/encodeFeedMessage';
import { listenOnLoopback } from '../../../../../dev/loopback';
import { startDevServer } from '../../../../../dev/startDevServer';
import { compileTestSnapshot } from '../../../../../dev/testing/compileTestSnapshot';
import { createTestTables } from '../../../../../dev/testing/createTestTables';
import { writeTestRegion } from '../../../../../dev/testing/writeTestRegion';
import { getTime } from '../realtime/__tests__/createTransitFixture';

const SCHEDULES = { 'T1-a/b': 'de:1/ü 08:30, B 08:40' };
const TRIP_UPDATES = encodeFeedMessage(
  ['T1-a/b', 'X9'].map(tripId => ({
    id: tripId,
    tripUpdate: { trip: { tripId }, delay: 120 },
  })),
  getTime('07:59:30'),
);

const feedServer = fastify({ forceCloseConnections: true })
  .get('/trip-updates', (request, reply) =>
    request.headers['x-api-key'] === 'secret'
      ? TRIP_UPDATES
      : reply.code(401).send(),
  )
  .get('/hanging', () => new Promise(() => undefined));
const feedUrl = await listenOnLoopback(feedServer);
const { regionFile, removeRegion } = await writeTestRegion(
  createTestTables(SCHEDULES, { stops: { B: { stop_name: 'Harbor' } } }),
  {
    tripUpdatesSource: `${feedUrl}/trip-updates`,
    alertsSource: `${feedUrl}/hanging`,
    vehiclePositionsSource: 'missing.pb',
  },
);
const server = await startDevServer({
  regionFile,
  startTimeMs: 1000 * getTime('08:00'),
  environment: {
    LOG_LEVEL: 'silent',
    REALTIME_REQUEST_HEADERS: '{"X-Api-Key": "secret"}',
  },
});
afterAll(() =>
  Promise.all([server.close(), feedServer.close(), removeRegion()]),
);

const getJson = async url => (await server.app.inject(url)).json();
const STOP_ID = encodeURIComponent('de:1/ü');

function expectPrediction() {
  return expect
    .poll(async () => (await getJson(`/departures?stop=${STOP_ID}`)).departures)
    .toMatchObject([{ tripId: 'T1-a/b', realtime: '2027-01-08T07:32:00Z' }]);
}

test('a hanging and a missing feed delay neither requests nor the working feed', async () => {
  await expectPrediction();
  expect(await getJson('/alerts')).toEqual({ alerts: [] });
  expect(await getJson('/trips/T1-a%2Fb?serviceDate=2027-01-08')).toMatchObject(
    { trip: { direction: 'Harbor', vehicle: null } },
  );
});

test('metrics report the age, state and unmatched updates of each feed', async () => {
  await expectPrediction();
  const text = await server.context.metrics.metrics();
  expect(text).toContain(
    'taktline_realtime_matched_updates{feed="tripUpdates",record="trip"} 1',
  );
  expect(text).toContain(
    'taktline_realtime_unmatched_updates{feed="tripUpdates",record="trip",cause="unknown_trip"} 1',
  );
  expect(text).toContain('taktline_realtime_feed_up{feed="tripUpdates"} 1');
  expect(text).toContain(
    'taktline_realtime_feed_up{feed="vehiclePositions"} 0',
  );
  expect(text).toContain(
    'taktline_realtime_feed_age_seconds{feed="alerts"} +Inf',
  );
  expect(
    Number(/feed_age_seconds\{feed="tripUpdates"\} (\d+)/.exec(text)[1]),
  ).toBeGreaterThanOrEqual(30);
});

test('a station is found by id, position, area and name', async () => {
  expect(await getJson(`/stops/${STOP_ID}`)).toEqual({
    stop: {
      id: 'de:1/ü',
      name: 'de:1/ü',
      lat: 50,
      lon: 10,
      modes: ['bus'],
      stationPlanUrl: `/stops/${STOP_ID}/plan`,
    },
  });
  expect((await getJson('/stops?lat=50&lon=10')).stops).toMatchObject([
    { distanceMeters: 0 },
    { id: 'B', distanceMeters: 3000 },
  ]);
  expect((await getJson('/stops?bbox=10.01,-95,200,95')).stops).toMatchObject([
    { id: 'B' },
  ]);
  expect(
    (await getJson('/places?q=+harbr+&lat=50&lon=10&type=stop')).places,
  ).toMatchObject([{ id: 'B' }]);
});

test('an unescaped plus sign in "time" is a UTC offset', async () => {
  const { departures } = await getJson(
    `/departures?stop=${STOP_ID}&time=2027-01-09T08:00:00+01:00`,
  );
  expect(departures).toMatchObject([{ planned: '2027-01-09T07:30:00Z' }]);
});

test.each([
  ['/places?q=+a+', 'q'],
  [`/places?q=${'a'.repeat(101)}`, 'q'],
  ['/places?q=ab&lat=50', 'lon'],
  ['/stops', 'bbox'],
  ['/stops?bbox=10,50,9,51', 'bbox'],
  ['/stops?bbox=,,,', 'bbox'],
  ['/stops?lat=91&lon=10', 'lat'],
  ['/departures', 'stop'],
  ['/departures?stop=B&time=2027-02-30T08:00:00Z', 'time'],
  ['/trips/T1?serviceDate=20270108', 'serviceDate'],
])('%s is refused and names "%s"', async (url, parameter) => {
  const response = await server.app.inject(url);
  expect([response.statusCode, response.json().error]).toMatchObject([
    400,
    { code: 'invalid_request', parameter },
  ]);
});

test.each([
  ['/stops/X9', 'stop_not_found'],
  ['/departures?stop=X9', 'stop_not_found'],
  ['/trips/X9?serviceDate=2027-01-08', 'trip_not_found'],
])('%s is 404 %s', async (url, code) => {
  const response = await server.app.inject(url);
  expect([response.statusCode, response.json().error.code]).toEqual([
    404,
    code,
  ]);
});

test('no parameter value causes a 500', async () => {
  const createValueArbitrary = (...values) =>
    fc.oneof(
      { arbitrary: fc.constantFrom(...values), weight: 5 },
      fc.string({ unit: 'binary' }),
    );
  const instant = createValueArbitrary(
    '1970-01-01T00:00:00+14:00',
    '2099-12-31T23:59:59Z',
    '2027-01-08T07:00:00.5Z',
    '2027-01-08T08:00:00+01',
  );
  const queryArbitrary = fc.record(
    {
      q: createValueArbitrary('harbor 1', '...', '__proto__'),
      lat: createValueArbitrary('50', '-90', '1e1', 'NaN'),
      lon: createValueArbitrary('10', '180', '0x10'),
      bbox: createValueArbitrary('9,49,11,51', '-1e300,-1e300,1e300,1e300'),
      stop: createValueArbitrary('B', 'de:1/ü'),
      line: createValueArbitrary('T1'),
      serviceDate: createValueArbitrary(
        '2027-01-08',
        '1970-01-01',
        '2099-12-31',
      ),
      time: instant,
      planned: instant,
    },
    { requiredKeys: [] },
  );
  const pathArbitrary = fc.constantFrom(
    '/places',
    '/stops',
    '/departures',
    '/alerts',
    '/trips/T1-a%2Fb',
  );
  await fc.assert(
    fc.asyncProperty(pathArbitrary, queryArbitrary, async (path, query) => {
      expect(
        (await server.app.inject(`${path}?${new URLSearchParams(query)}`))
          .statusCode,
      ).toBeLessThan(500);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('predictions are matched again after a timetable switch', async () => {
  const snapshot = await compileTestSnapshot(
    createTestTables({ 'A0-1': 'X 06:00, Y 06:10', ...SCHEDULES }),
  );
  await server.transit.snapshots.activateSnapshot(snapshot);
  await expectPrediction();
  expect(
    (await getJson('/departures?stop=X&time=2027-01-08T05:00:00Z')).departures,
  ).toMatchObject([{ realtime: null }]);
});
