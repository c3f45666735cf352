import { StationPlanResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import type { HttpServer } from '../../http/HttpServer';
import { GtfsIdSchema } from '../querySchemas';
import type { SnapshotHolder } from '../snapshot/SnapshotHolder';
import { getStationIndex } from '../stops/getStationIndex';
import { NO_INDEX } from '../timetable/noIndex';
import { findStationIndex } from '../timetable/stationRecords';
import { createStationPlan } from './createStationPlan';
import type { OperatorMaps } from './loadOperatorMaps';

export function registerStationPlanRoute(
  app: HttpServer,
  { stationPlans }: OperatorMaps,
  snapshots: SnapshotHolder,
): void {
  const getFileUrlsByStation = snapshots.deriveState(({ timetable }) => {
    const fileUrls = new Map<number, string | null>();
    for (const { stopId, url } of stationPlans) {
      const stationIndex = findStationIndex(timetable, stopId);
      if (stationIndex === NO_INDEX) {
        app.log.warn(
          `stationPlans: stopId "${stopId}" is not in the timetable`,
        );
      }
      fileUrls.set(stationIndex, url);
    }
    return fileUrls;
  });
  app.get(
    '/stops/:id/plan',
    {
      schema: {
        summary: "A station's platforms, entrances and plan file",
        params: v.object({ id: GtfsIdSchema }),
        response: { 200: StationPlanResponseSchema },
      },
    },
    ({ params }) => {
      const { timetable } = snapshots.getSnapshot();
      const stationIndex = getStationIndex(timetable, params.id);
      return {
        plan: createStationPlan(
          timetable,
          stationIndex,
          getFileUrlsByStation().get(stationIndex) ?? null,
        ),
      };
    },
  );
}
