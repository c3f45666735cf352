import polylineCodec from '@mapbox/polyline';
import type { Coordinates } from '@taktline/core';
import {
  createPointArrays,
  getPoint,
  getSegmentMeters,
  interpolateSegment,
} from '../../../apps/server/src/transit/geometry/PointArrays';
import {
  StopRelationship,
  TripRelationship,
} from '../../../apps/server/src/transit/realtime/decodeFeedMessage';
import type {
  FeedEntity,
  StopTimeUpdate,
  TripDescriptor,
} from '../../../apps/server/src/transit/realtime/feedTypes';
import { getInstanceKey } from '../../../apps/server/src/transit/realtime/getInstanceKey';
import { formatServiceDate } from '../../../apps/server/src/transit/timetable/serviceDays';
import { getString } from '../../../apps/server/src/transit/timetable/stringTable';
import type { Timetable } from '../../../apps/server/src/transit/timetable/Timetable';
import { encodeTripPolyline } from '../../../apps/server/src/transit/timetable/tripGeometry';
import type { TripInstance } from '../../../apps/server/src/transit/timetable/TripInstance';
import type { ReportedTrip } from './listReportedTrips';

function createTripDescriptor({
  tripId,
  serviceDay,
  status,
}: TripInstance): TripDescriptor {
  return {
    tripId,
    startDate: formatServiceDate(serviceDay).replaceAll('-', ''),
    scheduleRelationship:
      status === 'running'
        ? TripRelationship.SCHEDULED
        : TripRelationship.CANCELED,
  };
}

export function createTripUpdateEntity(
  { stops }: Timetable,
  { trip, delaySeconds }: ReportedTrip,
): FeedEntity {
  const prediction: StopTimeUpdate =
    delaySeconds === undefined
      ? { scheduleRelationship: StopRelationship.NO_DATA }
      : { departure: { delay: delaySeconds } };
  const stopTimeUpdate = trip.stopTimes.flatMap(
    ({ sequence, stopIndex, plannedStopIndex, isSkipped }, position) => {
      const stopId = getString(stops.ids, stopIndex);
      const isMoved = stopIndex !== plannedStopIndex;
      // The first stop's delay carries forward to the unchanged stops.
      return position === 0 || isSkipped || isMoved
        ? {
            stopSequence: sequence,
            stopId,
            ...(isSkipped
              ? { scheduleRelationship: StopRelationship.SKIPPED }
              : prediction),
            ...(isMoved && { stopTimeProperties: { assignedStopId: stopId } }),
          }
        : [];
    },
  );
  return {
    id: getInstanceKey(trip),
    tripUpdate: { trip: createTripDescriptor(trip), stopTimeUpdate },
  };
}

function interpolatePolyline(polyline: string, fraction: number): Coordinates {
  const points = createPointArrays(
    polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon })),
  );
  const segmentMeters = points.lats
    .slice(1)
    .map((_, index) => getSegmentMeters(points, index));
  let remainingMeters =
    fraction * segmentMeters.reduce((sum, meters) => sum + meters, 0);
  for (const [index, meters] of segmentMeters.entries()) {
    if (remainingMeters < meters) {
      return interpolateSegment(points, index, remainingMeters / meters);
    }
    remainingMeters -= meters;
  }
  return getPoint(points, segmentMeters.length);
}

/** Returns no entity unless the trip is under way at `time`. */
export function createVehicleEntities(
  timetable: Timetable,
  { trip, delaySeconds }: ReportedTrip,
  time: number,
): FeedEntity[] {
  if (delaySeconds === undefined || trip.status !== 'running') {
    return [];
  }
  const plannedTime = time - delaySeconds;
  const nextPosition = trip.stopTimes.findIndex(
    stopTime => stopTime.plannedArrival > plannedTime,
  );
  if (nextPosition < 1) {
    return [];
  }
  const { plannedDeparture } = trip.stopTimes[nextPosition - 1];
  const { plannedArrival } = trip.stopTimes[nextPosition];
  const { lat, lon } = interpolatePolyline(
    encodeTripPolyline(timetable, trip, nextPosition - 1, nextPosition),
    Math.max(
      0,
      (plannedTime - plannedDeparture) / (plannedArrival - plannedDeparture),
    ),
  );
  const vehicle = {
    trip: createTripDescriptor(trip),
    position: { latitude: lat, longitude: lon },
    timestamp: time,
  };
  return [{ id: getInstanceKey(trip), vehicle }];
}
