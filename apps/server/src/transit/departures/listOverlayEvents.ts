import { findPartitionIndex } from '../timetable/binarySearch';
import { NO_INDEX } from '../timetable/noIndex';
import {
  HAS_PREDICTED_DEPARTURE,
  IS_SKIPPED,
  type RealtimeOverlay,
} from '../timetable/RealtimeOverlay';
import { CAN_BOARD, type Timetable } from '../timetable/Timetable';
import { TRIP_STATUSES } from '../timetable/TripInstance';
import type { DepartureEvent, DepartureWindow } from './DepartureEvent';

/** Per station, a linked list of the rows of `RealtimeOverlay.stopTimes` that are departures. */
export interface OverlayDepartures {
  firstRows: Int32Array;
  nextRows: Int32Array;
}

export function indexOverlayDepartures(
  { stations, stops }: Timetable,
  { trips, stopTimes }: RealtimeOverlay,
): OverlayDepartures {
  const firstRows = new Int32Array(stations.lats.length).fill(NO_INDEX);
  const nextRows = new Int32Array(stopTimes.flags.length);
  trips.statuses.forEach((statusIndex, overlayTripIndex) => {
    if (TRIP_STATUSES[statusIndex] === 'deleted') {
      return;
    }
    const lastRow = trips.stopTimeOffsets[overlayTripIndex + 1] - 1;
    for (
      let row = trips.stopTimeOffsets[overlayTripIndex];
      row < lastRow;
      row++
    ) {
      if (stopTimes.flags[row] & CAN_BOARD) {
        const stationIndex = stops.stationIndexes[stopTimes.stopIndexes[row]];
        nextRows[row] = firstRows[stationIndex];
        firstRows[stationIndex] = row;
      }
    }
  });
  return { firstRows, nextRows };
}

/** Returns, unsorted, the departures of the trips in the overlay. */
export function listOverlayEvents(
  { baseTime, trips, stopTimes }: RealtimeOverlay,
  { firstRows, nextRows }: OverlayDepartures,
  { stationIndex, startTime, endTime }: DepartureWindow,
): DepartureEvent[] {
  const events: DepartureEvent[] = [];
  for (
    let row = firstRows[stationIndex];
    row !== NO_INDEX;
    row = nextRows[row]
  ) {
    const flags = stopTimes.flags[row];
    const time =
      baseTime +
      (flags & HAS_PREDICTED_DEPARTURE
        ? stopTimes.departures[row]
        : stopTimes.plannedDepartures[row]);
    if (time < startTime || time > endTime) {
      continue;
    }
    const overlayTripIndex = findPartitionIndex(
      0,
      trips.statuses.length,
      index => trips.stopTimeOffsets[index + 1] <= row,
    );
    events.push({
      time,
      tripIndex: trips.tripIndexes[overlayTripIndex],
      serviceDay: trips.serviceDays[overlayTripIndex],
      lineIndex: trips.lineIndexes[overlayTripIndex],
      overlayTripIndex,
      stopIndex: stopTimes.stopIndexes[row],
      position: row - trips.stopTimeOffsets[overlayTripIndex],
      isCancelled:
        TRIP_STATUSES[trips.statuses[overlayTripIndex]] === 'cancelled' ||
        (flags & IS_SKIPPED) !== 0,
    });
  }
  return events;
}
