import * as v from 'valibot';
import { InstantSchema, IntegerSchema } from '../common';
import { TicketSchema } from './ticket';

export const RefundSchema = v.object({
  id: v.string(),
  /** Null when the refund is not for one ticket. */
  ticketId: v.nullable(v.string()),
  reason: v.picklist([
    'rider_request',
    'operator_request',
    // Started at PayPal: a chargeback, or a refund from the merchant dashboard.
    'payment_reversed',
    // The automatic refunds, named after the order's `failureReason`.
    'superseded',
    'amount_mismatch',
    'confirmed_too_late',
  ]),
  amountCents: IntegerSchema,
  currency: v.string(),
  /** The server retries a pending refund until PayPal completes it. */
  status: v.picklist(['pending', 'completed']),
  createdAt: InstantSchema,
});
export type Refund = v.InferOutput<typeof RefundSchema>;

export const TicketRefundResponseSchema = v.object({
  ticket: TicketSchema,
  /** Null when the ticket cost nothing or was revoked with its whole order. */
  refund: v.nullable(RefundSchema),
});
