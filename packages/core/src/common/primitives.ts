import * as v from 'valibot';

/** `Date.parse` rolls a day that a month lacks over into the next month. */
function isExistingDate(text: string): boolean {
  return (
    !Number.isNaN(Date.parse(text)) &&
    new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10))
  );
}

const checkExistingDate = v.check(isExistingDate, 'Expected an existing date');

/** ISO 8601 instant, exact to the second: `2027-01-08T07:02:00Z`. */
export const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  checkExistingDate,
);
/** `YYYY-MM-DD`. */
export const CalendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  checkExistingDate,
);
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
