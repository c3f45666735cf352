import * as v from 'valibot';
import { InstantSchema } from '../common';

export const StopTimeSchema = v.object({
  /** GTFS `stop_id` of the platform. */
  stopId: v.string(),
  name: v.string(),
  platform: v.nullable(v.string()),
  /** The timetable's platform; null unless a realtime update changed it. */
  plannedPlatform: v.nullish(v.string(), null),
  plannedArrival: InstantSchema,
  plannedDeparture: InstantSchema,
  realtimeArrival: v.nullish(InstantSchema, null),
  realtimeDeparture: v.nullish(InstantSchema, null),
  cancelled: v.optional(v.boolean(), false),
});
export type StopTime = v.InferOutput<typeof StopTimeSchema>;
