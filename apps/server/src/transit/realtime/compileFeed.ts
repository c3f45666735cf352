import { compileFeedAlerts } from '../alerts/compileFeedAlerts';
import type { Timetable } from '../timetable/Timetable';
import { decodeFeedMessage } from './decodeFeedMessage';
import { createFeedContext, type FeedContext } from './FeedContext';
import type { FeedEntity } from './feedTypes';
import { compileTripUpdates } from './matching/compileTripUpdates';
import type { CompiledFeed, FeedContents, FeedKind } from './RealtimeState';
import { compileVehiclePositions } from './vehiclePositions';

const COMPILERS: {
  [Kind in FeedKind]: (
    context: FeedContext,
    entities: FeedEntity[],
  ) => FeedContents[Kind];
} = {
  tripUpdates: compileTripUpdates,
  alerts: compileFeedAlerts,
  vehiclePositions: compileVehiclePositions,
};

/** Times are epoch seconds. */
export interface FeedTask<Kind extends FeedKind> {
  kind: Kind;
  bytes: Uint8Array;
  /** When these bytes were first read. It replaces a missing or future header timestamp. */
  receivedTime: number;
  currentTime: number;
  timetable: Timetable;
}

/** Decodes a message and matches it to the timetable. Runs in the realtime worker. */
export function compileFeed<Kind extends FeedKind>({
  kind,
  bytes,
  receivedTime,
  currentTime,
  timetable,
}: FeedTask<Kind>): CompiledFeed<Kind> {
  const { header, entity: entities = [] } = decodeFeedMessage(bytes);
  const messageTime = Math.min(header.timestamp || Infinity, receivedTime);
  const context = createFeedContext(timetable, currentTime, messageTime);
  const content = COMPILERS[kind](
    context,
    entities.filter(entity => !entity.isDeleted),
  );
  return { content, messageTime, counts: context.counts };
}
