import * as v from 'valibot';
import { CoordinatesSchema } from '../common';
import { TransitModeSchema } from './mode';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;

export const PlaceSchema = v.object({
  /** For `type: 'stop'`, the `Stop.id`. */
  id: v.string(),
  type: v.picklist(['stop', 'address', 'poi']),
  name: v.string(),
  ...CoordinatesSchema.entries,
  locality: v.nullable(v.string()),
  /** Empty unless `type` is `stop`. */
  modes: v.array(TransitModeSchema),
});
export type Place = v.InferOutput<typeof PlaceSchema>;

export const PlacesResponseSchema = v.object({ places: v.array(PlaceSchema) });
