import type { Journey } from '@taktline/core';
import { ApiError } from '../../http/ApiError';
import type { TransitLeg } from '../routing/TransitLeg';
import { findTripInstances } from '../timetable/findTripInstances';
import { findStationIndex } from '../timetable/stationRecords';
import { findIdIndex } from '../timetable/stringTable';
import type { TripInstance } from '../timetable/TripInstance';
import { Endpoint } from './Endpoint';
import type { JourneyContext } from './JourneyContext';
import type { JourneyReference, LegReference } from './journeyIds';
import { createJourneyRecord } from './records/createJourneyRecord';
import { findDirectWalk } from './walks/findDirectWalk';

function throwJourneyNotFound(cause: string): never {
  throw new ApiError(
    404,
    'journey_not_found',
    `The journey no longer exists: ${cause}`,
  );
}

/** A later import may have moved a visit to another platform or time, so each match has a deviation. */
function createVisitMatcher(
  { timetable }: JourneyContext,
  [stopId, time]: LegReference['boarding'],
  event: 'plannedDeparture' | 'plannedArrival',
) {
  const stopIndex = findIdIndex(timetable.stops.ids, stopId);
  const stationIndex = findStationIndex(timetable, stopId);
  return ({ stopTimes }: TripInstance) =>
    stopTimes.flatMap(({ plannedStopIndex, [event]: plannedTime }, position) =>
      timetable.stops.stationIndexes[plannedStopIndex] === stationIndex
        ? {
            position,
            deviation:
              Math.abs(plannedTime - time) +
              Number(plannedStopIndex !== stopIndex),
          }
        : [],
    );
}

function resolveLeg(
  context: JourneyContext,
  reference: LegReference,
): TransitLeg {
  const { tripId, serviceDay, inSeatTransfer } = reference;
  const matchBoardings = createVisitMatcher(
    context,
    reference.boarding,
    'plannedDeparture',
  );
  const matchAlightings = createVisitMatcher(
    context,
    reference.alighting,
    'plannedArrival',
  );
  const [bestMatch] = findTripInstances(
    context.timetable,
    context.overlay,
    tripId,
    serviceDay,
  )
    .filter(trip => trip.status !== 'deleted')
    .flatMap(trip =>
      matchBoardings(trip).flatMap(boarding =>
        matchAlightings(trip).map(alighting => ({
          leg: {
            trip,
            fromPosition: boarding.position,
            toPosition: alighting.position,
            inSeatTransfer,
          },
          deviation: boarding.deviation + alighting.deviation,
        })),
      ),
    )
    .filter(({ leg }) => leg.fromPosition < leg.toPosition)
    .sort((left, right) => left.deviation - right.deviation);
  return (
    bestMatch?.leg ??
    throwJourneyNotFound(`trip_id "${tripId}" does not run between its stops`)
  );
}

/** Rebuilds a journey with current predictions, even if it has become impossible. */
export function refreshJourney(
  context: JourneyContext,
  reference: JourneyReference,
): Journey {
  const { legsOrWalkStart } = reference;
  const from = new Endpoint(context, 'from', reference.from);
  const to = new Endpoint(context, 'to', reference.to);
  if (typeof legsOrWalkStart === 'number') {
    const walk =
      findDirectWalk(context, from, to) ??
      throwJourneyNotFound('no walk joins its endpoints');
    return createJourneyRecord(context, {
      from,
      to,
      walk,
      startTime: legsOrWalkStart,
    });
  }
  const transitLegs = legsOrWalkStart.map(leg => resolveLeg(context, leg));
  return createJourneyRecord(context, { from, to, transitLegs });
}
