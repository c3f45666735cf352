import * as v from 'valibot';
import { IntegerSchema, LANGUAGES } from '../common';

/** The zone count that stands for the whole network. */
export const NETWORK_ZONES = 6;

export const PRODUCT_KINDS = ['single', 'day', 'time'] as const;
export const ProductKindSchema = v.picklist(PRODUCT_KINDS);
export type ProductKind = v.InferOutput<typeof ProductKindSchema>;

export const PASSENGERS = ['adult', 'child'] as const;
export const PassengerSchema = v.picklist(PASSENGERS);
export type Passenger = v.InferOutput<typeof PassengerSchema>;

export const ZoneCountSchema = v.pipe(
  IntegerSchema,
  v.minValue(1),
  v.maxValue(NETWORK_ZONES),
);

export const LocalizedTextSchema = v.object(
  v.entriesFromList(LANGUAGES, v.string()),
);
export type LocalizedText = v.InferOutput<typeof LocalizedTextSchema>;

export const ProductSchema = v.object({
  id: v.string(),
  /** In the request's language, without zones or passenger: "Day ticket". */
  name: v.string(),
  /** `name` in every language, so that a cached product follows a language change. */
  names: LocalizedTextSchema,
  kind: ProductKindSchema,
  zones: ZoneCountSchema,
  passenger: PassengerSchema,
  regularPriceCents: IntegerSchema,
  mobilePriceCents: IntegerSchema,
  /** Null for a day ticket. */
  durationMinutes: v.nullable(IntegerSchema),
  /** 1 is the best seller. */
  topSellerRank: v.nullable(IntegerSchema),
});
export type Product = v.InferOutput<typeof ProductSchema>;

export const ProductsResponseSchema = v.object({
  products: v.array(ProductSchema),
});
