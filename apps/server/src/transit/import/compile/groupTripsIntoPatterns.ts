import { getOrCreate } from '../../grouping';
import { getIndexList } from '../../timetable/indexLists';
import type { StopTimes } from '../../timetable/Timetable';
import { GrowableArray } from '../collections/GrowableArray';
import type { GtfsTables } from '../gtfs/readGtfsTables';
import type { GtfsLine } from '../gtfs/readLines';
import type { GtfsTrip } from '../gtfs/readTrips';
import { RowError, type ImportReport } from '../ImportReport';
import { resolveTripTimes } from './resolveTripTimes';

export interface TripRun {
  trip: GtfsTrip;
  startSeconds: number;
  stopTimeOffset: number;
}

export interface TripPattern {
  line: GtfsLine;
  stopIndexes: number[];
  stopFlags: number[];
  /** Sorted by `startSeconds`. */
  runs: TripRun[];
}

/** Returns the trip's rows in travel order, or undefined after reporting its defect. */
function findTripRows(
  { stopTimeRows: rows, stopList }: GtfsTables,
  trip: GtfsTrip,
  report: ImportReport,
): Int32Array | undefined {
  const tripRows = getIndexList(rows.rowsByTrip, trip.index);
  if (tripRows.length < 2) {
    report.addDefect(
      'trips.txt',
      trip.lineNumber,
      new RowError('trip_id', trip.id, 'has fewer than two stop times'),
    );
    return undefined;
  }
  const defect = resolveTripTimes(rows, tripRows, stopList);
  if (defect) {
    report.addDefect(
      'stop_times.txt',
      rows.lineNumbers[defect.row],
      new RowError('trip_id', trip.id, defect.problem),
    );
    return undefined;
  }
  return tripRows;
}

function createMapKey(values: number[]): string {
  return Buffer.from(new Int32Array(values).buffer).toString('latin1');
}

/** Leaves out defective trips. Trips with equal running times share their stop time rows. */
export function groupTripsIntoPatterns(
  tables: GtfsTables,
  report: ImportReport,
): { patterns: TripPattern[]; stopTimes: StopTimes } {
  const rows = tables.stopTimeRows;
  const patternsByKey = new Map<string, TripPattern>();
  const stopTimeOffsetsByKey = new Map<string, number>();
  const stopTimeColumns = Array.from(
    { length: 4 },
    () => new GrowableArray(Int32Array),
  );

  function findPattern(line: GtfsLine, tripRows: Int32Array): TripPattern {
    const pattern: TripPattern = {
      line,
      stopIndexes: [],
      stopFlags: [],
      runs: [],
    };
    for (const row of tripRows) {
      pattern.stopIndexes.push(rows.stopIndexes[row]);
      pattern.stopFlags.push(rows.flags[row]);
    }
    const key = createMapKey(
      [line.index].concat(pattern.stopIndexes, pattern.stopFlags),
    );
    return getOrCreate(patternsByKey, key, () => pattern);
  }

  function findStopTimeOffset(
    tripRows: Int32Array,
    startSeconds: number,
  ): number {
    const values: number[] = [];
    for (const row of tripRows) {
      values.push(
        rows.arrivals[row] - startSeconds,
        rows.departures[row] - startSeconds,
        rows.sequences[row],
        rows.headsignIndexes[row],
      );
    }
    return getOrCreate(stopTimeOffsetsByKey, createMapKey(values), () => {
      values.forEach((value, index) =>
        stopTimeColumns[index % stopTimeColumns.length].push(value),
      );
      return stopTimeColumns[0].length - tripRows.length;
    });
  }

  for (const trip of tables.trips.values()) {
    const startTimes = trip
      ? tables.startTimesByTripId.get(trip.id)
      : undefined;
    const tripRows =
      trip && startTimes?.size !== 0 && findTripRows(tables, trip, report);
    if (tripRows) {
      const firstDeparture = rows.departures[tripRows[0]];
      const stopTimeOffset = findStopTimeOffset(tripRows, firstDeparture);
      const { runs } = findPattern(trip.line, tripRows);
      for (const startSeconds of startTimes ?? [firstDeparture]) {
        runs.push({ trip, startSeconds, stopTimeOffset });
      }
    }
  }
  const patterns = [...patternsByKey.values()];
  patterns.forEach(({ runs }) =>
    runs.sort((first, second) => first.startSeconds - second.startSeconds),
  );
  const [arrivals, departures, sequences, headsignIndexes] =
    stopTimeColumns.map(column => column.getValues());
  return {
    patterns,
    stopTimes: { arrivals, departures, sequences, headsignIndexes },
  };
}
