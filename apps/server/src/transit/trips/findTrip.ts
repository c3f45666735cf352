import type { Trip } from '@taktline/core';
import { findAlertIds } from '../alerts/findAlertIds';
import { findNearestInstance } from '../realtime/matching/findNearest';
import type { RealtimeState } from '../realtime/RealtimeState';
import { findVehiclePosition } from '../realtime/vehiclePositions';
import {
  createLineRecord,
  createStopTimeRecord,
  getHeadsign,
} from '../timetable/apiRecords';
import { findTripInstances } from '../timetable/findTripInstances';
import { formatEpochSeconds } from '../timetable/formatEpochSeconds';
import { formatServiceDate } from '../timetable/serviceDays';
import {
  findStationIndex,
  getStopCoordinates,
} from '../timetable/stationRecords';
import type { Timetable } from '../timetable/Timetable';
import { encodeTripPolyline } from '../timetable/tripGeometry';
import type { TripInstance } from '../timetable/TripInstance';

/** Times are epoch seconds. */
interface TripQuery {
  tripId: string;
  serviceDay: number;
  /** With `plannedDeparture`, selects one run of a trip in frequencies.txt. */
  stopId?: string;
  plannedDeparture?: number;
  currentTime: number;
}

function createTripRecord(
  timetable: Timetable,
  { overlay, alertIndex, vehicles }: RealtimeState,
  trip: TripInstance,
  currentTime: number,
): Trip {
  const lastPosition = trip.stopTimes.length - 1;
  const stopTimes = trip.stopTimes.map(({ stopIndex }, position) => ({
    ...createStopTimeRecord(
      timetable,
      overlay,
      trip,
      position,
      position === lastPosition ? 'arrival' : 'departure',
    ),
    ...getStopCoordinates(timetable, stopIndex),
  }));
  const cancelled = stopTimes.every(stopTime => stopTime.cancelled);
  const vehicle = cancelled
    ? undefined
    : findVehiclePosition(vehicles, trip, currentTime);
  return {
    tripId: trip.tripId,
    serviceDate: formatServiceDate(trip.serviceDay),
    ...createLineRecord(timetable, trip.lineIndex),
    direction: getHeadsign(timetable, trip, lastPosition - 1),
    cancelled,
    alertIds: findAlertIds(timetable, alertIndex, trip, [...stopTimes.keys()]),
    // Depots and timing points allow neither boarding nor alighting.
    stopTimes: stopTimes.filter(
      (_, position) =>
        trip.stopTimes[position].canBoard || trip.stopTimes[position].canAlight,
    ),
    polyline: encodeTripPolyline(timetable, trip, 0, lastPosition),
    vehicle: vehicle
      ? {
          lat: vehicle.lat,
          lon: vehicle.lon,
          recordedAt: formatEpochSeconds(vehicle.recordedTime),
        }
      : null,
  };
}

export function findTrip(
  timetable: Timetable,
  realtime: RealtimeState,
  { tripId, serviceDay, stopId = '', plannedDeparture, currentTime }: TripQuery,
): Trip | undefined {
  const instances = findTripInstances(
    timetable,
    realtime.overlay,
    tripId,
    serviceDay,
  );
  if (instances.length === 0) {
    return undefined;
  }
  const stationIndex = findStationIndex(timetable, stopId);
  const instance =
    instances.find(({ stopTimes }) =>
      stopTimes.some(
        stopTime =>
          stopTime.plannedDeparture === plannedDeparture &&
          timetable.stops.stationIndexes[stopTime.stopIndex] === stationIndex,
      ),
    ) ?? findNearestInstance(instances, plannedDeparture ?? currentTime);
  return instance.status === 'deleted'
    ? undefined
    : createTripRecord(timetable, realtime, instance, currentTime);
}
