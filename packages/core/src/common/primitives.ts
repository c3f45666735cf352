import * as v from 'valibot';

/** ISO 8601 instant, exact to the second: `2027-01-08T07:02:00Z`. */
export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());
/** `YYYY-MM-DD`. */
export const CalendarDateSchema = v.pipe(v.string(), v.isoDate());
export const IntegerSchema = v.pipe(v.number(), v.integer());

export const CoordinatesSchema = v.object({ lat: v.number(), lon: v.number() });
export type Coordinates = v.InferOutput<typeof CoordinatesSchema>;

/** `[west, south, east, north]` in degrees, as in GeoJSON. */
export const BoundsSchema = v.tuple([
  v.number(),
  v.number(),
  v.number(),
  v.number(),
]);
export type Bounds = v.InferOutput<typeof BoundsSchema>;
