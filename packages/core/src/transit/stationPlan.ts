import * as v from 'valibot';
import { CoordinatesSchema } from '../common';
import { LineSchema } from './line';

const StationPartSchema = v.object({
  /** GTFS `stop_id`. */
  stopId: v.string(),
  ...CoordinatesSchema.entries,
  /** Null where the feed does not say. */
  stepFree: v.nullable(v.boolean()),
});

const StationPlatformSchema = v.object({
  ...StationPartSchema.entries,
  platform: v.nullable(v.string()),
  /** The lines that depart here; `destinations` are ordered by trip count. */
  lines: v.array(
    v.object({ ...LineSchema.entries, destinations: v.array(v.string()) }),
  ),
});
export type StationPlatform = v.InferOutput<typeof StationPlatformSchema>;

export const StationPlanSchema = v.object({
  stopId: v.string(),
  name: v.string(),
  ...CoordinatesSchema.entries,
  /** The operator's own plan, as a path on the API. */
  fileUrl: v.nullable(v.string()),
  platforms: v.array(StationPlatformSchema),
  entrances: v.array(
    v.object({ ...StationPartSchema.entries, name: v.nullable(v.string()) }),
  ),
});
export type StationPlan = v.InferOutput<typeof StationPlanSchema>;

export const StationPlanResponseSchema = v.object({ plan: StationPlanSchema });
