import { getMetersBetween, type Coordinates } from '@taktline/core';
import { DAY_SECONDS } from '../../timetable/serviceDays';
import { NO_TIME, type StopTimeRows } from '../gtfs/readStopTimes';

interface TripDefect {
  row: number;
  problem: string;
}

/** Uses `shape_dist_traveled`, else the distance between the stops, else equal steps. */
function getSegmentWeights(
  rows: StopTimeRows,
  span: Int32Array,
  stops: Coordinates[],
): number[] {
  const measureSegments = (getLength: (from: number, to: number) => number) =>
    Array.from(span.subarray(1), (row, index) => getLength(span[index], row));
  return (
    [
      measureSegments(
        (from, to) => rows.shapeDistances[to] - rows.shapeDistances[from],
      ),
      measureSegments((from, to) =>
        getMetersBetween(
          stops[rows.stopIndexes[from]],
          stops[rows.stopIndexes[to]],
        ),
      ),
    ].find(
      weights =>
        weights.every(weight => weight >= 0 && weight < Infinity) &&
        weights.some(Boolean),
    ) ?? measureSegments(() => 1)
  );
}

/** Only the first and the last row of `span` have times. */
function interpolateTimes(
  rows: StopTimeRows,
  span: Int32Array,
  stops: Coordinates[],
): void {
  const weights = getSegmentWeights(rows, span, stops);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const startSeconds = rows.departures[span[0]];
  const durationSeconds = rows.arrivals[span[span.length - 1]] - startSeconds;
  let cumulativeWeight = 0;
  span.subarray(1, -1).forEach((row, index) => {
    cumulativeWeight += weights[index];
    rows.arrivals[row] =
      startSeconds +
      Math.round((durationSeconds * cumulativeWeight) / totalWeight);
    rows.departures[row] = rows.arrivals[row];
  });
}

/** Reads 23:58 followed by 00:03 as 24:03. */
function unwrapMidnight(seconds: number, previousSeconds: number): number {
  return previousSeconds - seconds > 0.75 * DAY_SECONDS
    ? seconds + DAY_SECONDS
    : seconds;
}

/** Sorts `tripRows` by sequence and completes their times, both in place. Returns the first defect. */
export function resolveTripTimes(
  rows: StopTimeRows,
  tripRows: Int32Array,
  stops: Coordinates[],
): TripDefect | undefined {
  const { sequences, arrivals, departures } = rows;
  tripRows.sort((first, second) => sequences[first] - sequences[second]);
  let timedIndex = 0;
  let previousSeconds = 0;
  for (let index = 0; index < tripRows.length; index++) {
    const row = tripRows[index];
    if (index > 0 && sequences[row] === sequences[tripRows[index - 1]]) {
      return { row, problem: 'repeats a stop_sequence' };
    }
    if (arrivals[row] === NO_TIME) {
      if (index === 0 || index === tripRows.length - 1) {
        return { row, problem: 'has no time at its first or last stop' };
      }
      continue;
    }
    arrivals[row] = unwrapMidnight(arrivals[row], previousSeconds);
    departures[row] = unwrapMidnight(departures[row], arrivals[row]);
    if (arrivals[row] < previousSeconds || departures[row] < arrivals[row]) {
      return { row, problem: 'has a time that precedes the previous one' };
    }
    if (index - timedIndex > 1) {
      interpolateTimes(rows, tripRows.subarray(timedIndex, index + 1), stops);
    }
    timedIndex = index;
    previousSeconds = departures[row];
  }
  return undefined;
}
