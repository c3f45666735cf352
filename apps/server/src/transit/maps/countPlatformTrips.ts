import { getOrCreate } from '../grouping';
import { findPartitionIndex } from '../timetable/binarySearch';
import { NO_INDEX } from '../timetable/noIndex';
import { getStopName } from '../timetable/stationRecords';
import { getString } from '../timetable/stringTable';
import { CAN_BOARD, type Timetable } from '../timetable/Timetable';

/** Line index, then destination, to the number of departing trips. */
export type TripCountsByLine = Map<number, Map<string, number>>;

/** `patternStopIndex` is an index into `patterns.stops.values`. */
function addPatternTrips(
  timetable: Timetable,
  patternStopIndex: number,
  tripCountsByLine: TripCountsByLine,
): void {
  const { headsigns, patterns, stopTimes, trips } = timetable;
  const { offsets, values: stopIndexes } = patterns.stops;
  const patternIndex =
    findPartitionIndex(
      0,
      offsets.length,
      index => offsets[index] <= patternStopIndex,
    ) - 1;
  const lastIndex = offsets[patternIndex + 1] - 1;
  if (
    patternStopIndex === lastIndex ||
    !(patterns.stopFlags[patternStopIndex] & CAN_BOARD)
  ) {
    return;
  }
  const lineIndex = patterns.lineIndexes[patternIndex];
  const tripCounts = getOrCreate(tripCountsByLine, lineIndex, () => new Map());
  const position = patternStopIndex - offsets[patternIndex];
  const lastStopName = getStopName(timetable, stopIndexes[lastIndex]);
  for (
    let tripIndex = patterns.tripOffsets[patternIndex];
    tripIndex < patterns.tripOffsets[patternIndex + 1];
    tripIndex++
  ) {
    const stopHeadsignIndex =
      stopTimes.headsignIndexes[trips.stopTimeOffsets[tripIndex] + position];
    const headsignIndex =
      stopHeadsignIndex === NO_INDEX
        ? trips.headsignIndexes[tripIndex]
        : stopHeadsignIndex;
    const destination =
      headsignIndex === NO_INDEX
        ? lastStopName
        : getString(headsigns, headsignIndex);
    tripCounts.set(destination, (tripCounts.get(destination) ?? 0) + 1);
  }
}

/** Returns an entry, by stop index, for each platform of the station at which a trip stops. */
export function countPlatformTrips(
  timetable: Timetable,
  stationIndex: number,
): Map<number, TripCountsByLine> {
  const platforms = new Map<number, TripCountsByLine>();
  const { stationIndexes } = timetable.stops;
  const stopIndexes = timetable.patterns.stops.values;
  for (let index = 0; index < stopIndexes.length; index++) {
    if (stationIndexes[stopIndexes[index]] === stationIndex) {
      const tripCountsByLine = getOrCreate(
        platforms,
        stopIndexes[index],
        () => new Map(),
      );
      addPatternTrips(timetable, index, tripCountsByLine);
    }
  }
  return platforms;
}
