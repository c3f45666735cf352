import { NO_INDEX } from '../../timetable/noIndex';
import { findStationIndex } from '../../timetable/stationRecords';
import type { Timetable } from '../../timetable/Timetable';
import type { TripStopTime } from '../../timetable/TripInstance';
import type { FeedContext } from '../FeedContext';
import type { StopTimeUpdate } from '../feedTypes';
import { findMinimum } from './findNearest';
import { findPlatformIndex } from './findPlatformIndex';
import { countMatch } from './MatchCounts';
import { getScheduledTime, hasPlausibleTimes } from './stopTimeEvents';

/** The positions that keep the updates in order and leave a stop for each later update. */
interface PositionRange {
  first: number;
  last: number;
}

function findPosition(
  timetable: Timetable,
  stopTimes: TripStopTime[],
  update: StopTimeUpdate,
  platformIndex: number,
  { first, last }: PositionRange,
): number {
  const sequencePosition = stopTimes.findIndex(
    ({ sequence }) => sequence === update.stopSequence,
  );
  if (
    !update.stopId ||
    stopTimes[sequencePosition]?.plannedStopIndex === platformIndex
  ) {
    return sequencePosition;
  }
  // Beside `assigned_stop_id`, `stop_id` names the new stop.
  if (
    update.stopTimeProperties?.assignedStopId &&
    sequencePosition !== NO_INDEX
  ) {
    return sequencePosition;
  }

  const stationIndex = findStationIndex(timetable, update.stopId);
  let positions = [...stopTimes.keys()].filter(
    position =>
      position >= first &&
      timetable.stops.stationIndexes[stopTimes[position].plannedStopIndex] ===
        stationIndex,
  );
  const preferences = [
    (position: number) => position <= last,
    (position: number) =>
      stopTimes[position].plannedStopIndex === platformIndex,
  ];
  for (const isPreferred of preferences) {
    positions = positions.some(isPreferred)
      ? positions.filter(isPreferred)
      : positions;
  }
  const scheduledTime =
    getScheduledTime(update.departure ?? update.arrival) ?? 0;
  return positions.length === 0
    ? NO_INDEX
    : findMinimum(positions, position =>
        Math.abs(stopTimes[position].plannedDeparture - scheduledTime),
      );
}

/**
 * Returns the updates by position in the trip, and moves each stop time to the
 * platform that its update names. When `stop_sequence` and `stop_id` conflict,
 * `stop_id` decides.
 */
export function matchStopTimeUpdates(
  context: FeedContext,
  stopTimes: TripStopTime[],
  updates: StopTimeUpdate[],
): Map<number, StopTimeUpdate> {
  const { timetable, counts } = context;
  const updatesByPosition = new Map<number, StopTimeUpdate>();
  let first = 0;
  updates.forEach((update, updateIndex) => {
    const platformIndex = findPlatformIndex(
      context,
      update.stopTimeProperties?.assignedStopId || update.stopId,
    );
    const last = stopTimes.length - updates.length + updateIndex;
    const position = findPosition(timetable, stopTimes, update, platformIndex, {
      first,
      last,
    });
    if (position === NO_INDEX) {
      countMatch(counts, 'stop_time', 'unknown_stop');
    } else if (!hasPlausibleTimes(update, stopTimes[position])) {
      countMatch(counts, 'stop_time', 'implausible_time');
    } else {
      countMatch(counts, 'stop_time', 'matched');
      updatesByPosition.set(position, update);
      first = position + 1;
      if (platformIndex !== NO_INDEX) {
        stopTimes[position].stopIndex = platformIndex;
      }
    }
  });
  return updatesByPosition;
}
