import bindings from 'gtfs-realtime-bindings';
import type { FeedEntity } from '../../../apps/server/src/transit/realtime/feedTypes';

const { FeedMessage } = bindings.transit_realtime;

/** `timestamp` is in epoch seconds. */
export function encodeFeedMessage(
  entities: FeedEntity[],
  timestamp?: number,
): Buffer {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', timestamp },
    entity: entities,
  });
  return Buffer.from(FeedMessage.encode(message).finish());
}
