import { indexOverlayDepartures } from '../../departures/listOverlayEvents';
import { createRealtimeOverlay } from '../../timetable/createRealtimeOverlay';
import type { TripInstance } from '../../timetable/TripInstance';
import { StopRelationship, TripRelationship } from '../decodeFeedMessage';
import { isStale, type FeedContext } from '../FeedContext';
import type { FeedEntity, TripUpdate } from '../feedTypes';
import { getInstanceKey } from '../getInstanceKey';
import type { CompiledTripUpdates } from '../RealtimeState';
import { countMatch } from './MatchCounts';
import { matchStopTimeUpdates } from './matchStopTimeUpdates';
import { propagateDelays } from './propagateDelays';
import { resolveUpdatedTrip } from './resolveUpdatedTrip';

/** `pickup_type` and `drop_off_type`. */
const NOT_AVAILABLE = 1;

/** A producer that migrates away from ADDED publishes each extra trip in both forms. */
function removeSupersededUpdates(updates: TripUpdate[]): TripUpdate[] {
  const supersededTripIds = new Set(
    updates.flatMap(({ trip, tripProperties }) =>
      trip.scheduleRelationship === TripRelationship.NEW ||
      trip.scheduleRelationship === TripRelationship.DUPLICATED
        ? [trip.tripId, tripProperties?.tripId]
        : [],
    ),
  );
  return updates.filter(
    ({ trip }) =>
      trip.scheduleRelationship !== TripRelationship.ADDED ||
      !supersededTripIds.has(trip.tripId),
  );
}

function applyStopTimeUpdates(
  context: FeedContext,
  { stopTimes }: TripInstance,
  update: TripUpdate,
): void {
  const updatesByPosition = matchStopTimeUpdates(
    context,
    stopTimes,
    update.stopTimeUpdate ?? [],
  );
  updatesByPosition.forEach(
    ({ scheduleRelationship, stopTimeProperties = {} }, position) => {
      const { pickupType, dropOffType } = stopTimeProperties;
      const stopTime = stopTimes[position];
      stopTime.isSkipped = scheduleRelationship === StopRelationship.SKIPPED;
      stopTime.canBoard =
        pickupType === undefined
          ? stopTime.canBoard
          : pickupType !== NOT_AVAILABLE;
      stopTime.canAlight =
        dropOffType === undefined
          ? stopTime.canAlight
          : dropOffType !== NOT_AVAILABLE;
    },
  );
  // Only times go stale: a skipped stop or a new platform holds while the feed lists it.
  if (!isStale(update.timestamp || context.messageTime, context.currentTime)) {
    propagateDelays(stopTimes, updatesByPosition, update.delay);
  }
}

export function compileTripUpdates(
  context: FeedContext,
  entities: FeedEntity[],
): CompiledTripUpdates {
  const instances = new Map<string, TripInstance>();
  for (const update of removeSupersededUpdates(
    entities.flatMap(entity => entity.tripUpdate ?? []),
  )) {
    const instance = resolveUpdatedTrip(context, update);
    if (typeof instance === 'string') {
      countMatch(context.counts, 'trip', instance);
      continue;
    }
    countMatch(context.counts, 'trip', 'matched');
    if (instance.status === 'running') {
      applyStopTimeUpdates(context, instance, update);
    }
    // Of several updates for one instance the last wins, unless one cancels it.
    const key = getInstanceKey(instance);
    if ((instances.get(key)?.status ?? 'running') === 'running') {
      instances.set(key, instance);
    }
  }
  const overlay = createRealtimeOverlay([...instances.values()], []);
  return {
    overlay,
    overlayDepartures: indexOverlayDepartures(context.timetable, overlay),
  };
}
