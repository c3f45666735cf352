import { findPartitionIndex } from '../timetable/binarySearch';
import { getIndexList } from '../timetable/indexLists';
import { NO_INDEX } from '../timetable/noIndex';
import { findOverlayTripIndex } from '../timetable/readTripInstance';
import type { RealtimeOverlay } from '../timetable/RealtimeOverlay';
import {
  getLocalDay,
  getServiceDayOrigin,
  HOUR_SECONDS,
  isServiceActive,
} from '../timetable/serviceDays';
import type { DepartureIndex } from './createDepartureIndex';
import type { DepartureEvent, DepartureWindow } from './DepartureEvent';

/** Returns, unsorted, the departures of the trips that `overlay` does not replace. */
export function listPlannedEvents(
  index: DepartureIndex,
  overlay: RealtimeOverlay,
  { stationIndex, startTime, endTime }: DepartureWindow,
): DepartureEvent[] {
  const { calendar, patterns, stopTimes, timeZone, trips } = index.timetable;
  const events: DepartureEvent[] = [];

  function addPatternEvents(
    patternStop: number,
    serviceDay: number,
    origin: number,
  ): void {
    const patternIndex = index.patternIndexes[patternStop];
    const position = patternStop - patterns.stops.offsets[patternIndex];
    const earliestStart =
      startTime - origin - index.maxDurationSeconds[patternIndex];
    const tripEnd = patterns.tripOffsets[patternIndex + 1];
    let tripIndex = findPartitionIndex(
      patterns.tripOffsets[patternIndex],
      tripEnd,
      candidateIndex => trips.startSeconds[candidateIndex] < earliestStart,
    );
    for (
      ;
      tripIndex < tripEnd && origin + trips.startSeconds[tripIndex] <= endTime;
      tripIndex++
    ) {
      const time =
        origin +
        trips.startSeconds[tripIndex] +
        stopTimes.departures[trips.stopTimeOffsets[tripIndex] + position];
      if (
        time >= startTime &&
        time <= endTime &&
        isServiceActive(
          calendar,
          trips.serviceIndexes[tripIndex],
          serviceDay,
        ) &&
        findOverlayTripIndex(overlay, tripIndex, serviceDay) === NO_INDEX
      ) {
        events.push({
          time,
          tripIndex,
          serviceDay,
          lineIndex: patterns.lineIndexes[patternIndex],
          overlayTripIndex: NO_INDEX,
          stopIndex: patterns.stops.values[patternStop],
          position,
          isCancelled: false,
        });
      }
    }
  }

  // On a clock-change day the origin is an hour away from local midnight.
  const firstDay = getLocalDay(
    startTime - index.maxStopTimeSeconds - HOUR_SECONDS,
    timeZone,
  );
  const lastDay = getLocalDay(endTime + HOUR_SECONDS, timeZone);
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    const origin = getServiceDayOrigin(serviceDay, timeZone);
    for (const patternStop of getIndexList(index.patternStops, stationIndex)) {
      addPatternEvents(patternStop, serviceDay, origin);
    }
  }
  return events;
}
