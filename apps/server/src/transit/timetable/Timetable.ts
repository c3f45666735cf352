import type { IndexLists } from './indexLists';
import type { IdTable, StringTable } from './stringTable';
import type { Transfers } from './Transfers';

/** GTFS `wheelchair_boarding` and `wheelchair_accessible`; 0 is unknown. */
export const WHEELCHAIR_YES = 1;
export const WHEELCHAIR_NO = 2;

/** Bits of `Patterns.stopFlags`. */
export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;

/** One row per row of stops.txt, of any `location_type`. */
interface Stops {
  ids: IdTable;
  platformCodes: StringTable;
  /** Empty unless the stop is an entrance. */
  entranceNames: StringTable;
  /** NaN for a stop without coordinates. */
  lats: Float64Array;
  lons: Float64Array;
  stationIndexes: Int32Array;
  /** The stop that `parent_station` names, or `NO_INDEX`. */
  parentIndexes: Int32Array;
  /** Equal for stops of one fare zone; `NO_INDEX` without a zone. */
  zoneIndexes: Int32Array;
  /** Inherited from `parent_station` where blank. */
  wheelchairBoarding: Uint8Array;
}

/** Stops with one `parent_station`, merged with stops of the same name nearby. */
interface Stations {
  /** The stop whose GTFS id identifies the station in the API. */
  stopIndexes: Int32Array;
  names: StringTable;
  /** NaN if none of the station's stops has coordinates. */
  lats: Float64Array;
  lons: Float64Array;
  /** Bit `n` stands for `TRANSIT_MODES[n]`; 0 for a station without service. */
  modeMasks: Uint8Array;
  /** Stops with `location_type` 0. */
  platforms: IndexLists;
  /** Stops with `location_type` 2. */
  entrances: IndexLists;
}

/** One row per row of routes.txt. */
export interface Lines {
  ids: IdTable;
  names: StringTable;
  agencyIds: StringTable;
  routeTypes: Int32Array;
  /** Indexes into `TRANSIT_MODES`. */
  modeIndexes: Uint8Array;
  /** `#RRGGBB`, or empty. */
  colors: StringTable;
  textColors: StringTable;
}

/** The trips of one line with equal stops and flags. They may overtake each other. */
interface Patterns {
  lineIndexes: Int32Array;
  /** The stop indexes of each pattern, in travel order. */
  stops: IndexLists;
  /** Parallel to `stops.values`. */
  stopFlags: Uint8Array;
  /** Pattern `n` owns trips `tripOffsets[n]` up to, excluding, `tripOffsets[n + 1]`. */
  tripOffsets: Int32Array;
}

/**
 * Sorted by pattern, then by `startSeconds`. A trip in frequencies.txt has one
 * row per departure, all with the same `idIndexes` value.
 */
interface Trips {
  /** Indexes into `Timetable.tripIds`. */
  idIndexes: Int32Array;
  patternIndexes: Int32Array;
  serviceIndexes: Int32Array;
  /** Departure from the first stop, in seconds after the service day's origin. */
  startSeconds: Int32Array;
  /** The `StopTimes` row of the first stop; the other stops follow it. */
  stopTimeOffsets: Int32Array;
  /** Indexes into `Timetable.headsigns`, or `NO_INDEX`. */
  headsignIndexes: Int32Array;
  /** `NO_INDEX` without a shape. */
  shapeIndexes: Int32Array;
  /** 0, 1, or -1 where blank. */
  directionIds: Int8Array;
  wheelchairAccessible: Uint8Array;
}

/** Times are relative to `Trips.startSeconds`, so trips with equal running times share their rows. */
export interface StopTimes {
  arrivals: Int32Array;
  departures: Int32Array;
  /** GTFS `stop_sequence`. */
  sequences: Int32Array;
  /** `stop_headsign` as an index into `Timetable.headsigns`, or `NO_INDEX`. */
  headsignIndexes: Int32Array;
}

/** A service day is a service date as a count of days since 1970-01-01. */
export interface Calendar {
  firstServiceDay: number;
  dayCount: number;
  /** Bit `serviceIndex * dayCount + serviceDay - firstServiceDay`, least significant first. */
  activeBits: Uint8Array;
}

export interface Shapes {
  /** Shape `n` owns points `pointOffsets[n]` up to, excluding, `pointOffsets[n + 1]`. */
  pointOffsets: Int32Array;
  lats: Float32Array;
  lons: Float32Array;
}

/** A compiled GTFS feed, as immutable column tables. */
export interface Timetable {
  timeZone: string;
  stops: Stops;
  stations: Stations;
  lines: Lines;
  patterns: Patterns;
  trips: Trips;
  tripIds: IdTable;
  /** The trips of each entry of `tripIds`. */
  tripsById: IndexLists;
  stopTimes: StopTimes;
  headsigns: StringTable;
  calendar: Calendar;
  shapes: Shapes;
  transfers: Transfers;
}
