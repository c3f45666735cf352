import {
  calculateMobilePriceCents,
  MINUTE_MS,
  PASSENGERS,
  type FareTrip,
  type Order,
  type Product,
  type Profile,
  type PurchaseTime,
  type Ticket,
} from '@taktline/core';
import { SAMPLE_REGION } from './sampleRegion';
import { getSampleInstant, SAMPLE_TIME_MS } from './sampleTime';

const SINGLE_NAMES = { en: 'Single', de: 'Einzelticket' };
const TICKET_TYPES = [
  ['single', 'single', SINGLE_NAMES, 300, 90],
  ['day', 'day', { en: 'Day ticket', de: 'Tagesticket' }, 700, null],
  ['4-hours', 'time', { en: '4 hours', de: '4 Stunden' }, 500, 240],
  ['7-days', 'time', { en: '7 days', de: '7 Tage' }, 2500, 10_080],
] as const;

/** One-zone products with ids such as `single-adult`. The adult ones rank in this order. */
export const SAMPLE_PRODUCTS: Product[] = TICKET_TYPES.flatMap(
  ([id, kind, names, adultPriceCents, durationMinutes], index) =>
    PASSENGERS.map(passenger => {
      const regularPriceCents =
        passenger === 'adult' ? adultPriceCents : adultPriceCents / 2;
      return {
        id: `${id}-${passenger}`,
        name: names.en,
        names,
        kind,
        zones: 1,
        passenger,
        regularPriceCents,
        mobilePriceCents: calculateMobilePriceCents(regularPriceCents, 0.06),
        durationMinutes,
        topSellerRank: passenger === 'adult' ? index + 1 : null,
      };
    }),
);

export const SAMPLE_PURCHASE_TIME: PurchaseTime = {
  nowMs: SAMPLE_TIME_MS,
  timeZone: SAMPLE_REGION.timeZone,
};

export const SAMPLE_FARE_TRIP: FareTrip = {
  startMs: SAMPLE_TIME_MS + 10 * MINUTE_MS,
  endMs: SAMPLE_TIME_MS + 30 * MINUTE_MS,
  zones: 1,
  direction: { originIds: ['mill-bridge'], destinationIds: ['central'] },
};

export const SAMPLE_PROFILE: Profile = {
  uid: 'user-1',
  email: 'rider@example.org',
  name: 'Sample Rider',
  birthDate: null,
  createdAt: getSampleInstant(-60),
};

const PURCHASED_SINGLE = {
  productId: 'single-adult',
  productName: SINGLE_NAMES.en,
  productNames: SINGLE_NAMES,
  kind: 'single',
  passenger: 'adult',
  zones: 1,
} as const;

/** The minutes are relative to `SAMPLE_TIME_MS`. */
export function createSampleTicket(
  startMinutes: number,
  endMinutes: number,
  overrides?: Partial<Ticket>,
): Ticket {
  return {
    ...PURCHASED_SINGLE,
    id: `ticket-${startMinutes}-${endMinutes}`,
    orderId: 'order-1',
    holderName: SAMPLE_PROFILE.name,
    validFrom: getSampleInstant(startMinutes),
    validTo: getSampleInstant(endMinutes),
    barcodePayload: 'Sample.Barcode-Payload_'.repeat(12),
    priceCents: 282,
    currency: SAMPLE_REGION.currency,
    timeZone: SAMPLE_REGION.timeZone,
    issuedAt: getSampleInstant(Math.min(startMinutes, 0)),
    revokedAt: null,
    ...overrides,
  };
}

/** A pending order of one single. */
export function createSampleOrder(overrides?: Partial<Order>): Order {
  return {
    id: 'order-1',
    userId: SAMPLE_PROFILE.uid,
    items: [
      {
        ...PURCHASED_SINGLE,
        quantity: 1,
        validFrom: null,
        unitPriceCents: 282,
      },
    ],
    voucherCode: null,
    subtotalCents: 282,
    discountCents: 0,
    totalCents: 282,
    currency: SAMPLE_REGION.currency,
    status: 'pending',
    failureReason: null,
    paymentInProgress: false,
    paymentId: 'PAYMENT-1',
    receiptNumber: null,
    refunds: [],
    createdAt: getSampleInstant(0),
    paidAt: null,
    ...overrides,
  };
}

export const SAMPLE_REFUNDED_ORDER = createSampleOrder({
  id: 'order-refunded',
  status: 'cancelled',
  failureReason: 'superseded',
  refunds: [
    {
      id: 'refund-1',
      ticketId: null,
      reason: 'superseded',
      amountCents: 282,
      currency: SAMPLE_REGION.currency,
      status: 'completed',
      createdAt: getSampleInstant(5),
    },
  ],
});
