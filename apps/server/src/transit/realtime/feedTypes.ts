import type { transit_realtime as Gtfs } from 'gtfs-realtime-bindings';

/** A protobuf message as plain data: absent fields are undefined and 64-bit integers are numbers. */
type PlainMessage<Value> = Value extends { toNumber(): number }
  ? number
  : Value extends object
    ? { [Key in keyof Value]: PlainMessage<Exclude<Value[Key], null>> }
    : Value;

export type FeedMessage = PlainMessage<Gtfs.IFeedMessage>;
export type FeedEntity = PlainMessage<Gtfs.IFeedEntity>;
export type FeedAlert = PlainMessage<Gtfs.IAlert>;
export type TripDescriptor = PlainMessage<Gtfs.ITripDescriptor>;
export type TripUpdate = PlainMessage<Gtfs.ITripUpdate>;
export type StopTimeUpdate = PlainMessage<Gtfs.TripUpdate.IStopTimeUpdate>;
export type StopTimeEvent = PlainMessage<Gtfs.TripUpdate.IStopTimeEvent>;
