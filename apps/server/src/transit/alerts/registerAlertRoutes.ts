import { AlertsResponseSchema } from '@taktline/core';
import Negotiator from 'negotiator';
import * as v from 'valibot';
import { getEpochSeconds } from '../../clock';
import type { HttpServer } from '../../http/HttpServer';
import { GtfsIdSchema } from '../querySchemas';
import { findIdIndex } from '../timetable/stringTable';
import type { TransitServices } from '../TransitServices';
import type { CompiledAlert } from './compileAlert';
import { listAlerts } from './listAlerts';

const MAX_LANGUAGE_COUNT = 8;

export function registerAlertRoutes(
  app: HttpServer,
  { clock, realtime, snapshots }: TransitServices,
): void {
  /** An alert about an agency or a route type concerns a line without naming it. */
  function filterByLine(
    alerts: CompiledAlert[],
    lineId: string,
  ): CompiledAlert[] {
    const lineIndex = findIdIndex(
      snapshots.getSnapshot().timetable.lines.ids,
      lineId,
    );
    return alerts.filter(
      ({ lines, entities }) =>
        lines.some(line => line.lineId === lineId) ||
        entities.some(({ selector }) =>
          selector.lineIndexes?.includes(lineIndex),
        ),
    );
  }

  app.get(
    '/alerts',
    {
      schema: {
        summary: 'Current and upcoming disruptions',
        querystring: v.object({ line: v.optional(GtfsIdSchema) }),
        response: { 200: AlertsResponseSchema },
      },
    },
    request => {
      const { alerts } = realtime.getState();
      const { line } = request.query;
      return {
        alerts: listAlerts(
          line === undefined ? alerts : filterByLine(alerts, line),
          getEpochSeconds(clock),
          new Negotiator(request).languages().slice(0, MAX_LANGUAGE_COUNT),
        ),
      };
    },
  );
}
