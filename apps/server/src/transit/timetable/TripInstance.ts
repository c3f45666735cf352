/** A `cancelled` trip is shown as such; a `deleted` one is never shown. */
export const TRIP_STATUSES = ['running', 'cancelled', 'deleted'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

/** Times are epoch seconds. */
export interface TripStopTime {
  /** The platform that the vehicle uses. */
  stopIndex: number;
  /** Differs from `stopIndex` after a platform change. */
  plannedStopIndex: number;
  /** GTFS `stop_sequence`. */
  sequence: number;
  /** `stop_headsign`, else `trip_headsign`, as an index into `Timetable.headsigns`; or `NO_INDEX`. */
  headsignIndex: number;
  /** As planned, regardless of `isSkipped`. */
  canBoard: boolean;
  canAlight: boolean;
  isSkipped: boolean;
  plannedArrival: number;
  plannedDeparture: number;
  /** Null without a prediction. */
  predictedArrival: number | null;
  predictedDeparture: number | null;
}

/** One run of a trip on one service day, unpacked from the column tables. */
export interface TripInstance {
  /** `NO_INDEX` for a trip that a realtime update added. */
  tripIndex: number;
  tripId: string;
  serviceDay: number;
  lineIndex: number;
  status: TripStatus;
  stopTimes: TripStopTime[];
}
