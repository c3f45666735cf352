import { expect, test } from 'vitest';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
  START_DATE,
} from '../../realtime/__tests__/createTransitFixture';

const TABLES = {
  ...createTestTables({
    'T1-1': 'A 07:55, B 08:10',
    'F1-1': 'C 00:00, D 00:30, E 01:00',
  }),
  frequencies: [
    {
      trip_id: 'F1-1',
      start_time: '06:00:00',
      end_time: '10:00:00',
      headway_secs: 600,
    },
  ],
};
const position = { latitude: 50.001, longitude: 10.02 };

test('a trip has its vehicle on that service date only, for 5 minutes', async () => {
  const fixture = await createTransitFixture(TABLES);
  fixture.applyVehicles({
    trip: { tripId: 'T1-1' },
    position,
    timestamp: getTime('07:59'),
  });
  expect(fixture.getTrip('T1-1').vehicle).toEqual({
    lat: 50.001,
    lon: 10.02,
    recordedAt: '2027-01-08T06:59:00Z',
  });
  expect(fixture.getTrip('T1-1', { date: '2027-01-09' }).vehicle).toBeNull();
  fixture.clock.time = getTime('08:04:01');
  expect(fixture.getTrip('T1-1').vehicle).toBeNull();
});

test.each([
  [0, 0],
  [91, 10],
  [NaN, 10],
])('a vehicle at %d, %d has no position', async (latitude, longitude) => {
  const fixture = await createTransitFixture(TABLES);
  fixture.applyVehicles({
    trip: { tripId: 'T1-1' },
    position: { latitude, longitude },
  });
  expect(fixture.getTrip('T1-1').vehicle).toBeNull();
});

test('an added trip has its vehicle', async () => {
  const fixture = await createTransitFixture(TABLES);
  fixture.applyTripUpdates({
    trip: { tripId: 'T1-1', scheduleRelationship: 'DUPLICATED' },
    tripProperties: {
      tripId: 'copy',
      startDate: START_DATE,
      startTime: '07:58:00',
    },
  });
  fixture.applyVehicles({
    trip: { tripId: 'copy', scheduleRelationship: 'DUPLICATED' },
    position,
  });
  expect(fixture.getTrip('copy').vehicle).toMatchObject({ lat: 50.001 });
  expect(fixture.getTrip('T1-1').vehicle).toBeNull();
});

test('a stop and its planned departure select one run of a trip in frequencies.txt', async () => {
  const fixture = await createTransitFixture(TABLES);
  const getStart = stopId =>
    fixture.getTrip('F1-1', { stopId, plannedDeparture: getTime('09:00') })
      .stopTimes[0].plannedDeparture;
  expect(getStart('C')).toBe('2027-01-08T08:00:00Z');
  expect(getStart('D')).toBe('2027-01-08T07:30:00Z');
});

test('a stop without boarding and alighting is not listed', async () => {
  const tables = createTestTables({
    'T1-1': 'A 08:00, Junction 08:05, B 08:10',
  });
  Object.assign(tables.stop_times[1], { pickup_type: 1, drop_off_type: 1 });
  const fixture = await createTransitFixture(tables);
  expect(fixture.describePredictions('T1-1')).toBe('A -, B -');
});

test('a trip is not found on a date without its service', async () => {
  const fixture = await createTransitFixture(TABLES);
  expect(fixture.getTrip('T1-1', { date: '2019-01-01' })).toBeUndefined();
});
