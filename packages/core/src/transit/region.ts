import * as v from 'valibot';
import { BoundsSchema, CalendarDateSchema, CoordinatesSchema } from '../common';
import { TransitModeSchema } from './mode';

const WebUrlSchema = v.pipe(
  v.string(),
  v.regex(/^https?:\/\/\S+$/, 'Expected an http or https URL'),
);

export const OperatorSchema = v.object({
  name: v.string(),
  address: v.optional(v.string()),
  taxId: v.optional(v.string()),
  email: v.optional(v.pipe(v.string(), v.email())),
  phone: v.optional(v.string()),
  termsUrl: v.optional(WebUrlSchema),
  privacyUrl: v.optional(WebUrlSchema),
});

const NetworkMapSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Path on the API. It changes when the file's content changes. */
  url: v.string(),
});
export type NetworkMap = v.InferOutput<typeof NetworkMapSchema>;

export const RegionSchema = v.object({
  name: v.string(),
  timeZone: v.string(),
  /** ISO 4217 code. */
  currency: v.string(),
  bounds: BoundsSchema,
  /** The position of the busiest station. */
  center: CoordinatesSchema,
  modes: v.array(TransitModeSchema),
  networkMaps: v.array(NetworkMapSchema),
  /** Paths on the API of all lines as GeoJSON and of all stops. They change with the timetable. */
  linesUrl: v.string(),
  stopsUrl: v.string(),
  timetable: v.object({
    validFrom: CalendarDateSchema,
    validTo: CalendarDateSchema,
  }),
  operator: v.nullable(OperatorSchema),
  attributions: v.array(v.string()),
});
export type Region = v.InferOutput<typeof RegionSchema>;
