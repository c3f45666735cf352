import { createOffsets, groupIndexesByKey } from '../../timetable/indexLists';
import { NO_INDEX } from '../../timetable/noIndex';
import { createIdTable, createStringTable } from '../../timetable/stringTable';
import type { Timetable } from '../../timetable/Timetable';
import type { GtfsTables } from '../gtfs/readGtfsTables';
import type { CompiledServices } from './buildCalendar';
import type { TripPattern, TripRun } from './groupTripsIntoPatterns';

export function buildTripTables(
  { headsignPool, shapeIndexesById }: GtfsTables,
  patterns: TripPattern[],
  services: CompiledServices,
  tripIdIndexes: Map<string, number>,
): Pick<
  Timetable,
  'patterns' | 'trips' | 'tripIds' | 'tripsById' | 'headsigns'
> {
  const runs = patterns.flatMap(pattern => pattern.runs);
  const createColumn = (getValue: (run: TripRun) => number) =>
    new Int32Array(runs.map(getValue));
  const idIndexes = createColumn(({ trip }) => tripIdIndexes.get(trip.id)!);
  const headsignIndexes = createColumn(({ trip }) =>
    headsignPool.internString(trip.headsign),
  );
  return {
    patterns: {
      lineIndexes: Int32Array.from(patterns, pattern => pattern.line.index),
      stops: {
        offsets: createOffsets(
          patterns.map(pattern => pattern.stopIndexes.length),
        ),
        values: new Int32Array(
          patterns.flatMap(pattern => pattern.stopIndexes),
        ),
      },
      stopFlags: new Uint8Array(patterns.flatMap(pattern => pattern.stopFlags)),
      tripOffsets: createOffsets(patterns.map(pattern => pattern.runs.length)),
    },
    trips: {
      idIndexes,
      patternIndexes: new Int32Array(
        patterns.flatMap((pattern, index) => pattern.runs.map(() => index)),
      ),
      serviceIndexes: createColumn(
        ({ trip }) => services.get(trip.service)!.index,
      ),
      startSeconds: createColumn(run => run.startSeconds),
      stopTimeOffsets: createColumn(run => run.stopTimeOffset),
      headsignIndexes,
      shapeIndexes: createColumn(
        ({ trip }) => shapeIndexesById.get(trip.shapeId) ?? NO_INDEX,
      ),
      directionIds: Int8Array.from(runs, ({ trip }) => trip.directionId),
      wheelchairAccessible: Uint8Array.from(
        runs,
        ({ trip }) => trip.wheelchairAccessible,
      ),
    },
    tripIds: createIdTable([...tripIdIndexes.keys()]),
    tripsById: groupIndexesByKey(idIndexes, tripIdIndexes.size),
    headsigns: createStringTable(headsignPool.values),
  };
}
