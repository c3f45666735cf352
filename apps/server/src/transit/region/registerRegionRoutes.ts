import { RegionSchema } from '@taktline/core';
import * as v from 'valibot';
import type { HttpServer } from '../../http/HttpServer';
import type { RegionConfig } from '../../region/regionConfigSchema';
import type { RegionMaps } from '../maps/registerMaps';
import type { SnapshotHolder } from '../snapshot/SnapshotHolder';
import { describeCoverage } from './describeCoverage';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors (ODbL)';

export function registerRegionRoutes(
  app: HttpServer,
  region: RegionConfig,
  snapshots: SnapshotHolder,
  getRegionMaps: () => RegionMaps,
): void {
  const getCoverage = snapshots.deriveState(describeCoverage);
  const defaultAttributions = region.osmPath ? [OSM_ATTRIBUTION] : [];
  app.get(
    '/region',
    {
      schema: {
        summary: 'The region and its timetable validity',
        response: { 200: RegionSchema },
      },
    },
    () => ({
      ...getCoverage(),
      name: region.name,
      currency: region.currency,
      ...getRegionMaps(),
      operator: region.operator ?? null,
      attributions:
        region.attributions.length > 0
          ? region.attributions
          : defaultAttributions,
    }),
  );
  app.get(
    '/ready',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Readiness check: 503 until a timetable is loaded',
        response: { 200: v.object({ status: v.string() }) },
      },
    },
    () => {
      snapshots.getSnapshot();
      return { status: 'ok' };
    },
  );
}
