import fc from 'fast-check';
import { getTime, START_DATE } from './createTransitFixture';

const preferValid = (validArbitrary, invalidArbitrary) =>
  fc.oneof(
    { arbitrary: validArbitrary, weight: 6 },
    { arbitrary: invalidArbitrary, weight: 1 },
  );
const createTextArbitrary = (...values) =>
  preferValid(fc.constantFrom(...values), fc.string());
const createRecord = (fields, ...requiredKeys) =>
  fc.record(fields, { requiredKeys });

/** Feed entities that mostly name the given ids and times near 08:00, with any field missing or out of range. */
export function createEntityArbitrary({ stopIds, tripIds, routeIds }) {
  const time = preferValid(
    fc.integer({ min: getTime('07:56'), max: getTime('10:00') }),
    fc.oneof(fc.constant(0), fc.integer(), fc.maxSafeInteger()),
  );
  const delay = preferValid(fc.integer({ min: -600, max: 3600 }), fc.integer());
  const stopId = createTextArbitrary(...stopIds);
  const routeId = createTextArbitrary(...routeIds);
  const tripStart = {
    tripId: createTextArbitrary(...tripIds),
    startDate: preferValid(
      fc.constant(START_DATE),
      createTextArbitrary('20270231', '99991231', '00000000', '20271231'),
    ),
    startTime: createTextArbitrary(
      '08:00:00',
      '8:20:00',
      '25:00:00',
      '99:99:99',
    ),
  };
  const trip = createRecord({
    ...tripStart,
    routeId,
    directionId: fc.nat(2),
    scheduleRelationship: fc.nat(9),
  });
  const event = createRecord({ time, delay, scheduledTime: time });
  const stopTimeUpdate = createRecord({
    stopId,
    stopSequence: preferValid(fc.nat(5), fc.nat()),
    arrival: event,
    departure: event,
    scheduleRelationship: fc.nat(4),
    stopTimeProperties: fc.option(
      createRecord({ assignedStopId: stopId, pickupType: fc.nat(4) }),
      { freq: 2 },
    ),
  });
  const periods = fc.array(createRecord({ start: time, end: time }), {
    maxLength: 2,
  });
  const text = createRecord({
    translation: fc.array(
      createRecord(
        { text: fc.string(), language: createTextArbitrary('de', 'en-US') },
        'text',
      ),
      { maxLength: 2 },
    ),
  });
  const informedEntity = fc.oneof(
    createRecord({ stopId, routeId }),
    createRecord({
      trip,
      routeType: fc.nat(3),
      agencyId: createTextArbitrary('agency'),
      directionId: fc.nat(2),
    }),
  );
  return createRecord(
    {
      id: fc.string(),
      tripUpdate: createRecord(
        {
          trip,
          delay,
          timestamp: time,
          stopTimeUpdate: fc.array(stopTimeUpdate, { maxLength: 6 }),
          tripProperties: createRecord(tripStart),
        },
        'trip',
      ),
      vehicle: createRecord({
        trip,
        timestamp: time,
        position: fc.record({ latitude: fc.float(), longitude: fc.float() }),
      }),
      alert: createRecord({
        activePeriod: periods,
        communicationPeriod: periods,
        impactPeriod: periods,
        informedEntity: fc.array(informedEntity, { maxLength: 3 }),
        effect: fc.nat(3),
        headerText: text,
        descriptionText: text,
      }),
    },
    'id',
  );
}
