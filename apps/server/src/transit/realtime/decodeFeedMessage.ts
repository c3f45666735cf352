import bindings from 'gtfs-realtime-bindings';
import type { FeedMessage } from './feedTypes';

const gtfs = bindings.transit_realtime;

export const AlertEffect = gtfs.Alert.Effect;
export const StopRelationship =
  gtfs.TripUpdate.StopTimeUpdate.ScheduleRelationship;
export const TripRelationship = gtfs.TripDescriptor.ScheduleRelationship;

export function decodeFeedMessage(bytes: Uint8Array): FeedMessage {
  let message: FeedMessage;
  try {
    message = gtfs.FeedMessage.toObject(gtfs.FeedMessage.decode(bytes), {
      longs: Number,
    }) as FeedMessage;
  } catch (error) {
    throw new Error(
      `The content is not a GTFS-Realtime message (${(error as Error).message})`,
    );
  }
  if (
    message.header.incrementality ===
    gtfs.FeedHeader.Incrementality.DIFFERENTIAL
  ) {
    throw new Error('incrementality DIFFERENTIAL is not supported');
  }
  return message;
}
