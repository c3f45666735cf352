import * as v from 'valibot';
import { CoordinatesSchema, IntegerSchema } from '../common';
import { TransitModeSchema } from './mode';

/** A station with all of its platforms. */
export const StopSchema = v.object({
  id: v.string(),
  name: v.string(),
  ...CoordinatesSchema.entries,
  modes: v.array(TransitModeSchema),
  stationPlanUrl: v.nullable(v.string()),
  /** Present in responses to `GET /stops?lat=&lon=`. */
  distanceMeters: v.optional(IntegerSchema),
});
export type Stop = v.InferOutput<typeof StopSchema>;

export const StopsResponseSchema = v.object({ stops: v.array(StopSchema) });
export const StopResponseSchema = v.object({ stop: StopSchema });
