import type { Alert } from '@taktline/core';
import type { FeedContext } from '../realtime/FeedContext';
import { countMatch } from '../realtime/matching/MatchCounts';
import { createLineRecord } from '../timetable/apiRecords';
import { NO_INDEX } from '../timetable/noIndex';
import {
  createStationPlace,
  findStationIndex,
} from '../timetable/stationRecords';
import { findIdIndex } from '../timetable/stringTable';
import { overlapsAnyPeriod, type AlertDefinition } from './AlertDefinition';
import { describeEntities } from './describeEntities';
import {
  resolveInformedEntity,
  type ResolvedEntity,
} from './resolveInformedEntity';

/** An alert matched to one timetable at one time. */
export interface CompiledAlert
  extends
    Pick<AlertDefinition, 'id' | 'headers' | 'descriptions' | 'impactPeriods'>,
    Pick<Alert, 'lines' | 'stopIds' | 'stops' | 'informedEntities'> {
  entities: ResolvedEntity[];
  /** Whether riders see it. The closures of a hidden alert still apply. */
  isVisible: boolean;
  isNoService: boolean;
}

function listKnownIndexes(indexes: number[]): number[] {
  return [...new Set(indexes)].filter(index => index !== NO_INDEX);
}

export function compileAlert(
  context: FeedContext,
  definition: AlertDefinition,
): CompiledAlert {
  const { timetable, currentTime, counts } = context;
  const { informedEntities, communicationPeriods, ...alert } = definition;
  const hasEnd = alert.impactPeriods.every(period => period.end < Infinity);
  const entities = informedEntities.flatMap(informedEntity => {
    const entity = resolveInformedEntity(context, informedEntity, hasEnd);
    countMatch(
      counts,
      'informed_entity',
      entity ? 'matched' : 'unknown_entity',
    );
    return entity ?? [];
  });
  const lineIndexes = listKnownIndexes([
    ...informedEntities.flatMap(({ routeId }) =>
      routeId ? findIdIndex(timetable.lines.ids, routeId) : [],
    ),
    ...entities.flatMap(
      ({ selector }) => (selector.tripIndexes && selector.lineIndexes) ?? [],
    ),
  ]);
  const stopIds = [
    ...new Set(informedEntities.flatMap(({ stopId }) => stopId || [])),
  ];
  return {
    ...alert,
    entities,
    isVisible:
      alert.headers.length > 0 &&
      overlapsAnyPeriod(communicationPeriods, currentTime) &&
      overlapsAnyPeriod(alert.impactPeriods, currentTime, Infinity),
    lines: lineIndexes.map(lineIndex => createLineRecord(timetable, lineIndex)),
    informedEntities: describeEntities(timetable, entities),
    stopIds,
    stops: listKnownIndexes(
      stopIds.map(stopId => findStationIndex(timetable, stopId)),
    )
      .map(stationIndex => createStationPlace(timetable, stationIndex))
      .map(({ id, name }) => ({ id, name })),
  };
}
