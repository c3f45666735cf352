import {
  AlertSchema,
  DeparturesResponseSchema,
  TripSchema,
} from '@taktline/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { encodeFeedMessage } from '../../../../../../dev/fakes/realtime/encodeFeedMessage';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import { createTransitFixture, getTime } from './createTransitFixture';
import { createEntityArbitrary } from './createEntityArbitrary';

const IDS = {
  stopIds: ['A', 'B', 'C', 'S', 'D'],
  tripIds: ['T1-1', 'F1-1', 'extra'],
  routeIds: ['T1', 'F1'],
};
const fixture = await createTransitFixture({
  ...createTestTables(
    {
      'T1-1': 'A 08:00, B 08:10, C 08:20, A 08:30',
      'F1-1': 'C 00:00, B 00:10',
    },
    {
      stops: {
        S: { location_type: 1 },
        B: { parent_station: 'S' },
        D: { parent_station: 'S' },
      },
    },
  ),
  frequencies: [
    {
      trip_id: 'F1-1',
      start_time: '08:00:00',
      end_time: '09:00:00',
      headway_secs: 1200,
    },
  ],
});
const messageArbitrary = fc
  .array(createEntityArbitrary(IDS), { minLength: 1, maxLength: 4 })
  .map(entities => encodeFeedMessage(entities, getTime('08:00')));

function applyMessage(bytes) {
  ['tripUpdates', 'alerts', 'vehiclePositions'].forEach(kind =>
    fixture.applyBytes(kind, bytes),
  );
}

function expectValidResponses() {
  v.parse(v.array(AlertSchema), fixture.getAlerts(['de']));
  for (const stopId of IDS.stopIds) {
    const { departures } = v.parse(
      DeparturesResponseSchema,
      fixture.getDepartures(stopId),
    );
    const instants = departures.map(
      ({ realtime, planned }) => realtime ?? planned,
    );
    expect(instants).toEqual(instants.toSorted());
  }
  for (const tripId of IDS.tripIds) {
    const stopTimes =
      v.parse(v.optional(TripSchema), fixture.getTrip(tripId))?.stopTimes ?? [];
    const instants = stopTimes
      .flatMap(stopTime => [
        stopTime.realtimeArrival,
        stopTime.realtimeDeparture,
      ])
      .filter(Boolean);
    expect(instants).toEqual(instants.toSorted());
  }
}

test('any well-formed message leads to valid responses with ordered times', () => {
  fc.assert(
    fc.property(messageArbitrary, bytes => {
      applyMessage(bytes);
      expectValidResponses();
    }),
    { seed: 1, numRuns: 600 },
  );
});

test('a message with corrupt bytes is rejected by the decoder or leads to valid responses', () => {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(messageArbitrary, editsArbitrary, (original, edits) => {
      const bytes = Buffer.from(original);
      edits.forEach(([offset, value]) =>
        bytes.writeUInt8(value, offset % bytes.length),
      );
      try {
        applyMessage(bytes);
      } catch (error) {
        if (!/not a GTFS-Realtime message|DIFFERENTIAL/.test(error.message)) {
          throw error;
        }
      }
      expectValidResponses();
    }),
    { seed: 2, numRuns: 600 },
  );
});
