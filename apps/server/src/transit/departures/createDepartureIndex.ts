import { groupIndexesByKey, type IndexLists } from '../timetable/indexLists';
import { NO_INDEX } from '../timetable/noIndex';
import { CAN_BOARD, type Timetable } from '../timetable/Timetable';

export interface DepartureIndex {
  timetable: Timetable;
  /** Per station, the indexes into `patterns.stops.values` at which riders can board. */
  patternStops: IndexLists;
  /** The pattern of each element of `patterns.stops.values`. */
  patternIndexes: Int32Array;
  /** Per pattern, the running time of its slowest trip. */
  maxDurationSeconds: Int32Array;
  /** The latest stop time of any trip, in seconds after its service day's origin. */
  maxStopTimeSeconds: number;
}

export function createDepartureIndex(timetable: Timetable): DepartureIndex {
  const { patterns, stations, stops, stopTimes, trips } = timetable;
  const { offsets, values: stopIndexes } = patterns.stops;
  const patternIndexes = new Int32Array(stopIndexes.length);
  const stationIndexes = new Int32Array(stopIndexes.length).fill(NO_INDEX);
  const maxDurationSeconds = new Int32Array(patterns.lineIndexes.length);
  let maxStopTimeSeconds = 0;
  for (const patternIndex of patterns.lineIndexes.keys()) {
    const firstIndex = offsets[patternIndex];
    const lastIndex = offsets[patternIndex + 1] - 1;
    for (let index = firstIndex; index < lastIndex; index++) {
      patternIndexes[index] = patternIndex;
      if (patterns.stopFlags[index] & CAN_BOARD) {
        stationIndexes[index] = stops.stationIndexes[stopIndexes[index]];
      }
    }
    const tripEnd = patterns.tripOffsets[patternIndex + 1];
    for (
      let tripIndex = patterns.tripOffsets[patternIndex];
      tripIndex < tripEnd;
      tripIndex++
    ) {
      const durationSeconds =
        stopTimes.arrivals[
          trips.stopTimeOffsets[tripIndex] + lastIndex - firstIndex
        ];
      maxDurationSeconds[patternIndex] = Math.max(
        maxDurationSeconds[patternIndex],
        durationSeconds,
      );
      maxStopTimeSeconds = Math.max(
        maxStopTimeSeconds,
        trips.startSeconds[tripIndex] + durationSeconds,
      );
    }
  }
  return {
    timetable,
    patternStops: groupIndexesByKey(stationIndexes, stations.lats.length),
    patternIndexes,
    maxDurationSeconds,
    maxStopTimeSeconds,
  };
}
