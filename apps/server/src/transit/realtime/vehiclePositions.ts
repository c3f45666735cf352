import type { Coordinates } from '@taktline/core';
import { roundDegrees } from '../geometry/roundDegrees';
import type { TripInstance } from '../timetable/TripInstance';
import { isStale, type FeedContext } from './FeedContext';
import type { FeedEntity } from './feedTypes';
import { getAddedTripKey, getInstanceKey } from './getInstanceKey';
import { countMatch } from './matching/MatchCounts';
import { matchTripDescriptor } from './matching/matchTripDescriptor';

interface VehiclePosition extends Coordinates {
  /** Epoch seconds. */
  recordedTime: number;
}

export type VehiclePositions = Map<string, VehiclePosition>;

export function compileVehiclePositions(
  context: FeedContext,
  entities: FeedEntity[],
): VehiclePositions {
  const vehicles: VehiclePositions = new Map();
  for (const { trip, position, timestamp } of entities.flatMap(
    entity => entity.vehicle ?? [],
  )) {
    const { latitude = 0, longitude = 0 } = position ?? {};
    // A receiver without a fix reports 0, 0.
    const hasPosition =
      Math.abs(latitude) <= 90 &&
      Math.abs(longitude) <= 180 &&
      (latitude !== 0 || longitude !== 0);
    if (!trip || !hasPosition) {
      continue;
    }
    const instance = matchTripDescriptor(context, trip);
    countMatch(
      context.counts,
      'vehicle',
      typeof instance === 'string' ? instance : 'matched',
    );
    const vehicle = {
      lat: roundDegrees(latitude),
      lon: roundDegrees(longitude),
      recordedTime: Math.min(timestamp || Infinity, context.messageTime),
    };
    if (typeof instance !== 'string') {
      vehicles.set(getInstanceKey(instance), vehicle);
    } else if (instance === 'unknown_trip' && trip.tripId) {
      // The trip updates feed may have added this trip.
      vehicles.set(getAddedTripKey(trip.tripId), vehicle);
    }
  }
  return vehicles;
}

export function findVehiclePosition(
  vehicles: VehiclePositions,
  trip: TripInstance,
  currentTime: number,
): VehiclePosition | undefined {
  const vehicle =
    vehicles.get(getInstanceKey(trip)) ??
    vehicles.get(getAddedTripKey(trip.tripId));
  return vehicle && !isStale(vehicle.recordedTime, currentTime)
    ? vehicle
    : undefined;
}
