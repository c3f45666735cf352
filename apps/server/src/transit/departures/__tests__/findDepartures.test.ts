import { expect, test } from 'vitest';
import {
  createStopPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
  START_DATE,
} from '../../realtime/__tests__/createTransitFixture';

const createFixture = (schedules, overrides?) =>
  createTransitFixture(createTestTables(schedules, overrides));
const createDelay = (tripId, minutes) => ({
  trip: { tripId, startDate: START_DATE },
  delay: 60 * minutes,
});
const createCancellation = tripId => ({
  trip: { tripId, startDate: START_DATE, scheduleRelationship: 'CANCELED' },
});

test('the window is two hours, both ends included', async () => {
  const fixture = await createFixture({
    'T1-1': 'A 07:59, B 11:00',
    'T1-2': 'A 08:00, B 11:00',
    'T1-3': 'A 10:00, B 11:00',
    'T1-4': 'A 10:01, B 11:00',
  });
  expect(fixture.describeDepartures('A')).toBe('08:00 T1-2, 10:00 T1-3');
});

test('the 20 departures are selected and sorted by predicted time', async () => {
  const fixture = await createFixture(
    Object.fromEntries(
      Array.from({ length: 25 }, (_, index) => [
        `T1-${index}`,
        `A 08:${10 + index}, B 09:00`,
      ]),
    ),
  );
  fixture.applyTripUpdates(createDelay('T1-0', 60), createDelay('T1-24', -30));
  expect(
    fixture.getDepartures('A').departures.map(departure => departure.tripId),
  ).toEqual([
    'T1-24',
    ...Array.from({ length: 19 }, (_, index) => `T1-${index + 1}`),
  ]);
});

test('a late vehicle stays listed until it leaves', async () => {
  const fixture = await createFixture({ 'T1-1': 'A 05:00, B 05:10' });
  fixture.applyTripUpdates(createDelay('T1-1', 182));
  expect(fixture.describeDepartures('A', { time: getTime('08:02') })).toBe(
    '08:02 T1-1',
  );
  expect(fixture.describeDepartures('A', { time: getTime('08:02:01') })).toBe(
    '',
  );
});

test('a cancelled trip and a skipped stop stay listed and marked', async () => {
  const fixture = await createFixture({
    'T1-1': 'A 08:10, B 08:20',
    'T1-2': 'A 08:20, B 08:30',
  });
  fixture.applyTripUpdates(createCancellation('T1-1'), {
    trip: { tripId: 'T1-2' },
    stopTimeUpdate: [{ stopId: 'A', scheduleRelationship: 'SKIPPED' }],
  });
  expect(fixture.describeDepartures('A')).toBe(
    '08:10 T1-1 cancelled, 08:20 T1-2 cancelled',
  );
});

test('any stop_id of a station lists all its platforms', async () => {
  const createPlatform = code => ({
    parent_station: 'A',
    platform_code: code,
    ...createStopPosition(0),
  });
  const fixture = await createFixture(
    { 'T1-1': 'A1 08:10, B 08:20', 'T2-1': 'A2 08:05, C 08:20' },
    {
      stops: {
        A: { location_type: 1, ...createStopPosition(0) },
        A1: createPlatform(1),
        A2: createPlatform(2),
      },
      trips: { 'T1-1': { trip_headsign: 'Harbor' } },
    },
  );
  expect(fixture.getDepartures('A').departures).toMatchObject([
    {
      stopId: 'A2',
      platform: '2',
      line: 'T2',
      destination: 'C',
      realtime: null,
      serviceDate: '2027-01-08',
    },
    {
      stopId: 'A1',
      platform: '1',
      line: 'T1',
      destination: 'Harbor',
      planned: '2027-01-08T07:10:00Z',
    },
  ]);
  expect(fixture.getDepartures('A1')).toEqual(fixture.getDepartures('A'));
});

test.each([false, true])(
  'the last stop and pickup_type=1 are no departures (realtime: %s)',
  async hasUpdate => {
    const tables = createTestTables({ 'T1-1': 'A 08:10, B 08:20, C 08:30' });
    tables.stop_times[1].pickup_type = 1;
    const fixture = await createTransitFixture(tables);
    fixture.applyTripUpdates(...(hasUpdate ? [createDelay('T1-1', 0)] : []));
    expect(
      ['A', 'B', 'C'].map(stopId => fixture.describeDepartures(stopId)),
    ).toEqual(['08:10 T1-1', '', '']);
    expect(fixture.getDepartures('C')).toEqual({
      departures: [],
      nextDeparture: null,
      lines: [],
    });
  },
);

test('a trip that visits a stop twice departs twice, and an overtaking trip is listed first', async () => {
  const fixture = await createFixture({
    'T1-slow': 'A 06:00, B 08:30, C 08:40, B 08:50, D 09:00',
    'T1-fast': 'A 08:00, B 08:05, C 08:10, B 08:15, D 08:20',
  });
  expect(fixture.describeDepartures('B')).toBe(
    '08:05 T1-fast, 08:15 T1-fast, 08:30 T1-slow, 08:50 T1-slow',
  );
});

test("trips of earlier service days and tomorrow's trips take part", async () => {
  const fixture = await createFixture({
    'N1-1': 'A 48:05, B 48:30',
    'N1-2': 'A 24:10, B 24:30',
    'N1-3': 'A 00:20, B 00:30',
  });
  const { departures } = fixture.getDepartures('A', { time: getTime('23:30') });
  expect(
    departures.map(({ tripId, serviceDate }) => `${tripId} ${serviceDate}`),
  ).toEqual(['N1-1 2027-01-07', 'N1-2 2027-01-08', 'N1-3 2027-01-09']);
});

test.each([
  ['2027-03-27T20:45:00Z', '2027-03-28', '2027-03-27T22:30:00Z'],
  ['2027-10-30T22:00:00Z', '2027-10-31', '2027-10-30T23:30:00Z'],
])(
  'on a clock-change day, times count from noon minus 12 hours (%s)',
  async (instant, serviceDate, planned) => {
    const fixture = await createFixture({ 'N1-1': 'A 00:30, B 00:40' });
    const { departures } = fixture.getDepartures('A', {
      time: Date.parse(instant) / 1000,
    });
    expect(departures).toMatchObject([{ serviceDate, planned }]);
  },
);

test('an empty list names the next departure that is not cancelled', async () => {
  const fixture = await createFixture({
    'T1-1': 'A 07:00, B 07:10',
    'T1-2': 'A 15:00, B 15:10',
  });
  expect(fixture.getDepartures('A')).toMatchObject({
    departures: [],
    nextDeparture: { tripId: 'T1-2' },
  });
  fixture.applyTripUpdates(createCancellation('T1-2'));
  expect(fixture.getDepartures('A').nextDeparture).toMatchObject({
    tripId: 'T1-1',
    serviceDate: '2027-01-09',
  });
  expect(
    fixture.getDepartures('A', { time: getTime('06:00') }).nextDeparture,
  ).toBeNull();
});

test("the line filter applies before the limit and keeps the station's list of lines", async () => {
  const fixture = await createFixture({
    ...Object.fromEntries(
      Array.from({ length: 20 }, (_, index) => [
        `10-${index}`,
        `A 08:${10 + index}, B 09:00`,
      ]),
    ),
    '9-1': 'A 09:30, B 09:40',
  });
  expect(fixture.describeDepartures('A', { line: '9' })).toBe('09:30 9-1');
  expect(fixture.describeDepartures('A', { line: 'X9' })).toBe('');
  expect(
    fixture.getDepartures('A', { line: '9' }).lines.map(({ line }) => line),
  ).toEqual(['9', '10']);
});
