import * as v from 'valibot';
import {
  CalendarDateSchema,
  CoordinatesSchema,
  InstantSchema,
  IntegerSchema,
} from '../common';
import { LegModeSchema } from './mode';
import { PlaceSchema } from './place';
import { StopTimeSchema } from './stopTime';

const LegEndpointSchema = v.object({
  name: v.string(),
  ...CoordinatesSchema.entries,
});

const LegSchema = v.object({
  mode: LegModeSchema,
  line: v.nullable(v.string()),
  lineId: v.nullable(v.string()),
  lineColor: v.nullable(v.string()),
  lineTextColor: v.nullable(v.string()),
  direction: v.nullable(v.string()),
  tripId: v.nullable(v.string()),
  serviceDate: v.nullable(CalendarDateSchema),
  from: LegEndpointSchema,
  to: LegEndpointSchema,
  /** GTFS `stop_id` of the platform; null at an address. */
  fromStopId: v.nullable(v.string()),
  toStopId: v.nullable(v.string()),
  platform: v.nullable(v.string()),
  plannedStart: InstantSchema,
  plannedEnd: InstantSchema,
  realtimeStart: v.nullable(InstantSchema),
  realtimeEnd: v.nullable(InstantSchema),
  cancelled: v.boolean(),
  walkMeters: v.nullable(IntegerSchema),
  /** True when the rider stays on board from the previous leg. */
  inSeatTransfer: v.boolean(),
  /**
   * Seconds between reaching the platform from the previous transit leg and
   * this leg's departure. Negative for a missed transfer; null without a transfer.
   */
  slackSeconds: v.nullable(IntegerSchema),
  /** Whether the leg is free of steps; null where the data is missing. */
  stepFree: v.nullable(v.boolean()),
  alertIds: v.array(v.string()),
  /** Boarding stop to alighting stop, inclusive; empty for a walk. */
  stopTimes: v.array(StopTimeSchema),
  /** Encoded polyline with precision 5. */
  polyline: v.string(),
});
export type Leg = v.InferOutput<typeof LegSchema>;

export const JourneySchema = v.object({
  id: v.string(),
  from: PlaceSchema,
  to: PlaceSchema,
  departPlanned: InstantSchema,
  arrivePlanned: InstantSchema,
  departRealtime: v.nullable(InstantSchema),
  arriveRealtime: v.nullable(InstantSchema),
  changes: IntegerSchema,
  legs: v.array(LegSchema),
  alertIds: v.array(v.string()),
  /** 1 to 5, or 6 for the whole network; null without zone data or transit legs. */
  zones: v.nullable(IntegerSchema),
});
export type Journey = v.InferOutput<typeof JourneySchema>;

export const JourneysResponseSchema = v.object({
  journeys: v.array(JourneySchema),
  previousCursor: v.nullable(v.string()),
  nextCursor: v.nullable(v.string()),
});
export type JourneysResponse = v.InferOutput<typeof JourneysResponseSchema>;

export const JourneyResponseSchema = v.object({ journey: JourneySchema });
