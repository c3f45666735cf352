import { getIndexList } from './indexLists';
import { NO_INDEX } from './noIndex';
import { readOverlayTrip, readTripInstance } from './readTripInstance';
import type { RealtimeOverlay } from './RealtimeOverlay';
import { isServiceActive } from './serviceDays';
import { findIdIndex } from './stringTable';
import type { Timetable } from './Timetable';
import type { TripInstance } from './TripInstance';

/** Returns several indexes for a trip in frequencies.txt, and none for an unknown `tripId`. */
export function findTripIndexes(
  { tripIds, tripsById }: Timetable,
  tripId: string,
): number[] {
  const idIndex = findIdIndex(tripIds, tripId);
  return idIndex === NO_INDEX ? [] : [...getIndexList(tripsById, idIndex)];
}

/** Lists the runs of `tripId` on `serviceDay`, including added and deleted ones. */
export function findTripInstances(
  timetable: Timetable,
  overlay: RealtimeOverlay,
  tripId: string,
  serviceDay: number,
): TripInstance[] {
  const { calendar, trips } = timetable;
  const plannedInstances = findTripIndexes(timetable, tripId)
    .filter(tripIndex =>
      isServiceActive(calendar, trips.serviceIndexes[tripIndex], serviceDay),
    )
    .map(tripIndex =>
      readTripInstance(timetable, overlay, tripIndex, serviceDay),
    );
  const addedInstances = overlay.addedTripIds.flatMap((addedTripId, index) =>
    addedTripId === tripId && overlay.trips.serviceDays[index] === serviceDay
      ? readOverlayTrip(timetable, overlay, index)
      : [],
  );
  return [...plannedInstances, ...addedInstances];
}
