import { SECOND_MS } from '@taktline/core';
import { getEpochSeconds } from '../../clock';
import {
  defineOperatorAlertModel,
  getUnendedCondition,
  type OperatorAlertRow,
} from '../../database/models/operatorAlertModel';
import type { ServerContext } from '../../ServerContext';
import { createFeedContext } from '../realtime/FeedContext';
import { getIndexList } from '../timetable/indexLists';
import { NO_INDEX } from '../timetable/noIndex';
import { findStationIndex } from '../timetable/stationRecords';
import { getString } from '../timetable/stringTable';
import type { Timetable } from '../timetable/Timetable';
import {
  UNBOUNDED_PERIOD,
  type AlertDefinition,
  type InformedEntity,
} from './AlertDefinition';
import { compileAlert, type CompiledAlert } from './compileAlert';

function listPlatformIds(timetable: Timetable, stopId: string): string[] {
  const stationIndex = findStationIndex(timetable, stopId);
  return stationIndex === NO_INDEX
    ? [stopId]
    : Array.from(
        getIndexList(timetable.stations.platforms, stationIndex),
        index => getString(timetable.stops.ids, index),
      );
}

/** Lines with stops mean those lines at those stations. Neither means the whole network. */
function listInformedEntities(
  timetable: Timetable,
  { lineIds, stopIds }: OperatorAlertRow,
): InformedEntity[] {
  const lineEntities = lineIds.map(routeId => ({ routeId }));
  if (stopIds.length > 0) {
    return stopIds
      .flatMap(stopId => listPlatformIds(timetable, stopId))
      .flatMap(stopId =>
        lineIds.length > 0
          ? lineEntities.map(entity => ({ ...entity, stopId }))
          : [{ stopId }],
      );
  }
  return lineIds.length > 0
    ? lineEntities
    : [...new Set(timetable.lines.routeTypes)].map(routeType => ({
        routeType,
      }));
}

function createDefinition(
  timetable: Timetable,
  row: OperatorAlertRow,
): AlertDefinition {
  const { id, headers, descriptions, isNoService, startsAt, endsAt } = row;
  return {
    id,
    headers,
    descriptions,
    isNoService,
    impactPeriods: [
      {
        start: Math.floor(startsAt.getTime() / SECOND_MS),
        end: Math.floor((endsAt?.getTime() ?? Infinity) / SECOND_MS),
      },
    ],
    communicationPeriods: [UNBOUNDED_PERIOD],
    informedEntities: listInformedEntities(timetable, row),
  };
}

/** The returned function never rejects: while the database is unreachable it uses the rows that it read last. */
export function createOperatorAlertReader(
  { clock, logger, sequelize }: ServerContext,
  timetable: Timetable,
): () => Promise<CompiledAlert[]> {
  const OperatorAlert = defineOperatorAlertModel(sequelize);
  let rows: OperatorAlertRow[] = [];
  return async () => {
    try {
      rows = await OperatorAlert.findAll({
        where: getUnendedCondition(new Date(clock.getTimeMs())),
        order: ['id'],
      });
    } catch (error) {
      logger.warn(
        { problem: (error as Error).message },
        'cannot read operator alerts',
      );
    }
    const context = createFeedContext(timetable, getEpochSeconds(clock));
    return rows.map(row =>
      compileAlert(context, createDefinition(timetable, row)),
    );
  };
}
