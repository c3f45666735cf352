import * as v from 'valibot';
import { InstantSchema } from '../common';

export const StopTimeSchema = v.object({
  /** GTFS `stop_id` of the platform. */
  stopId: v.string(),
  name: v.string(),
  platform: v.nullable(v.string()),
  /** The timetable's platform; null unless a realtime update changed it. */
  plannedPlatform: v.nullable(v.string()),
  plannedArrival: InstantSchema,
  plannedDeparture: InstantSchema,
  realtimeArrival: v.nullable(InstantSchema),
  realtimeDeparture: v.nullable(InstantSchema),
  cancelled: v.boolean(),
});
export type StopTime = v.InferOutput<typeof StopTimeSchema>;
