import type { IndexLists } from '../../timetable/indexLists';

/** A bit of `RouteTable.attributeMasks`, above the mode bits. */
export const NOT_WHEELCHAIR_ACCESSIBLE = 0x80;

/**
 * A run is a trip on one service day. A route is a list of runs with equal
 * stops, none of which overtakes another. A route stop is one stop of one route.
 * Run `r` arrives at the stop in position `p` of its route at
 * `startTimes[r] + arrivals[timeOffsets[r] + p]`, in seconds after `TimeWindow.baseTime`.
 */
export interface RouteTable {
  /** By route. */
  routeStopOffsets: Int32Array;
  runOffsets: Int32Array;
  lineIndexes: Int32Array;
  attributeMasks: Uint8Array;

  /** By route stop. */
  routeIndexes: Int32Array;
  stopIndexes: Int32Array;
  stopFlags: Uint8Array;

  /**
   * The route stops of each stop, four numbers each so that they share a cache
   * line: route stop, route, hourly time mask, daily time mask.
   */
  stopEntries: Int32Array;
  stopEntryOffsets: Int32Array;

  /** By run. */
  startTimes: Int32Array;
  timeOffsets: Int32Array;
  tripIndexes: Int32Array;
  serviceDays: Int32Array;
  /** The run's row in `RealtimeOverlay.trips`, or `NO_INDEX` for a planned run. */
  overlayTripIndexes: Int32Array;
  /** 1 for a planned run that the overlay replaces. */
  isReplaced: Uint8Array;
  runsByTrip: IndexLists;

  arrivals: Int32Array;
  departures: Int32Array;
}

export type UnindexedRouteTable = Omit<
  RouteTable,
  'stopEntries' | 'stopEntryOffsets'
>;
