import { DeparturesResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import { getEpochSeconds } from '../../clock';
import type { HttpServer } from '../../http/HttpServer';
import { GtfsIdSchema, InstantParameterSchema } from '../querySchemas';
import { getStationIndex } from '../stops/getStationIndex';
import { findIdIndex } from '../timetable/stringTable';
import type { TransitServices } from '../TransitServices';
import { createDepartureIndex } from './createDepartureIndex';
import { findDepartures } from './findDepartures';

const DeparturesQuerySchema = v.object({
  stop: GtfsIdSchema,
  time: v.optional(InstantParameterSchema),
  line: v.optional(GtfsIdSchema),
});

export function registerDepartureRoutes(
  app: HttpServer,
  { clock, realtime, snapshots }: TransitServices,
): void {
  const getDepartureIndex = snapshots.deriveState(({ timetable }) =>
    createDepartureIndex(timetable),
  );
  app.get(
    '/departures',
    {
      schema: {
        summary: "A station's next 20 departures within two hours",
        querystring: DeparturesQuerySchema,
        response: { 200: DeparturesResponseSchema },
      },
    },
    ({ query: { stop, time = getEpochSeconds(clock), line } }) => {
      const index = getDepartureIndex();
      return findDepartures(index, realtime.getState(), {
        stationIndex: getStationIndex(index.timetable, stop),
        time,
        lineIndex:
          line === undefined
            ? undefined
            : findIdIndex(index.timetable.lines.ids, line),
      });
    },
  );
}
