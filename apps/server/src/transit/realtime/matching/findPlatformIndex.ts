import { getOrCreate } from '../../grouping';
import { getIndexList } from '../../timetable/indexLists';
import { NO_INDEX } from '../../timetable/noIndex';
import { findIdIndex } from '../../timetable/stringTable';
import type { Timetable } from '../../timetable/Timetable';
import type { FeedContext } from '../FeedContext';

function searchPlatformIndex(
  { stations, stops }: Timetable,
  stopId: string,
): number {
  const stopIndex = findIdIndex(stops.ids, stopId);
  return stopIndex !== NO_INDEX &&
    getIndexList(stations.platforms, stops.stationIndexes[stopIndex]).includes(
      stopIndex,
    )
    ? stopIndex
    : NO_INDEX;
}

/** Returns `NO_INDEX` unless `stopId` is a stop with `location_type` 0. */
export function findPlatformIndex(
  { timetable, platformIndexesById }: FeedContext,
  stopId = '',
): number {
  return getOrCreate(platformIndexesById, stopId, () =>
    searchPlatformIndex(timetable, stopId),
  );
}
