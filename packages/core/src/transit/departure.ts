import * as v from 'valibot';
import { CalendarDateSchema, InstantSchema } from '../common';
import { LineSchema } from './line';

const DepartureSchema = v.object({
  /** GTFS `stop_id` of the platform. */
  stopId: v.string(),
  ...LineSchema.entries,
  destination: v.string(),
  planned: InstantSchema,
  realtime: v.nullable(InstantSchema),
  platform: v.nullable(v.string()),
  /** The timetable's platform; null unless a realtime update changed it. */
  plannedPlatform: v.nullable(v.string()),
  cancelled: v.boolean(),
  tripId: v.string(),
  serviceDate: CalendarDateSchema,
  alertIds: v.array(v.string()),
});
export type Departure = v.InferOutput<typeof DepartureSchema>;

export const DeparturesResponseSchema = v.object({
  departures: v.array(DepartureSchema),
  /** The first departure after the two-hour window; set only when `departures` is empty. */
  nextDeparture: v.nullable(DepartureSchema),
  /** Every line that departs from the station, regardless of the `line` filter. */
  lines: v.array(LineSchema),
});
export type DeparturesResponse = v.InferOutput<typeof DeparturesResponseSchema>;
