import { ApiError } from '../../http/ApiError';
import { NO_INDEX } from '../timetable/noIndex';
import { findStationIndex } from '../timetable/stationRecords';
import type { Timetable } from '../timetable/Timetable';

/** Throws 404 `stop_not_found` for an unknown `stopId`. */
export function getStationIndex(timetable: Timetable, stopId: string): number {
  const stationIndex = findStationIndex(timetable, stopId);
  if (stationIndex === NO_INDEX) {
    throw new ApiError(
      404,
      'stop_not_found',
      `stop_id "${stopId}" is not in the timetable`,
    );
  }
  return stationIndex;
}
