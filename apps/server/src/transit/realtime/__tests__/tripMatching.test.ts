import { expect, test } from 'vitest';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
  START_DATE,
} from './createTransitFixture';

const TABLES = {
  ...createTestTables(
    {
      'T1-1': 'A 08:10, B 08:20',
      'T1-back': 'B 08:10, A 08:20',
      'N1-1': 'C 24:30, D 24:40',
      'F1-1': 'E 00:00, F 00:05',
    },
    { trips: { 'T1-1': { direction_id: 0 }, 'T1-back': { direction_id: 1 } } },
  ),
  frequencies: [
    {
      trip_id: 'F1-1',
      start_time: '08:00:00',
      end_time: '08:30:00',
      headway_secs: 600,
    },
  ],
  calendar_dates: [
    { service_id: 'daily', date: '20270110', exception_type: 2 },
  ],
};
const createDelay = trip => ({
  trip,
  stopTimeUpdate: [{ stopSequence: 1, departure: { delay: 120 } }],
});

test('an update applies to the service date in start_date only', async () => {
  const fixture = await createTransitFixture(TABLES);
  fixture.applyTripUpdates(
    createDelay({ tripId: 'T1-1', startDate: '20270109' }),
  );
  expect(fixture.describePredictions('T1-1')).toBe('A -, B -');
  expect(fixture.describePredictions('T1-1', { date: '2027-01-09' })).toBe(
    'A 08:12, B 08:22',
  );
});

test("without start_date, a trip after midnight is yesterday's", async () => {
  const fixture = await createTransitFixture(TABLES);
  fixture.clock.time = getTime('00:25');
  fixture.applyTripUpdates(createDelay({ tripId: 'N1-1' }));
  expect(fixture.describePredictions('N1-1', { date: '2027-01-07' })).toBe(
    'C 00:32, D 00:42',
  );
  expect(fixture.describePredictions('N1-1')).toBe('C -, D -');
});

test('without trip_id, route, direction and a start time past 24:00 identify a trip', async () => {
  const fixture = await createTransitFixture(TABLES);
  fixture.applyTripUpdates(
    createDelay({
      routeId: 'T1',
      directionId: 1,
      startTime: '8:10:00',
      startDate: START_DATE,
    }),
    createDelay({
      routeId: 'N1',
      startTime: '24:30:00',
      startDate: START_DATE,
    }),
  );
  expect(fixture.describePredictions('T1-1')).toBe('A -, B -');
  expect(fixture.describePredictions('T1-back')).toBe('B 08:12, A 08:22');
  expect(fixture.describePredictions('N1-1')).toBe('C 00:32, D 00:42');
});

test('start_time selects one run of a trip in frequencies.txt', async () => {
  const fixture = await createTransitFixture(TABLES);
  fixture.applyTripUpdates(
    createDelay({
      tripId: 'F1-1',
      startDate: START_DATE,
      startTime: '08:10:00',
    }),
  );
  expect(fixture.describeDepartures('E')).toBe(
    '08:00 F1-1, 08:12 F1-1, 08:20 F1-1',
  );
});

test('an UNSCHEDULED run replaces the nearest estimated one', async () => {
  const fixture = await createTransitFixture(TABLES);
  fixture.applyTripUpdates({
    trip: {
      tripId: 'F1-1',
      startDate: START_DATE,
      startTime: '08:17:00',
      scheduleRelationship: 'UNSCHEDULED',
    },
    stopTimeUpdate: [
      {
        stopSequence: 1,
        departure: { time: getTime('08:17') },
        scheduleRelationship: 'UNSCHEDULED',
      },
    ],
  });
  expect(fixture.describeDepartures('E')).toBe(
    '08:00 F1-1, 08:10 F1-1, 08:17 F1-1',
  );
});

test('a descriptor that matches no instance, or several, is counted and dropped', async () => {
  const fixture = await createTransitFixture(TABLES);
  const counts = fixture.applyTripUpdates(
    createDelay({ tripId: 'X9' }),
    createDelay({ tripId: 'T1-1', startDate: '20270110' }),
    createDelay({ tripId: 'T1-1', startDate: 'tomorrow' }),
    createDelay({ tripId: 'F1-1', startDate: START_DATE }),
    createDelay({
      routeId: 'T1',
      startTime: '08:10:00',
      startDate: START_DATE,
    }),
  );
  expect(counts.trip).toEqual({
    unknown_trip: 1,
    not_running: 2,
    ambiguous_trip: 2,
  });
  expect(fixture.getState().overlay.trips.tripIndexes).toHaveLength(0);
});
