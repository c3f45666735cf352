/** Bits of `OverlayStopTimes.flags`, in addition to `CAN_BOARD` and `CAN_ALIGHT`. */
export const IS_SKIPPED = 4;
export const HAS_PREDICTED_ARRIVAL = 8;
export const HAS_PREDICTED_DEPARTURE = 16;

/**
 * One informed entity of a `NO_SERVICE` alert during one period: a trip that
 * matches every selector cannot be boarded or left. A null selector matches any.
 */
export interface Closure {
  /** Platforms. */
  stopIndexes: number[] | null;
  lineIndexes: number[] | null;
  directionId: number | null;
  tripIndexes: number[] | null;
  serviceDay: number | null;
  /** Epoch seconds, `end` exclusive; infinite for an open bound. */
  start: number;
  end: number;
}

/** Sorted by `tripIndexes`, then by `serviceDays`; added trips come first. */
interface OverlayTrips {
  tripIndexes: Int32Array;
  serviceDays: Int32Array;
  lineIndexes: Int32Array;
  /** Indexes into `TRIP_STATUSES`. */
  statuses: Uint8Array;
  /** Trip `n` owns stop times `stopTimeOffsets[n]` up to, excluding, `stopTimeOffsets[n + 1]`. */
  stopTimeOffsets: Int32Array;
}

/** Times are seconds after `RealtimeOverlay.baseTime`. */
interface OverlayStopTimes {
  stopIndexes: Int32Array;
  plannedStopIndexes: Int32Array;
  sequences: Int32Array;
  headsignIndexes: Int32Array;
  flags: Uint8Array;
  plannedArrivals: Int32Array;
  plannedDepartures: Int32Array;
  /** The prediction, else the planned time clamped between its neighbors. Never decreasing. */
  arrivals: Int32Array;
  departures: Int32Array;
}

/**
 * The trip instances that differ from one `Timetable`; each replaces its planned
 * instance. The arrays are not shared between threads: V8 does not count a
 * SharedArrayBuffer as memory pressure, so short-lived ones would accumulate.
 */
export interface RealtimeOverlay {
  /** Epoch seconds. */
  baseTime: number;
  trips: OverlayTrips;
  /** The trip ids of the first rows of `trips`. */
  addedTripIds: string[];
  stopTimes: OverlayStopTimes;
  closures: Closure[];
}
