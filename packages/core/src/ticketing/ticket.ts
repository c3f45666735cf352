import * as v from 'valibot';
import { InstantSchema, IntegerSchema } from '../common';
import {
  LocalizedTextSchema,
  PassengerSchema,
  ProductKindSchema,
  ZoneCountSchema,
} from './product';

/** What an order line and a ticket copy from their product. */
export const PurchasedProductSchema = v.object({
  productId: v.string(),
  /** In the request's language. */
  productName: v.string(),
  productNames: LocalizedTextSchema,
  kind: ProductKindSchema,
  passenger: PassengerSchema,
  zones: ZoneCountSchema,
});

export const TicketSchema = v.object({
  id: v.string(),
  orderId: v.string(),
  ...PurchasedProductSchema.entries,
  holderName: v.string(),
  validFrom: InstantSchema,
  validTo: InstantSchema,
  /** Opaque to the app. Empty once the ticket is revoked. */
  barcodePayload: v.string(),
  /** The ticket's share of the amount paid. */
  priceCents: IntegerSchema,
  currency: v.string(),
  timeZone: v.string(),
  issuedAt: InstantSchema,
  revokedAt: v.nullable(InstantSchema),
});
export type Ticket = v.InferOutput<typeof TicketSchema>;

export const TicketsResponseSchema = v.object({
  tickets: v.array(TicketSchema),
});
