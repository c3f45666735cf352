import { expect, test } from 'vitest';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
  START_DATE,
} from './createTransitFixture';

const createFixture = () =>
  createTransitFixture(
    createTestTables({ 'T1-1': 'A 08:10, B 08:20, C 08:30' }),
  );
const createDescriptor = (scheduleRelationship, tripId = 'T1-1') => ({
  tripId,
  routeId: 'T1',
  startDate: START_DATE,
  scheduleRelationship,
});
const EXPRESS_STOPS = [
  {
    stopSequence: 1,
    stopId: 'A',
    departure: { scheduledTime: getTime('08:40'), time: getTime('08:43') },
  },
  {
    stopSequence: 2,
    stopId: 'C',
    arrival: { scheduledTime: getTime('08:55') },
    scheduleRelationship: 'NO_DATA',
  },
];
const DUPLICATE = {
  trip: createDescriptor('DUPLICATED'),
  tripProperties: {
    tripId: 'copy',
    startDate: START_DATE,
    startTime: '09:10:00',
  },
};

test('CANCELED overrides stop updates and any other update of the instance', async () => {
  const fixture = await createFixture();
  const stopTimeUpdate = [{ stopSequence: 1, departure: { delay: 300 } }];
  fixture.applyTripUpdates(
    { trip: createDescriptor('CANCELED'), stopTimeUpdate },
    { trip: createDescriptor('SCHEDULED'), stopTimeUpdate },
  );
  expect(fixture.describeDepartures('A')).toBe('08:10 T1-1 cancelled');
  expect(fixture.getTrip('T1-1').cancelled).toBe(true);
});

test('a cancellation holds however old its own timestamp is', async () => {
  const fixture = await createFixture();
  fixture.applyTripUpdates({
    trip: createDescriptor('CANCELED'),
    timestamp: getTime('05:00'),
  });
  expect(fixture.describeDepartures('A')).toBe('08:10 T1-1 cancelled');
});

test('a DELETED trip is not shown, even as cancelled', async () => {
  const fixture = await createFixture();
  fixture.applyTripUpdates({ trip: createDescriptor('DELETED') });
  expect(fixture.describeDepartures('A')).toBe('');
  expect(fixture.getTrip('T1-1')).toBeUndefined();
});

test.each(['NEW', 'ADDED'])(
  '%s adds a trip whose planned times are its scheduled_time',
  async relationship => {
    const fixture = await createFixture();
    fixture.applyTripUpdates({
      trip: createDescriptor(relationship, 'extra'),
      stopTimeUpdate: EXPRESS_STOPS,
    });
    expect(fixture.describeDepartures('A')).toBe('08:10 T1-1, 08:43 extra');
    expect(fixture.getTrip('extra')).toMatchObject({
      line: 'T1',
      direction: 'C',
      stopTimes: [
        { plannedDeparture: '2027-01-08T07:40:00Z' },
        { plannedArrival: '2027-01-08T07:55:00Z', realtimeArrival: null },
      ],
    });
  },
);

test('a NEW trip needs a known route and two known stops', async () => {
  const fixture = await createFixture();
  const counts = fixture.applyTripUpdates(
    {
      trip: { ...createDescriptor('NEW', 'first'), routeId: 'X9' },
      stopTimeUpdate: EXPRESS_STOPS,
    },
    {
      trip: createDescriptor('NEW', 'second'),
      stopTimeUpdate: [EXPRESS_STOPS[0], { ...EXPRESS_STOPS[1], stopId: 'X9' }],
    },
  );
  expect(counts.trip).toEqual({ unknown_route: 1, incomplete_trip: 1 });
});

test('a REPLACEMENT replaces the whole stop list', async () => {
  const fixture = await createFixture();
  fixture.applyTripUpdates({
    trip: createDescriptor('REPLACEMENT'),
    stopTimeUpdate: EXPRESS_STOPS,
  });
  expect(fixture.describePredictions('T1-1')).toBe('A 08:43, C -');
  expect(fixture.describeDepartures('B')).toBe('');
});

test('a DUPLICATED trip runs beside the original; delay is relative to the copy and time is absolute', async () => {
  const fixture = await createFixture();
  fixture.applyTripUpdates({
    ...DUPLICATE,
    stopTimeUpdate: [
      { stopSequence: 1, departure: { delay: 60 } },
      { stopSequence: 2, departure: { time: getTime('09:24') } },
    ],
  });
  expect(fixture.describeDepartures('A')).toBe('08:10 T1-1, 09:11 copy');
  expect(fixture.describePredictions('copy')).toBe('A 09:11, B 09:24, C 09:34');
});

test('ADDED is ignored when a NEW or DUPLICATED entity has the same trip id', async () => {
  const fixture = await createFixture();
  const earlyStops = [
    { stopId: 'A', departure: { time: getTime('08:01') } },
    EXPRESS_STOPS[1],
  ];
  fixture.applyTripUpdates(
    { trip: createDescriptor('NEW', 'extra'), stopTimeUpdate: EXPRESS_STOPS },
    DUPLICATE,
    ...['extra', 'copy', 'T1-1'].map(tripId => ({
      trip: createDescriptor('ADDED', tripId),
      stopTimeUpdate: earlyStops,
    })),
  );
  expect(fixture.describeDepartures('A')).toBe(
    '08:10 T1-1, 08:43 extra, 09:10 copy',
  );
});
