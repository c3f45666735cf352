import type { Closure } from './RealtimeOverlay';
import type { Timetable } from './Timetable';
import type { TripInstance } from './TripInstance';

/** Whether a closure keeps `trip` from serving `stopIndex` at `epochSeconds`. */
export function isStopClosed(
  timetable: Timetable,
  closures: Closure[],
  trip: Pick<TripInstance, 'tripIndex' | 'lineIndex' | 'serviceDay'>,
  stopIndex: number,
  epochSeconds: number,
): boolean {
  return closures.some(
    closure =>
      closure.start <= epochSeconds &&
      epochSeconds < closure.end &&
      (closure.stopIndexes?.includes(stopIndex) ?? true) &&
      (closure.lineIndexes?.includes(trip.lineIndex) ?? true) &&
      (closure.tripIndexes?.includes(trip.tripIndex) ?? true) &&
      (closure.serviceDay ?? trip.serviceDay) === trip.serviceDay &&
      (closure.directionId === null ||
        closure.directionId === timetable.trips.directionIds[trip.tripIndex]),
  );
}
