import {
  getMetersBetween,
  StopResponseSchema,
  StopsResponseSchema,
  type Stop,
} from '@taktline/core';
import * as v from 'valibot';
import { createParameterError } from '../../http/createParameterError';
import type { HttpServer } from '../../http/HttpServer';
import {
  GtfsIdSchema,
  LatitudeParameterSchema,
  LongitudeParameterSchema,
} from '../querySchemas';
import type { SnapshotHolder } from '../snapshot/SnapshotHolder';
import { createStationFinder } from './createStationFinder';
import { createStopRecord } from './createStopRecord';
import { getQueryPosition } from './getQueryPosition';
import { getStationIndex } from './getStationIndex';

/** A zoomed-out map reports bounds beyond the poles and the antimeridian, so any finite number is valid. */
const BoundsParameterSchema = v.pipe(
  v.string(),
  v.transform(text =>
    text.split(',').map(part => (part.trim() ? Number(part) : NaN)),
  ),
  v.check(
    bounds =>
      bounds.length === 4 &&
      bounds.every(Number.isFinite) &&
      bounds[0] <= bounds[2] &&
      bounds[1] <= bounds[3],
    'Expected west,south,east,north in degrees',
  ),
);

const StopsQuerySchema = v.object({
  lat: v.optional(LatitudeParameterSchema),
  lon: v.optional(LongitudeParameterSchema),
  bbox: v.optional(BoundsParameterSchema),
});

export function registerStopRoutes(
  app: HttpServer,
  snapshots: SnapshotHolder,
): void {
  const getStationFinder = snapshots.deriveState(createStationFinder);

  const readStop = (stationIndex: number) =>
    createStopRecord(snapshots.getSnapshot().timetable, stationIndex);

  function findStops(query: v.InferOutput<typeof StopsQuerySchema>): Stop[] {
    const position = getQueryPosition(query);
    if (query.bbox && !position) {
      const [west, south, east, north] = query.bbox;
      return getStationFinder()
        .findStationsInBounds([west, south, east, north])
        .map(readStop);
    }
    if (position && !query.bbox) {
      return getStationFinder()
        .findNearestStations(position)
        .map(readStop)
        .map(stop => ({
          ...stop,
          distanceMeters: Math.round(getMetersBetween(position, stop)),
        }));
    }
    throw createParameterError(
      'bbox',
      'Expected either parameter "bbox" or parameters "lat" and "lon"',
    );
  }

  app.get(
    '/stops',
    {
      schema: {
        summary: 'The stations nearest to a position, or those in a map area',
        querystring: StopsQuerySchema,
        response: { 200: StopsResponseSchema },
      },
    },
    ({ query }) => ({ stops: findStops(query) }),
  );
  app.get(
    '/stops/:id',
    {
      schema: {
        summary: 'The station of a GTFS stop_id',
        params: v.object({ id: GtfsIdSchema }),
        response: { 200: StopResponseSchema },
      },
    },
    ({ params }) => {
      const { timetable } = snapshots.getSnapshot();
      return { stop: readStop(getStationIndex(timetable, params.id)) };
    },
  );
}
