import type { Journey, Leg, Line } from '@taktline/core';
import { changeStopTime, createTransitLeg, createWalkLeg } from './sampleLegs';
import { SAMPLE_LINES } from './sampleLines';
import { SAMPLE_ADDRESS, SAMPLE_POI, SAMPLE_STOPS } from './samplePlaces';

export function createJourney(legs: Leg[]): Journey {
  const [firstLeg, lastLeg] = [legs[0]!, legs.at(-1)!];
  return {
    id: legs.map(leg => leg.tripId ?? leg.mode).join('_'),
    from: SAMPLE_ADDRESS,
    to: SAMPLE_POI,
    departPlanned: firstLeg.plannedStart,
    arrivePlanned: lastLeg.plannedEnd,
    departRealtime: firstLeg.realtimeStart,
    arriveRealtime: lastLeg.realtimeEnd,
    changes: legs.filter(leg => leg.slackSeconds !== null).length,
    legs,
    alertIds: legs.flatMap(leg => leg.alertIds),
    zones: legs.some(leg => leg.mode !== 'walk') ? 2 : null,
  };
}

const { millBridge, oldTown, marketSquare, central, hospitalGate } =
  SAMPLE_STOPS;

/** walk > Mill Bridge 08:10 T4 08:19 Central > walk > 08:25 31 08:31 Hospital Gate > walk */
export function createTransferJourney({
  tramDelayMinutes: delay = 0,
  changeTram = (leg: Leg) => leg,
  changeBus = (leg: Leg) => leg,
} = {}): Journey {
  return createJourney([
    createWalkLeg(SAMPLE_ADDRESS, millBridge, { start: 6, end: 10, delay }),
    changeTram(
      createTransitLeg(
        SAMPLE_LINES.tram4,
        [millBridge, oldTown, marketSquare, central],
        { start: 10, end: 19, delay },
      ),
    ),
    createWalkLeg(central, central, { start: 19, end: 20, delay }),
    changeBus(
      createTransitLeg(
        SAMPLE_LINES.bus31,
        [central, hospitalGate],
        { start: 25, end: 31, delay: 0 },
        { slackSeconds: (5 - delay) * 60 },
      ),
    ),
    createWalkLeg(hospitalGate, SAMPLE_POI, { start: 31, end: 33, delay: 0 }),
  ]);
}

export function createDirectJourney(
  line: Line,
  start: number,
  overrides?: Partial<Leg>,
): Journey {
  return createJourney([
    createWalkLeg(SAMPLE_ADDRESS, millBridge, { start, end: start + 4 }),
    createTransitLeg(
      line,
      [millBridge, central],
      { start: start + 4, end: start + 18 },
      overrides,
    ),
    createWalkLeg(central, SAMPLE_POI, { start: start + 18, end: start + 24 }),
  ]);
}

export const SAMPLE_JOURNEYS = {
  onTime: createTransferJourney(),
  /** A delay, a tight transfer, a skipped stop, an alert and a changed platform. */
  disrupted: createTransferJourney({
    tramDelayMinutes: 3,
    changeTram: leg =>
      changeStopTime({ ...leg, alertIds: ['alert-1'] }, 2, { cancelled: true }),
    changeBus: leg =>
      changeStopTime({ ...leg, stepFree: null }, 0, {
        platform: 'C',
        plannedPlatform: 'B',
      }),
  }),
  missedTransfer: createTransferJourney({ tramDelayMinutes: 8 }),
  scheduled: createDirectJourney(SAMPLE_LINES.suburban1, 12),
  cancelled: createDirectJourney(SAMPLE_LINES.regional5, 16, {
    cancelled: true,
  }),
  walk: createJourney([
    createWalkLeg(SAMPLE_ADDRESS, SAMPLE_POI, { start: 20, end: 38 }),
  ]),
  nextDay: createDirectJourney(SAMPLE_LINES.bus12, 21 * 60),
};
