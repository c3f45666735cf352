import type { Journey, Leg, Line, Place, StopTime } from '@taktline/core';
import { SAMPLE_LINES } from './sampleLines';
import { SAMPLE_ADDRESS, SAMPLE_POI, SAMPLE_STOPS } from './samplePlaces';
import { getSampleInstant } from './sampleTime';

/** Planned minutes after `SAMPLE_TIME_MS`. Without `delay`, the leg has no prediction. */
interface LegMinutes {
  start: number;
  end: number;
  delay?: number;
}

const getRealtimeInstant = (minutes: number, delay?: number) =>
  delay === undefined ? null : getSampleInstant(minutes + delay);
const getPlatformId = (place: Place) =>
  place.type === 'stop' ? `${place.id}-1` : null;

export function createWalkLeg(
  from: Place,
  to: Place,
  { start, end, delay }: LegMinutes,
): Leg {
  return {
    mode: 'walk',
    line: null,
    lineId: null,
    lineColor: null,
    lineTextColor: null,
    direction: null,
    tripId: null,
    serviceDate: null,
    from,
    to,
    fromStopId: getPlatformId(from),
    toStopId: getPlatformId(to),
    platform: null,
    plannedStart: getSampleInstant(start),
    plannedEnd: getSampleInstant(end),
    realtimeStart: getRealtimeInstant(start, delay),
    realtimeEnd: getRealtimeInstant(end, delay),
    cancelled: false,
    walkMeters: (end - start) * 70,
    inSeatTransfer: false,
    slackSeconds: null,
    stepFree: true,
    alertIds: [],
    stopTimes: [],
    polyline: '',
  };
}

export function createTransitLeg(
  line: Line,
  stops: Place[],
  minutes: LegMinutes,
  overrides: Partial<Leg> = {},
): Leg {
  const stopTimes = stops.map((stop, index): StopTime => {
    const stopMinutes =
      minutes.start +
      ((minutes.end - minutes.start) * index) / (stops.length - 1);
    return {
      stopId: `${stop.id}-1`,
      name: stop.name,
      platform: line.mode === 'bus' ? 'B' : '2',
      plannedPlatform: null,
      plannedArrival: getSampleInstant(stopMinutes),
      plannedDeparture: getSampleInstant(stopMinutes),
      realtimeArrival: getRealtimeInstant(stopMinutes, minutes.delay),
      realtimeDeparture: getRealtimeInstant(stopMinutes, minutes.delay),
      cancelled: false,
    };
  });
  return {
    ...createWalkLeg(stops[0]!, stops.at(-1)!, minutes),
    ...line,
    direction: line.mode === 'bus' ? 'Lakeside' : 'North Park',
    tripId: `${line.lineId}-${minutes.start}`,
    serviceDate: '2027-01-07',
    platform: stopTimes[0]!.platform,
    walkMeters: null,
    stopTimes,
    ...overrides,
  };
}

export function changeStopTime(
  leg: Leg,
  stopIndex: number,
  changes: Partial<StopTime>,
): Leg {
  return {
    ...leg,
    stopTimes: leg.stopTimes.map((stopTime, index) =>
      index === stopIndex ? { ...stopTime, ...changes } : stopTime,
    ),
  };
}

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
