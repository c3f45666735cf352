import {
  MAX_PLACE_QUERY_LENGTH,
  MIN_PLACE_QUERY_LENGTH,
  PlaceSchema,
  PlacesResponseSchema,
} from '@taktline/core';
import * as v from 'valibot';
import type { HttpServer } from '../../http/HttpServer';
import {
  LatitudeParameterSchema,
  LongitudeParameterSchema,
} from '../querySchemas';
import type { SnapshotHolder } from '../snapshot/SnapshotHolder';
import { getQueryPosition } from '../stops/getQueryPosition';
import { createPlaceIndex } from './createPlaceIndex';
import { searchPlaces } from './searchPlaces';

const LENGTH_MESSAGE = `Expected ${MIN_PLACE_QUERY_LENGTH} to ${MAX_PLACE_QUERY_LENGTH} characters`;

const PlacesQuerySchema = v.object({
  q: v.pipe(
    v.string(),
    v.trim(),
    v.minLength(MIN_PLACE_QUERY_LENGTH, LENGTH_MESSAGE),
    v.maxLength(MAX_PLACE_QUERY_LENGTH, LENGTH_MESSAGE),
  ),
  lat: v.optional(LatitudeParameterSchema),
  lon: v.optional(LongitudeParameterSchema),
  type: v.optional(PlaceSchema.entries.type),
});

export function registerPlaceRoutes(
  app: HttpServer,
  snapshots: SnapshotHolder,
): void {
  const getPlaceIndex = snapshots.deriveState(createPlaceIndex);
  app.get(
    '/places',
    {
      schema: {
        summary: 'Stops, addresses and points of interest that match a text',
        querystring: PlacesQuerySchema,
        response: { 200: PlacesResponseSchema },
      },
    },
    ({ query }) => ({
      places: searchPlaces(getPlaceIndex(), {
        text: query.q,
        position: getQueryPosition(query),
        type: query.type,
      }),
    }),
  );
}
