import { NO_INDEX } from '../../timetable/noIndex';
import { DAY_SECONDS } from '../../timetable/serviceDays';
import type { TripStopTime } from '../../timetable/TripInstance';
import type { FeedContext } from '../FeedContext';
import type { StopTimeUpdate } from '../feedTypes';
import { findPlatformIndex } from './findPlatformIndex';
import { getScheduledTime } from './stopTimeEvents';

/** Covers every UTC offset and a trip that runs into the next day. */
const MAX_DAYS_FROM_SERVICE_DAY = 3;

/**
 * Creates the planned stop times of a trip whose updates list all its stops.
 * An update without a known stop or a time near `serviceDay` is left out.
 */
export function createStopTimes(
  context: FeedContext,
  serviceDay: number,
  updates: StopTimeUpdate[] = [],
): TripStopTime[] {
  const isNearServiceDay = (time: number) =>
    Math.abs(time / DAY_SECONDS - serviceDay) <= MAX_DAYS_FROM_SERVICE_DAY;
  return updates.flatMap(({ stopId, stopSequence, arrival, departure }) => {
    const stopIndex = findPlatformIndex(context, stopId);
    const plannedArrival =
      getScheduledTime(arrival) ?? getScheduledTime(departure) ?? NaN;
    const plannedDeparture = getScheduledTime(departure) ?? plannedArrival;
    if (
      stopIndex === NO_INDEX ||
      !isNearServiceDay(plannedArrival) ||
      !isNearServiceDay(plannedDeparture)
    ) {
      return [];
    }
    return {
      stopIndex,
      plannedStopIndex: stopIndex,
      sequence: stopSequence ?? NO_INDEX,
      headsignIndex: NO_INDEX,
      canBoard: true,
      canAlight: true,
      isSkipped: false,
      plannedArrival,
      plannedDeparture,
      predictedArrival: null,
      predictedDeparture: null,
    };
  });
}
