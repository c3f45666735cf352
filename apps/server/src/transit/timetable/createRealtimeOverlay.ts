import { NO_INDEX } from './noIndex';
import {
  HAS_PREDICTED_ARRIVAL,
  HAS_PREDICTED_DEPARTURE,
  IS_SKIPPED,
  type Closure,
  type RealtimeOverlay,
} from './RealtimeOverlay';
import { CAN_ALIGHT, CAN_BOARD } from './Timetable';
import {
  TRIP_STATUSES,
  type TripInstance,
  type TripStopTime,
} from './TripInstance';

function packFlags(stopTime: TripStopTime): number {
  return (
    (stopTime.canBoard ? CAN_BOARD : 0) |
    (stopTime.canAlight ? CAN_ALIGHT : 0) |
    (stopTime.isSkipped ? IS_SKIPPED : 0) |
    (stopTime.predictedArrival === null ? 0 : HAS_PREDICTED_ARRIVAL) |
    (stopTime.predictedDeparture === null ? 0 : HAS_PREDICTED_DEPARTURE)
  );
}

/** Returns the arrival and the departure of each stop, alternating and never decreasing. */
function listExpectedTimes(stopTimes: TripStopTime[]): number[] {
  const times = new Array<number>(2 * stopTimes.length);
  let nextPrediction = Infinity;
  for (let index = stopTimes.length - 1; index >= 0; index--) {
    const stopTime = stopTimes[index];
    nextPrediction = stopTime.predictedDeparture ?? nextPrediction;
    times[2 * index + 1] =
      stopTime.predictedDeparture ??
      Math.min(stopTime.plannedDeparture, nextPrediction);
    nextPrediction = stopTime.predictedArrival ?? nextPrediction;
    times[2 * index] =
      stopTime.predictedArrival ??
      Math.min(stopTime.plannedArrival, nextPrediction);
  }
  for (let index = 1; index < times.length; index++) {
    times[index] = Math.max(times[index], times[index - 1]);
  }
  return times;
}

/** `instances` holds each trip instance at most once, with at least two stop times. */
export function createRealtimeOverlay(
  instances: TripInstance[],
  closures: Closure[],
): RealtimeOverlay {
  const trips = instances.toSorted(
    (left, right) =>
      left.tripIndex - right.tripIndex || left.serviceDay - right.serviceDay,
  );
  const rows = trips.flatMap(trip => trip.stopTimes);
  const baseTime = rows[0]?.plannedDeparture ?? 0;
  const stopTimeOffsets = new Int32Array(trips.length + 1);
  const expectedTimes = new Float64Array(2 * rows.length);
  trips.forEach(({ stopTimes }, index) => {
    expectedTimes.set(listExpectedTimes(stopTimes), 2 * stopTimeOffsets[index]);
    stopTimeOffsets[index + 1] = stopTimeOffsets[index] + stopTimes.length;
  });
  const createColumn = (
    getValue: (stopTime: TripStopTime, row: number) => number,
  ) => new Int32Array(rows.map(getValue));
  return {
    baseTime,
    trips: {
      tripIndexes: Int32Array.from(trips, trip => trip.tripIndex),
      serviceDays: Int32Array.from(trips, trip => trip.serviceDay),
      lineIndexes: Int32Array.from(trips, trip => trip.lineIndex),
      statuses: Uint8Array.from(trips, trip =>
        TRIP_STATUSES.indexOf(trip.status),
      ),
      stopTimeOffsets,
    },
    addedTripIds: trips
      .filter(trip => trip.tripIndex === NO_INDEX)
      .map(trip => trip.tripId),
    stopTimes: {
      stopIndexes: createColumn(row => row.stopIndex),
      plannedStopIndexes: createColumn(row => row.plannedStopIndex),
      sequences: createColumn(row => row.sequence),
      headsignIndexes: createColumn(row => row.headsignIndex),
      flags: new Uint8Array(rows.map(packFlags)),
      plannedArrivals: createColumn(row => row.plannedArrival - baseTime),
      plannedDepartures: createColumn(row => row.plannedDeparture - baseTime),
      arrivals: createColumn((_, row) => expectedTimes[2 * row] - baseTime),
      departures: createColumn(
        (_, row) => expectedTimes[2 * row + 1] - baseTime,
      ),
    },
    closures,
  };
}

export const EMPTY_OVERLAY = createRealtimeOverlay([], []);
