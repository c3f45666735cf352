import type { Leg, Line, Place, StopTime } from '@taktline/core';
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
