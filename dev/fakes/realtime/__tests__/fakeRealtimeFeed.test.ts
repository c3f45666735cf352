import { afterAll, beforeEach, expect, test } from 'vitest';
import { startDevServer } from '../../../startDevServer';

const START_TIME = '2027-01-08T08:06:00+01:00';
const TRIP = {
  tripId: 'T4-0-0804',
  serviceDate: '2027-01-08',
  stopId: 'mill-bridge',
};
const server = await startDevServer({
  startTimeMs: Date.parse(START_TIME),
  environment: { LOG_LEVEL: 'silent' },
});
afterAll(server.close);
beforeEach(async () => {
  await postControl('/clock', { time: START_TIME });
  await postControl('/realtime/reset');
});

async function postControl(path, body = {}) {
  const response = await fetch(server.fakesUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(200);
  return response.json();
}
const getJson = async (url, headers = {}) =>
  (await server.app.inject({ url, headers })).json();
const listDepartures = async line =>
  (await getJson(`/departures?stop=mill-bridge&line=${line}`)).departures;
const getDeparture = async () =>
  (await listDepartures('T4')).find(({ tripId }) => tripId === TRIP.tripId);
const getTrip = async () =>
  (await getJson(`/trips/${TRIP.tripId}?serviceDate=${TRIP.serviceDate}`)).trip;

async function listTramLegs() {
  const { journeys } = await getJson(
    '/journeys?from=stop:mill-bridge&to=stop:north-park&modes=tram',
  );
  return journeys
    .flatMap(journey => journey.legs)
    .filter(leg => leg.tripId && !leg.cancelled);
}

test.each([0, 3 * 24 * 60])(
  'the seeded predictions and alerts are served %d minutes after the start',
  async advanceMinutes => {
    await postControl('/clock', { advanceMinutes });
    const departures = await listDepartures('T4');
    expect(departures[0].realtime).not.toBeNull();
    expect(departures.some(({ realtime, planned }) => realtime > planned)).toBe(
      true,
    );
    expect((await listDepartures('12'))[0].realtime).toBeNull();
    expect((await getJson('/alerts')).alerts).toMatchObject([
      {
        id: 'demo-current',
        status: 'current',
        header: 'Roadworks at Hospital Gate',
      },
      { id: 'demo-upcoming', status: 'upcoming' },
    ]);
  },
);

test('alerts follow Accept-Language and the line filter', async () => {
  const { alerts } = await getJson('/alerts?line=S1', {
    'accept-language': 'en;q=0.5, de-DE',
  });
  expect(alerts).toMatchObject([
    { header: 'Bahnsteigarbeiten in Mill Bridge' },
  ]);
});

test('a delay and a platform change reach departures, the trip and journeys, until a reset', async () => {
  const { vehicle } = await getTrip();
  await postControl('/realtime/delay', { ...TRIP, delayMinutes: 1 });
  const { platform } = await postControl('/realtime/change-platform', TRIP);
  const realtime = '2027-01-08T07:13:00Z';
  expect(await getDeparture()).toMatchObject({
    realtime,
    platform,
    plannedPlatform: '2',
  });
  expect(await listTramLegs()).toContainEqual(
    expect.objectContaining({
      tripId: TRIP.tripId,
      realtimeStart: realtime,
      platform,
    }),
  );
  expect((await getTrip()).vehicle.lat).toBeLessThan(vehicle.lat);

  await postControl('/realtime/reset', {
    seededDelays: false,
    seededAlerts: false,
  });
  expect(await getDeparture()).toMatchObject({
    realtime: null,
    platform: '2',
    plannedPlatform: null,
  });
  expect(await getJson('/alerts')).toEqual({ alerts: [] });
});

test.each([
  ['/realtime/cancel', TRIP],
  ['/realtime/skip-stop', TRIP],
  ['/realtime/alerts', { header: 'Strike', lineIds: ['T4'], noService: true }],
])(
  'after %s, the departure is marked and no journey boards it',
  async (path, body) => {
    await postControl(path, body);
    expect(await getDeparture()).toMatchObject({ cancelled: true });
    expect(await listTramLegs()).not.toContainEqual(
      expect.objectContaining({
        tripId: TRIP.tripId,
        fromStopId: 'mill-bridge-2',
      }),
    );
  },
);

test('a posted alert reaches departures and journeys', async () => {
  const { id } = await postControl('/realtime/alerts', {
    header: 'Parade',
    lineIds: ['T4'],
  });
  expect(await getDeparture()).toMatchObject({
    cancelled: false,
    alertIds: [id],
  });
  expect(await listTramLegs()).toContainEqual(
    expect.objectContaining({ tripId: TRIP.tripId, alertIds: [id] }),
  );
});

test.each(['frozen', 'failing', 'corrupt'])(
  'a %s feed degrades to planned times and recovers',
  async mode => {
    const getPredictions = async () => [
      (await listDepartures('T4'))[0].realtime,
      (await listTramLegs())[0].realtimeStart,
    ];
    await postControl('/realtime/mode', { mode });
    expect(await getPredictions()).not.toContain(null);
    await postControl('/clock', { advanceMinutes: 6 });
    expect(await getPredictions()).toEqual([null, null]);
    expect((await getJson('/alerts')).alerts).toHaveLength(2);
    await postControl('/realtime/mode', { mode: 'normal' });
    expect(await getPredictions()).not.toContain(null);
  },
);

test('the alerts of a failing feed are dropped after an hour', async () => {
  await postControl('/realtime/mode', { mode: 'failing' });
  await postControl('/clock', { advanceMinutes: 61 });
  expect(await getJson('/alerts')).toEqual({ alerts: [] });
});
