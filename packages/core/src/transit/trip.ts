import * as v from 'valibot';
import {
  CalendarDateSchema,
  CoordinatesSchema,
  InstantSchema,
} from '../common';
import { LineSchema } from './line';
import { StopTimeSchema } from './stopTime';

export const TripSchema = v.object({
  tripId: v.string(),
  serviceDate: CalendarDateSchema,
  ...LineSchema.entries,
  direction: v.string(),
  cancelled: v.boolean(),
  alertIds: v.array(v.string()),
  stopTimes: v.array(
    v.object({ ...StopTimeSchema.entries, ...CoordinatesSchema.entries }),
  ),
  /** Encoded polyline with precision 5. */
  polyline: v.string(),
  vehicle: v.nullable(
    v.object({ ...CoordinatesSchema.entries, recordedAt: InstantSchema }),
  ),
});
export type Trip = v.InferOutput<typeof TripSchema>;

export const TripResponseSchema = v.object({ trip: TripSchema });
