import { expect, test } from 'vitest';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
  START_DATE,
} from './createTransitFixture';

const SCHEDULES = {
  'T1-1': 'A 08:00, B 08:10, C 08:20 08:22, D 08:30, E 08:40, F 08:50, G 09:00',
};
const trip = { tripId: 'T1-1', startDate: START_DATE };

async function applyUpdate(stopTimeUpdate, fields = {}) {
  const fixture = await createTransitFixture(createTestTables(SCHEDULES));
  const counts = fixture.applyTripUpdates({ trip, stopTimeUpdate, ...fields });
  return { fixture, counts, predictions: fixture.describePredictions('T1-1') };
}

test('a delay carries forward over a skipped stop until NO_DATA, and never backward', async () => {
  const { predictions } = await applyUpdate([
    { stopSequence: 2, departure: { delay: 120 } },
    { stopSequence: 4, scheduleRelationship: 'SKIPPED' },
    { stopSequence: 6, scheduleRelationship: 'NO_DATA' },
  ]);
  expect(predictions).toBe(
    'A -, B 08:12, C 08:24, D cancelled, E 08:42, F -, G -',
  );
});

test('an update without times is no prediction, and a delay of 0 is one', async () => {
  const { predictions } = await applyUpdate([
    { stopSequence: 2, departure: {} },
    { stopSequence: 6, departure: { delay: 0 } },
  ]);
  expect(predictions).toBe('A -, B -, C -, D -, E -, F 08:50, G 09:00');
});

test('time wins over delay, and the derived delay may be negative', async () => {
  const { predictions } = await applyUpdate([
    { stopSequence: 5, departure: { time: getTime('08:38'), delay: 600 } },
  ]);
  expect(predictions).toBe('A -, B -, C -, D -, E 08:38, F 08:48, G 08:58');
});

test('a trip-level delay holds until the first stop with its own', async () => {
  const { predictions } = await applyUpdate(
    [{ stopSequence: 6, arrival: { delay: 60 } }],
    { delay: 300 },
  );
  expect(predictions).toBe(
    'A 08:05, B 08:15, C 08:27, D 08:35, E 08:45, F 08:51, G 09:01',
  );
});

test.each(['arrival', 'departure'])(
  'a lone %s gives the other event the same delay',
  async event => {
    const { fixture } = await applyUpdate([
      { stopSequence: 3, [event]: { delay: 180 } },
    ]);
    expect(fixture.getTrip('T1-1').stopTimes[2]).toMatchObject({
      realtimeArrival: '2027-01-08T07:23:00Z',
      realtimeDeparture: '2027-01-08T07:25:00Z',
    });
  },
);

test('a carried delay never moves a later time that the feed states', async () => {
  const { predictions } = await applyUpdate([
    { stopSequence: 4, departure: { delay: 900 } },
    { stopSequence: 6, departure: { delay: 60 } },
  ]);
  expect(predictions).toBe('A -, B -, C -, D 08:45, E 08:51, F 08:51, G 09:01');
});

test('stated times never decrease along the trip', async () => {
  const { predictions } = await applyUpdate([
    { stopSequence: 5, departure: { delay: 900 } },
    { stopSequence: 6, departure: { delay: 0 } },
  ]);
  expect(predictions).toBe('A -, B -, C -, D -, E 08:55, F 08:55, G 09:00');
});

test('a time in milliseconds or on the wrong day is counted and ignored', async () => {
  const { predictions, counts } = await applyUpdate([
    { stopSequence: 2, departure: { time: 1000 * getTime('08:10') } },
    { stopSequence: 3, departure: { time: getTime('08:22', '2027-01-07') } },
  ]);
  expect(predictions).toBe('A -, B -, C -, D -, E -, F -, G -');
  expect(counts.stop_time).toEqual({ implausible_time: 2 });
});

test('predictions are dropped 5 minutes after the header timestamp, without another poll', async () => {
  const { fixture } = await applyUpdate([
    { stopSequence: 6, departure: { delay: 60 } },
  ]);
  fixture.clock.time += 300;
  expect(fixture.getDepartures('F').departures[0].realtime).toBe(
    '2027-01-08T07:51:00Z',
  );
  fixture.clock.time += 1;
  expect(fixture.getDepartures('F').departures[0].realtime).toBeNull();
});

test('an old update under a fresh header loses its times and keeps its skipped stops', async () => {
  const { predictions } = await applyUpdate(
    [
      { stopSequence: 1, departure: { delay: 60 } },
      { stopSequence: 2, scheduleRelationship: 'SKIPPED' },
    ],
    { timestamp: getTime('07:54') },
  );
  expect(predictions).toBe('A -, B cancelled, C -, D -, E -, F -, G -');
});

test('a message replaces all earlier state', async () => {
  const { fixture } = await applyUpdate([
    { stopSequence: 1, departure: { delay: 60 } },
  ]);
  const previousState = fixture.getState();
  fixture.applyTripUpdates();
  expect(fixture.describePredictions('T1-1')).toBe(
    'A -, B -, C -, D -, E -, F -, G -',
  );
  expect(previousState.overlay.trips.tripIndexes).toHaveLength(1);
});

test('an updated pickup_type removes the departure', async () => {
  const { fixture } = await applyUpdate([
    { stopSequence: 2, stopTimeProperties: { pickupType: 'NONE' } },
  ]);
  expect(fixture.describeDepartures('B')).toBe('');
});
