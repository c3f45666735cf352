import { HOUR_SECONDS } from '../../timetable/serviceDays';
import type { TripStopTime } from '../../timetable/TripInstance';
import type { StopTimeEvent, StopTimeUpdate } from '../feedTypes';

const MIN_DELAY_SECONDS = -HOUR_SECONDS;
const MAX_DELAY_SECONDS = 12 * HOUR_SECONDS;

/** `time` wins over `delay`. Some producers write 0 for an absent time. */
export function getDelaySeconds(
  event: StopTimeEvent | undefined,
  plannedTime: number,
): number | undefined {
  return event?.time ? event.time - plannedTime : event?.delay;
}

/** The planned time according to the feed. */
export function getScheduledTime(
  event: StopTimeEvent | undefined,
): number | undefined {
  return (
    event?.scheduledTime ||
    (event?.time ? event.time - (event.delay ?? 0) : undefined)
  );
}

/** A value outside this range is a wrong date or unit, not a delay. */
export function isPlausibleDelay(delaySeconds = 0): boolean {
  return delaySeconds >= MIN_DELAY_SECONDS && delaySeconds <= MAX_DELAY_SECONDS;
}

export function hasPlausibleTimes(
  { arrival, departure }: StopTimeUpdate,
  stopTime: TripStopTime,
): boolean {
  return (
    isPlausibleDelay(getDelaySeconds(arrival, stopTime.plannedArrival)) &&
    isPlausibleDelay(getDelaySeconds(departure, stopTime.plannedDeparture))
  );
}
