import type { StreetNetwork } from '../streets/StreetNetwork';
import type { Timetable } from '../timetable/Timetable';
import type { PlaceData } from './PlaceData';

/** Increment with every change to the `Snapshot` type or to what the compiler puts in it. */
export const SNAPSHOT_FORMAT_VERSION = 1;

/**
 * Immutable, and made of JSON values and typed arrays only. The typed arrays of
 * a loaded snapshot view one SharedArrayBuffer, so worker threads share them.
 */
export interface Snapshot {
  timetable: Timetable;
  streets: StreetNetwork;
  places: PlaceData;
}
