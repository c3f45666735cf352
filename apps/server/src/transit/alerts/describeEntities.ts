import type { Alert } from '@taktline/core';
import { getString } from '../timetable/stringTable';
import type { Timetable } from '../timetable/Timetable';
import type { ResolvedEntity } from './resolveInformedEntity';

function listStopIds(
  { stations, stops }: Timetable,
  platformIndexes: number[],
): string[] {
  const stationStopIndex =
    stations.stopIndexes[stops.stationIndexes[platformIndexes[0]]];
  return [...new Set([stationStopIndex, ...platformIndexes])].map(stopIndex =>
    getString(stops.ids, stopIndex),
  );
}

/** An entity that selects several lines, but not all of them, gives one item per line. */
export function describeEntities(
  timetable: Timetable,
  entities: ResolvedEntity[],
): Alert['informedEntities'] {
  const { ids, routeTypes } = timetable.lines;
  return entities.flatMap(({ selector: { lineIndexes, stopIndexes } }) => {
    const stopIds = stopIndexes ? listStopIds(timetable, stopIndexes) : [];
    const lineIds =
      lineIndexes && lineIndexes.length < Math.max(2, routeTypes.length)
        ? lineIndexes.map(lineIndex => getString(ids, lineIndex))
        : [null];
    return lineIds.map(lineId => ({ lineId, stopIds }));
  });
}
