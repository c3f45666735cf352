import { getIndexList } from '../timetable/indexLists';
import { NO_INDEX } from '../timetable/sharedArrays';
import { findIdIndex } from '../timetable/stringTable';
import type { Timetable } from '../timetable/Timetable';

/** Returns `NO_INDEX` unless `stopId` is a stop with `location_type` 0. */
export function findPlatformIndex(
  { stations, stops }: Timetable,
  stopId: string | undefined,
): number {
  const stopIndex = stopId ? findIdIndex(stops.ids, stopId) : NO_INDEX;
  return stopIndex !== NO_INDEX &&
    getIndexList(stations.platforms, stops.stationIndexes[stopIndex]).includes(
      stopIndex,
    )
    ? stopIndex
    : NO_INDEX;
}
