import { findPartitionIndex } from './binarySearch';
import { NO_INDEX } from './noIndex';
import {
  HAS_PREDICTED_ARRIVAL,
  HAS_PREDICTED_DEPARTURE,
  IS_SKIPPED,
  type RealtimeOverlay,
} from './RealtimeOverlay';
import { getServiceDayOrigin } from './serviceDays';
import { getString } from './stringTable';
import { CAN_ALIGHT, CAN_BOARD, type Timetable } from './Timetable';
import {
  TRIP_STATUSES,
  type TripInstance,
  type TripStopTime,
} from './TripInstance';

function getTripId({ tripIds, trips }: Timetable, tripIndex: number): string {
  return getString(tripIds, trips.idIndexes[tripIndex]);
}

/** Returns a new object, which the caller may modify. */
export function readPlannedTrip(
  timetable: Timetable,
  tripIndex: number,
  serviceDay: number,
): TripInstance {
  const { trips, patterns, stopTimes: rows, timeZone } = timetable;
  const patternIndex = trips.patternIndexes[tripIndex];
  const startTime =
    getServiceDayOrigin(serviceDay, timeZone) + trips.startSeconds[tripIndex];
  const { offsets, values: stopIndexes } = patterns.stops;
  const stopTimes: TripStopTime[] = [];
  const end = offsets[patternIndex + 1];
  for (let index = offsets[patternIndex]; index < end; index++) {
    const row = trips.stopTimeOffsets[tripIndex] + stopTimes.length;
    stopTimes.push({
      stopIndex: stopIndexes[index],
      plannedStopIndex: stopIndexes[index],
      sequence: rows.sequences[row],
      headsignIndex:
        rows.headsignIndexes[row] === NO_INDEX
          ? trips.headsignIndexes[tripIndex]
          : rows.headsignIndexes[row],
      canBoard: (patterns.stopFlags[index] & CAN_BOARD) !== 0,
      canAlight: (patterns.stopFlags[index] & CAN_ALIGHT) !== 0,
      isSkipped: false,
      plannedArrival: startTime + rows.arrivals[row],
      plannedDeparture: startTime + rows.departures[row],
      predictedArrival: null,
      predictedDeparture: null,
    });
  }
  return {
    tripIndex,
    tripId: getTripId(timetable, tripIndex),
    serviceDay,
    lineIndex: patterns.lineIndexes[patternIndex],
    status: 'running',
    stopTimes,
  };
}

export function readOverlayTrip(
  timetable: Timetable,
  { baseTime, trips, addedTripIds, stopTimes: rows }: RealtimeOverlay,
  overlayTripIndex: number,
): TripInstance {
  const stopTimes: TripStopTime[] = [];
  const end = trips.stopTimeOffsets[overlayTripIndex + 1];
  for (let row = trips.stopTimeOffsets[overlayTripIndex]; row < end; row++) {
    const flags = rows.flags[row];
    stopTimes.push({
      stopIndex: rows.stopIndexes[row],
      plannedStopIndex: rows.plannedStopIndexes[row],
      sequence: rows.sequences[row],
      headsignIndex: rows.headsignIndexes[row],
      canBoard: (flags & CAN_BOARD) !== 0,
      canAlight: (flags & CAN_ALIGHT) !== 0,
      isSkipped: (flags & IS_SKIPPED) !== 0,
      plannedArrival: baseTime + rows.plannedArrivals[row],
      plannedDeparture: baseTime + rows.plannedDepartures[row],
      predictedArrival:
        flags & HAS_PREDICTED_ARRIVAL ? baseTime + rows.arrivals[row] : null,
      predictedDeparture:
        flags & HAS_PREDICTED_DEPARTURE
          ? baseTime + rows.departures[row]
          : null,
    });
  }
  const tripIndex = trips.tripIndexes[overlayTripIndex];
  return {
    tripIndex,
    tripId: addedTripIds[overlayTripIndex] ?? getTripId(timetable, tripIndex),
    serviceDay: trips.serviceDays[overlayTripIndex],
    lineIndex: trips.lineIndexes[overlayTripIndex],
    status: TRIP_STATUSES[trips.statuses[overlayTripIndex]],
    stopTimes,
  };
}

/** Returns the row of `overlay.trips` that replaces a planned instance, or `NO_INDEX`. */
export function findOverlayTripIndex(
  { trips: { tripIndexes, serviceDays } }: RealtimeOverlay,
  tripIndex: number,
  serviceDay: number,
): number {
  const row = findPartitionIndex(
    0,
    tripIndexes.length,
    index =>
      (tripIndexes[index] - tripIndex || serviceDays[index] - serviceDay) < 0,
  );
  return tripIndexes[row] === tripIndex && serviceDays[row] === serviceDay
    ? row
    : NO_INDEX;
}

/** Reads a timetable trip with its realtime update, if it has one. */
export function readTripInstance(
  timetable: Timetable,
  overlay: RealtimeOverlay,
  tripIndex: number,
  serviceDay: number,
): TripInstance {
  const overlayTripIndex = findOverlayTripIndex(overlay, tripIndex, serviceDay);
  return overlayTripIndex === NO_INDEX
    ? readPlannedTrip(timetable, tripIndex, serviceDay)
    : readOverlayTrip(timetable, overlay, overlayTripIndex);
}
