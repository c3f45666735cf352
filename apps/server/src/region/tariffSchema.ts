import {
  DEFAULT_SINGLE_DURATION_MINUTES,
  IntegerSchema,
  LANGUAGES,
  MAX_MOBILE_DISCOUNT_RATE,
  PassengerSchema,
  ZoneCountSchema,
} from '@taktline/core';
import * as v from 'valibot';

/** Keeps the products of cent amounts in `allocateShares` exact for the largest cart. */
const MAX_PRICE_CENTS = 300_000;
const MAX_DURATION_MINUTES = 366 * 24 * 60;
const MAX_NAME_LENGTH = 60;

function defineRateSchema(maximum: number) {
  const message = `Expected a fraction from 0 to ${maximum}`;
  return v.pipe(
    v.number(message),
    v.minValue(0, message),
    v.maxValue(maximum, message),
  );
}

const DiscountRateSchema = defineRateSchema(MAX_MOBILE_DISCOUNT_RATE);
const DurationSchema = v.pipe(
  IntegerSchema,
  v.minValue(1),
  v.maxValue(MAX_DURATION_MINUTES),
);
const NameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Expected a non-empty string'),
  v.maxLength(MAX_NAME_LENGTH),
);

const PriceSchema = v.strictObject({
  zones: ZoneCountSchema,
  passenger: PassengerSchema,
  regularPriceCents: v.pipe(
    IntegerSchema,
    v.minValue(0),
    v.maxValue(MAX_PRICE_CENTS),
  ),
  discountRate: v.optional(DiscountRateSchema),
});
type Price = v.InferOutput<typeof PriceSchema>;

export function formatProductId(ticketTypeId: string, price: Price): string {
  return `${ticketTypeId}-${price.zones}-${price.passenger}`;
}

function checkUniqueItems<Item>(getKey: (item: Item) => string, name: string) {
  return v.checkItems<Item[], string>(
    (item, index, items) => items.map(getKey).indexOf(getKey(item)) === index,
    `Duplicate ${name}`,
  );
}

const TICKET_TYPE_ENTRIES = {
  id: v.pipe(
    v.string(),
    v.regex(/^[\w-]{1,40}$/, 'Expected 1 to 40 of A-Z, a-z, 0-9, "_" and "-"'),
  ),
  names: v.strictObject(v.entriesFromList(LANGUAGES, NameSchema)),
  discountRate: v.optional(DiscountRateSchema, 0),
  prices: v.pipe(
    v.array(PriceSchema),
    checkUniqueItems(
      price => formatProductId('', price),
      'zones and passenger',
    ),
  ),
};

const TicketTypeSchema = v.variant('kind', [
  v.strictObject({
    ...TICKET_TYPE_ENTRIES,
    kind: v.literal('single'),
    durationMinutes: v.optional(
      DurationSchema,
      DEFAULT_SINGLE_DURATION_MINUTES,
    ),
  }),
  v.strictObject({ ...TICKET_TYPE_ENTRIES, kind: v.literal('day') }),
  v.strictObject({
    ...TICKET_TYPE_ENTRIES,
    kind: v.literal('time'),
    durationMinutes: DurationSchema,
  }),
]);

export const TariffSchema = v.pipe(
  v.strictObject({
    /** The tax that every price includes. */
    taxRate: defineRateSchema(0.5),
    ticketTypes: v.pipe(
      v.array(TicketTypeSchema),
      checkUniqueItems(ticketType => ticketType.id, 'id'),
    ),
    topSellers: v.optional(v.array(v.string()), []),
  }),
  v.forward(
    v.check(({ ticketTypes, topSellers }) => {
      const productIds = ticketTypes.flatMap(({ id, prices }) =>
        prices.map(price => formatProductId(id, price)),
      );
      return topSellers.every(productId => productIds.includes(productId));
    }, 'Expected product ids of this tariff, in the form "<ticket type id>-<zones>-<passenger>"'),
    ['topSellers'],
  ),
);

export type Tariff = v.InferOutput<typeof TariffSchema>;
