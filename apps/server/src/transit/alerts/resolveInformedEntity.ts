import type { FeedContext } from '../realtime/FeedContext';
import type { TripDescriptor } from '../realtime/feedTypes';
import {
  findDescribedTrips,
  matchTripDescriptor,
} from '../realtime/matching/matchTripDescriptor';
import { getIndexList } from '../timetable/indexLists';
import { NO_INDEX } from '../timetable/noIndex';
import type { Closure } from '../timetable/RealtimeOverlay';
import { findIdIndex, getString } from '../timetable/stringTable';
import type { Timetable } from '../timetable/Timetable';
import { UNBOUNDED_PERIOD, type InformedEntity } from './AlertDefinition';

export interface ResolvedEntity {
  selector: Closure;
  /** False for an entrance or another part of a station at which no vehicle stops. */
  canCloseService: boolean;
}

function resolveLines(
  { lines }: Timetable,
  { agencyId, routeId, routeType }: InformedEntity,
): number[] | null {
  if (!agencyId && !routeId && routeType === undefined) {
    return null;
  }
  const lineIndexes = routeId
    ? [findIdIndex(lines.ids, routeId)]
    : [...lines.routeTypes.keys()];
  return lineIndexes.filter(
    lineIndex =>
      lineIndex !== NO_INDEX &&
      (routeType === undefined || lines.routeTypes[lineIndex] === routeType) &&
      // A feed with one agency may leave `agency_id` blank.
      (!agencyId ||
        [agencyId, ''].includes(getString(lines.agencyIds, lineIndex))),
  );
}

function resolveStop(
  { stations, stops }: Timetable,
  stopId: string | undefined,
) {
  if (!stopId) {
    return { stopIndexes: null, canCloseService: true };
  }
  const stopIndex = findIdIndex(stops.ids, stopId);
  const platforms =
    stopIndex === NO_INDEX
      ? []
      : [...getIndexList(stations.platforms, stops.stationIndexes[stopIndex])];
  const ownPlatforms = platforms.filter(
    index => index === stopIndex || stops.parentIndexes[index] === stopIndex,
  );
  const canCloseService = ownPlatforms.length > 0;
  return {
    stopIndexes: canCloseService ? ownPlatforms : platforms,
    canCloseService,
  };
}

/** Without `start_date`, an alert that ends means every run in its periods; an open-ended one means the nearest run. */
function resolveTrip(
  context: FeedContext,
  trip: TripDescriptor | undefined,
  hasEnd: boolean,
) {
  if (!trip?.tripId && !trip?.startTime) {
    return { tripIndexes: null, serviceDay: null };
  }
  if (!trip.startDate && hasEnd) {
    return {
      tripIndexes: findDescribedTrips(context.timetable, trip),
      serviceDay: null,
    };
  }
  const instance = matchTripDescriptor(context, trip);
  return typeof instance === 'string'
    ? { tripIndexes: [], serviceDay: null }
    : { tripIndexes: [instance.tripIndex], serviceDay: instance.serviceDay };
}

/** Returns undefined when the entity is empty or names something that the timetable lacks. */
export function resolveInformedEntity(
  context: FeedContext,
  entity: InformedEntity,
  hasEnd: boolean,
): ResolvedEntity | undefined {
  const { patterns, trips } = context.timetable;
  const { stopIndexes, canCloseService } = resolveStop(
    context.timetable,
    entity.stopId,
  );
  const { tripIndexes, serviceDay } = resolveTrip(context, entity.trip, hasEnd);
  const lineIndexes =
    resolveLines(context.timetable, entity) ??
    tripIndexes
      ?.slice(0, 1)
      .map(
        tripIndex => patterns.lineIndexes[trips.patternIndexes[tripIndex]],
      ) ??
    null;
  const indexLists = [stopIndexes, lineIndexes, tripIndexes].filter(
    indexes => indexes !== null,
  );
  if (
    indexLists.length === 0 ||
    indexLists.some(indexes => indexes.length === 0)
  ) {
    return undefined;
  }
  const directionId = entity.directionId ?? null;
  return {
    selector: {
      stopIndexes,
      lineIndexes,
      directionId,
      tripIndexes,
      serviceDay,
      ...UNBOUNDED_PERIOD,
    },
    canCloseService,
  };
}
