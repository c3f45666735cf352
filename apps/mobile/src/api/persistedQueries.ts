import {
  AlertSchema,
  DeparturesResponseSchema,
  JourneySchema,
  JourneysResponseSchema,
  ProductSchema,
  RegionSchema,
  StationPlanSchema,
  StopSchema,
  TripSchema,
} from '@taktline/core';
import * as v from 'valibot';

interface PersistedQueryRule {
  schema: v.GenericSchema;
  /** Only this many of the most recently updated queries are stored. */
  maxCount: number;
  /** The query reveals where the rider was or wanted to go. */
  isSearch: boolean;
}

const JourneyPagesSchema = v.object({
  pages: v.pipe(v.array(JourneysResponseSchema), v.nonEmpty()),
  pageParams: v.array(
    v.nullable(v.object({ from: v.string(), to: v.string() })),
  ),
});

/** Keyed by the first element of the query key. No other query reaches the storage. */
export const PERSISTED_QUERIES = new Map<unknown, PersistedQueryRule>([
  ['region', { schema: RegionSchema, maxCount: 1, isSearch: false }],
  [
    'products',
    { schema: v.array(ProductSchema), maxCount: 1, isSearch: false },
  ],
  ['alerts', { schema: v.array(AlertSchema), maxCount: 1, isSearch: false }],
  [
    'nearestStops',
    { schema: v.array(StopSchema), maxCount: 3, isSearch: true },
  ],
  ['stop', { schema: StopSchema, maxCount: 30, isSearch: true }],
  [
    'departures',
    { schema: DeparturesResponseSchema, maxCount: 20, isSearch: true },
  ],
  ['stationPlan', { schema: StationPlanSchema, maxCount: 30, isSearch: true }],
  ['trip', { schema: TripSchema, maxCount: 5, isSearch: true }],
  ['journeys', { schema: JourneyPagesSchema, maxCount: 12, isSearch: true }],
  ['journey', { schema: JourneySchema, maxCount: 10, isSearch: true }],
]);
