import { isStopClosed } from '../timetable/isStopClosed';
import type { Timetable } from '../timetable/Timetable';
import type { TripInstance } from '../timetable/TripInstance';
import { overlapsAnyPeriod } from './AlertDefinition';
import type { AlertIndex, AlertIndexEntry } from './AlertIndex';

/**
 * Returns the alerts whose entity and period both match a use of `trip`.
 * `positions` lists, ascending, the stops where the rider boards or alights:
 * an alert about a stop does not concern riders who pass through it.
 */
export function findAlertIds(
  timetable: Timetable,
  { entriesByLine, entriesByStop }: AlertIndex,
  trip: TripInstance,
  positions: number[],
): string[] {
  const alertIds = new Set<string>();
  function collectMatches(
    entries: AlertIndexEntry[] | undefined,
    stopIndex: number,
    startTime: number,
    endTime: number,
  ): void {
    for (const { alertId, selector, periods } of entries ?? []) {
      if (
        overlapsAnyPeriod(periods, startTime, endTime) &&
        isStopClosed(timetable, [selector], trip, stopIndex, startTime)
      ) {
        alertIds.add(alertId);
      }
    }
  }

  const events = positions.map((position, index) => {
    const stopTime = trip.stopTimes[position];
    return {
      stopIndex: stopTime.stopIndex,
      time:
        index === 0
          ? (stopTime.predictedDeparture ?? stopTime.plannedDeparture)
          : (stopTime.predictedArrival ?? stopTime.plannedArrival),
    };
  });
  collectMatches(
    entriesByLine.get(trip.lineIndex),
    events[0].stopIndex,
    events[0].time,
    events[events.length - 1].time,
  );
  for (const { stopIndex, time } of events) {
    collectMatches(entriesByStop.get(stopIndex), stopIndex, time, time);
  }
  return [...alertIds];
}
