import { NO_INDEX } from '../timetable/noIndex';
import type { TripInstance } from '../timetable/TripInstance';

export function getAddedTripKey(tripId: string): string {
  return `added:${tripId}`;
}

/** Unique among the instances of one timetable. */
export function getInstanceKey({
  tripIndex,
  tripId,
  serviceDay,
}: TripInstance): string {
  return `${serviceDay}:${tripIndex === NO_INDEX ? getAddedTripKey(tripId) : tripIndex}`;
}
