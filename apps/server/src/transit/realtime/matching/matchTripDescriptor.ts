import { findTripIndexes } from '../../timetable/findTripInstances';
import { readPlannedTrip } from '../../timetable/readTripInstance';
import { getLocalDay, isServiceActive } from '../../timetable/serviceDays';
import { findIdIndex } from '../../timetable/stringTable';
import type { Timetable } from '../../timetable/Timetable';
import type { TripInstance } from '../../timetable/TripInstance';
import type { FeedContext } from '../FeedContext';
import type { TripDescriptor } from '../feedTypes';
import { findMinimum, findNearestInstance } from './findNearest';
import type { MismatchCause } from './MatchCounts';
import { parseStartDate, parseStartTime } from './parseTripStart';

/** A run with `exact_times=0` starts at any time; it is matched to the nearest estimated run. */
const MAX_START_DEVIATION_SECONDS = 1800;
const SERVICE_DAY_OFFSETS = [-2, -1, 0, 1];

function findTripsByStart(
  { lines, patterns, trips }: Timetable,
  { routeId = '', directionId, startTime }: TripDescriptor,
): number[] {
  const lineIndex = findIdIndex(lines.ids, routeId);
  const startSeconds = parseStartTime(startTime);
  const tripIndexes: number[] = [];
  patterns.lineIndexes.forEach((patternLineIndex, patternIndex) => {
    if (patternLineIndex !== lineIndex) {
      return;
    }
    const end = patterns.tripOffsets[patternIndex + 1];
    for (let index = patterns.tripOffsets[patternIndex]; index < end; index++) {
      if (
        trips.startSeconds[index] === startSeconds &&
        (directionId === undefined || trips.directionIds[index] === directionId)
      ) {
        tripIndexes.push(index);
      }
    }
  });
  return tripIndexes;
}

/** Returns the trips that `descriptor` can mean, on any service day. */
export function findDescribedTrips(
  timetable: Timetable,
  descriptor: TripDescriptor,
): number[] {
  if (!descriptor.tripId) {
    return findTripsByStart(timetable, descriptor);
  }
  const tripIndexes = findTripIndexes(timetable, descriptor.tripId);
  if (tripIndexes.length <= 1 || !descriptor.startTime) {
    return tripIndexes;
  }
  const startSeconds = parseStartTime(descriptor.startTime);
  const getDeviationSeconds = (tripIndex: number) =>
    Math.abs(timetable.trips.startSeconds[tripIndex] - startSeconds);
  const nearestIndex = findMinimum(tripIndexes, getDeviationSeconds);
  return getDeviationSeconds(nearestIndex) <= MAX_START_DEVIATION_SECONDS
    ? [nearestIndex]
    : [];
}

/** Returns the planned instance. Without `start_date`, it is the one that runs nearest to the message's time. */
export function matchTripDescriptor(
  { timetable, messageTime, currentTime }: FeedContext,
  descriptor: TripDescriptor,
): TripInstance | MismatchCause {
  const { calendar, timeZone, trips } = timetable;
  const tripIndexes = findDescribedTrips(timetable, descriptor);
  if (tripIndexes.length === 0) {
    return 'unknown_trip';
  }
  const serviceDays = descriptor.startDate
    ? [parseStartDate(descriptor.startDate, currentTime)]
    : SERVICE_DAY_OFFSETS.map(
        offset => getLocalDay(messageTime, timeZone) + offset,
      );
  const instances = serviceDays.flatMap(serviceDay =>
    tripIndexes
      .filter(tripIndex =>
        isServiceActive(calendar, trips.serviceIndexes[tripIndex], serviceDay),
      )
      .slice(0, 2)
      .map(tripIndex => readPlannedTrip(timetable, tripIndex, serviceDay)),
  );
  if (instances.length === 0) {
    return 'not_running';
  }
  const instance = findNearestInstance(instances, messageTime);
  return instances.some(
    other => other !== instance && other.serviceDay === instance.serviceDay,
  )
    ? 'ambiguous_trip'
    : instance;
}
