import {
  createRealtimeOverlay,
  EMPTY_OVERLAY,
} from '../../../timetable/createRealtimeOverlay';
import { findTripInstances } from '../../../timetable/findTripInstances';
import { NO_INDEX } from '../../../timetable/noIndex';
import { parseServiceDate } from '../../../timetable/serviceDays';
import { findIdIndex } from '../../../timetable/stringTable';
import { parseLocalTime, TEST_DATE } from './testTimes';

function applyUpdate(
  timetable,
  tripId,
  { delayMinutes, skippedStopId, platformChanges, status, addedTripId },
) {
  const [trip] = findTripInstances(
    timetable,
    EMPTY_OVERLAY,
    tripId,
    parseServiceDate(TEST_DATE),
  );
  const findStop = stopId => findIdIndex(timetable.stops.ids, stopId);
  trip.stopTimes.forEach((stopTime, position) => {
    const minutes = Array.isArray(delayMinutes)
      ? delayMinutes[position]
      : delayMinutes;
    if (typeof minutes === 'number') {
      stopTime.predictedArrival = stopTime.plannedArrival + minutes * 60;
      stopTime.predictedDeparture = stopTime.plannedDeparture + minutes * 60;
    }
    stopTime.isSkipped = stopTime.stopIndex === findStop(skippedStopId ?? '');
    for (const [plannedStopId, stopId] of Object.entries(
      platformChanges ?? {},
    )) {
      if (stopTime.plannedStopIndex === findStop(plannedStopId)) {
        stopTime.stopIndex = findStop(stopId);
      }
    }
  });
  return {
    ...trip,
    status: status ?? 'running',
    ...(addedTripId && { tripId: addedTripId, tripIndex: NO_INDEX }),
  };
}

/** `updates` is keyed by trip id. `delayMinutes` is one value, or one per stop; `addedTripId` adds a copy. */
export function createTestOverlay(timetable, updates, closures = []) {
  return createRealtimeOverlay(
    Object.entries(updates).map(([tripId, update]) =>
      applyUpdate(timetable, tripId, update),
    ),
    closures.map(({ stopId, lineId, start, end }) => ({
      stopIndexes: stopId ? [findIdIndex(timetable.stops.ids, stopId)] : null,
      lineIndexes: lineId ? [findIdIndex(timetable.lines.ids, lineId)] : null,
      directionId: null,
      tripIndexes: null,
      serviceDay: null,
      start: start ? parseLocalTime(start) : -Infinity,
      end: end ? parseLocalTime(end) : Infinity,
    })),
  );
}
