import { findTripIndexes } from '../../timetable/findTripInstances';
import { NO_INDEX } from '../../timetable/noIndex';
import { readPlannedTrip } from '../../timetable/readTripInstance';
import { getLocalDay } from '../../timetable/serviceDays';
import { findIdIndex } from '../../timetable/stringTable';
import type { TripInstance } from '../../timetable/TripInstance';
import { TripRelationship } from '../decodeFeedMessage';
import type { FeedContext } from '../FeedContext';
import type { TripUpdate } from '../feedTypes';
import { createStopTimes } from './createStopTimes';
import type { MismatchCause } from './MatchCounts';
import { matchTripDescriptor } from './matchTripDescriptor';
import { parseStartDate, parseStartTime } from './parseTripStart';

function createNewTrip(
  context: FeedContext,
  { trip: { tripId, routeId = '', startDate }, stopTimeUpdate }: TripUpdate,
): TripInstance | MismatchCause {
  const { timetable, currentTime, messageTime } = context;
  const lineIndex = findIdIndex(timetable.lines.ids, routeId);
  if (lineIndex === NO_INDEX) {
    return 'unknown_route';
  }
  const serviceDay = startDate
    ? parseStartDate(startDate, currentTime)
    : getLocalDay(messageTime, timetable.timeZone);
  const stopTimes = createStopTimes(context, serviceDay, stopTimeUpdate);
  return tripId && stopTimes.length >= 2
    ? {
        tripIndex: NO_INDEX,
        tripId,
        serviceDay,
        lineIndex,
        status: 'running',
        stopTimes,
      }
    : 'incomplete_trip';
}

function createDuplicatedTrip(
  { timetable, currentTime }: FeedContext,
  {
    trip,
    tripProperties: { tripId, startDate = '', startTime } = {},
  }: TripUpdate,
): TripInstance | MismatchCause {
  const [originalIndex] = findTripIndexes(timetable, trip.tripId ?? '');
  if (originalIndex === undefined) {
    return 'unknown_trip';
  }
  const serviceDay = parseStartDate(startDate, currentTime);
  const shiftSeconds =
    parseStartTime(startTime) - timetable.trips.startSeconds[originalIndex];
  if (!tripId || Number.isNaN(serviceDay) || Number.isNaN(shiftSeconds)) {
    return 'incomplete_trip';
  }
  const instance = readPlannedTrip(timetable, originalIndex, serviceDay);
  for (const stopTime of instance.stopTimes) {
    stopTime.plannedArrival += shiftSeconds;
    stopTime.plannedDeparture += shiftSeconds;
  }
  return { ...instance, tripIndex: NO_INDEX, tripId };
}

/** Returns the instance that `update` describes, with its status and planned times. */
export function resolveUpdatedTrip(
  context: FeedContext,
  update: TripUpdate,
): TripInstance | MismatchCause {
  const { scheduleRelationship = TripRelationship.SCHEDULED } = update.trip;
  if (
    scheduleRelationship === TripRelationship.NEW ||
    scheduleRelationship === TripRelationship.ADDED
  ) {
    return createNewTrip(context, update);
  }
  if (scheduleRelationship === TripRelationship.DUPLICATED) {
    return createDuplicatedTrip(context, update);
  }
  const instance = matchTripDescriptor(context, update.trip);
  if (typeof instance === 'string') {
    return instance;
  }
  switch (scheduleRelationship) {
    case TripRelationship.SCHEDULED:
    case TripRelationship.UNSCHEDULED:
      return instance;
    case TripRelationship.CANCELED:
      return { ...instance, status: 'cancelled' };
    case TripRelationship.DELETED:
      return { ...instance, status: 'deleted' };
    case TripRelationship.REPLACEMENT: {
      const stopTimes = createStopTimes(
        context,
        instance.serviceDay,
        update.stopTimeUpdate,
      );
      return stopTimes.length >= 2
        ? { ...instance, stopTimes }
        : 'incomplete_trip';
    }
    default:
      return 'unsupported_relationship';
  }
}
