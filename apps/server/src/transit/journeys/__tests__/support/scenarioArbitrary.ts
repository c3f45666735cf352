import fc from 'fast-check';

/** Meters east by stop id. Stops with one letter are within walking range. */
export const STOP_POSITIONS = {
  A0: 0,
  A1: 200,
  B0: 3000,
  B1: 3100,
  B2: 3400,
  C0: 6000,
  D0: 9000,
  D1: 9450,
};
const LINE_IDS = ['L0', 'L1', 'L2', 'L3', 'L4', 'L5'];
const TRIPS_PER_LINE = 3;

const createRange = (min, max) => fc.noBias(fc.integer({ min, max }));
const createChoice = values =>
  createRange(0, values.length - 1).map(index => values[index]);
const createRareFlag = period =>
  createRange(1, period).map(value => value === 1);
const createList = (item, minLength, maxLength) =>
  fc.noBias(fc.array(item, { minLength, maxLength, size: 'max' }));
const stopId = createChoice(Object.keys(STOP_POSITIONS));
const tripIndex = createRange(0, LINE_IDS.length * TRIPS_PER_LINE - 1);

const line = fc.record({
  isTram: createRareFlag(4),
  stopIds: createList(stopId, 2, 4),
  noPickupStopId: fc.option(stopId, { freq: 2 }),
  noDropOffStopId: fc.option(stopId, { freq: 2 }),
  trips: createList(
    fc.record({
      startMinutes: createRange(480, 520),
      segmentMinutes: createList(createRange(1, 5), 4, 4),
      dwellMinutes: createRange(0, 1),
      isInaccessible: createRareFlag(6),
    }),
    TRIPS_PER_LINE,
    TRIPS_PER_LINE,
  ),
});

/** Times are minutes after midnight. */
function expandTrips(lines) {
  return lines.flatMap(
    ({ trips, stopIds, isTram, noPickupStopId, noDropOffStopId }, lineIndex) =>
      trips.map(
        (
          { startMinutes, segmentMinutes, dwellMinutes, isInaccessible },
          index,
        ) => {
          let departure = startMinutes;
          const stopTimes = stopIds.map((id, position) => {
            const arrival = departure + segmentMinutes[position];
            departure = arrival + dwellMinutes;
            return {
              stopId: id,
              arrival,
              departure,
              canBoard: id !== noPickupStopId,
              canAlight: id !== noDropOffStopId,
            };
          });
          const lineId = LINE_IDS[lineIndex];
          return {
            id: `${lineId}-${index}`,
            lineId,
            isTram,
            isInaccessible,
            stopTimes,
          };
        },
      ),
  );
}

const ruleSide = fc.record({
  tripIndex,
  position: createRange(0, 11),
  scope: createChoice(['stop', 'line', 'trip']),
});

/** Keeps the rules whose trips meet, so that they take effect. */
function expandRules(rules, trips) {
  function expandSide({ position, scope, ...side }) {
    const { id, lineId, stopTimes } = trips[side.tripIndex];
    return {
      stopId: stopTimes[position % stopTimes.length].stopId,
      lineId: scope === 'line' ? lineId : undefined,
      tripId: scope === 'trip' ? id : undefined,
    };
  }
  const expandedRules = rules
    .map(rule => ({
      ...rule,
      from: expandSide(rule.from),
      to: expandSide(rule.to),
    }))
    .filter(
      ({ from, to }, index) => index === 0 || from.stopId[0] === to.stopId[0],
    );
  return [
    ...new Map(
      expandedRules.map(rule => [JSON.stringify([rule.from, rule.to]), rule]),
    ).values(),
  ];
}

export const scenarioArbitrary = fc
  .record({
    trips: createList(line, LINE_IDS.length, LINE_IDS.length).map(expandTrips),
    rules: createList(
      fc.record({
        from: ruleSide,
        to: ruleSide,
        type: createRange(1, 3),
        minutes: createRange(0, 12),
      }),
      0,
      60,
    ),
    inSeatLinks: createList(fc.tuple(tripIndex, tripIndex), 0, 4),
    inaccessibleStopId: stopId,
    updates: createList(
      fc.record({
        tripIndex,
        delayMinutes: createRange(-2, 15),
        delayStepMinutes: createRange(-1, 2),
        skippedStopId: fc.option(stopId),
        status: createChoice([
          'running',
          'running',
          'running',
          'cancelled',
          'deleted',
        ]),
      }),
      0,
      6,
    ),
    closures: createList(
      fc.record({
        stopId,
        lineId: fc.option(createChoice(LINE_IDS), { freq: 2 }),
        start: createRange(480, 505),
        end: createRange(505, 530),
      }),
      0,
      2,
    ),
    queries: createList(
      fc.record({
        from: stopId,
        to: stopId,
        minutes: createRange(470, 550),
        arriveBy: fc.boolean(),
        options: fc.record({
          walkSpeed: createChoice([1.25, 1.25, 0.8, 2]),
          extraTransferSeconds: createChoice([0, 0, 180]),
          maxChanges: createChoice([0, 1, 8, 8, 8]),
          stepFree: createRareFlag(4),
          modes: createChoice(['bus', 'bus,tram', 'bus,tram']),
        }),
      }),
      8,
      8,
    ),
  })
  .map(({ trips, rules, inSeatLinks, updates, ...scenario }) => ({
    ...scenario,
    trips,
    rules: expandRules(rules, trips),
    inSeatLinks: inSeatLinks.map(link => link.map(index => trips[index].id)),
    updates: Object.fromEntries(
      updates.map(({ delayMinutes, delayStepMinutes, ...update }) => [
        trips[update.tripIndex].id,
        {
          ...update,
          delayMinutes: [0, 1, 2, 3].map(
            position => delayMinutes + position * delayStepMinutes,
          ),
        },
      ]),
    ),
  }));
