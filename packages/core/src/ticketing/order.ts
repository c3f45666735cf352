import * as v from 'valibot';
import { InstantSchema, IntegerSchema } from '../common';
import { CartItemSchema, CartRequestSchema } from './cart';
import { RefundSchema } from './refund';
import { PurchasedProductSchema, TicketSchema } from './ticket';

/** Request header of `POST /orders`: 1 to 255 printable ASCII characters, unique per user. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

export const OrderRequestSchema = v.object({
  ...CartRequestSchema.entries,
  items: v.pipe(
    CartRequestSchema.entries.items,
    v.nonEmpty('Expected at least 1 item'),
  ),
  expectedTotalCents: v.pipe(IntegerSchema, v.minValue(0)),
  /** The order that `payment_in_progress` named, once the rider has confirmed buying anyway. */
  supersededOrderId: v.optional(v.pipe(v.string(), v.uuid())),
});
export type OrderRequest = v.InferOutput<typeof OrderRequestSchema>;

const OrderItemSchema = v.object({
  ...CartItemSchema.entries,
  ...PurchasedProductSchema.entries,
  unitPriceCents: IntegerSchema,
});
export type OrderItem = v.InferOutput<typeof OrderItemSchema>;

const OrderFailureReasonSchema = v.picklist([
  // With status `failed`.
  'payment_refused',
  'expired',
  'amount_mismatch',
  'confirmed_too_late',
  // With status `cancelled`.
  'aborted',
  'replaced',
  'superseded',
]);
export type OrderFailureReason = v.InferOutput<typeof OrderFailureReasonSchema>;

const OrderSchema = v.object({
  id: v.string(),
  userId: v.string(),
  items: v.array(OrderItemSchema),
  voucherCode: v.nullable(v.string()),
  subtotalCents: IntegerSchema,
  discountCents: IntegerSchema,
  totalCents: IntegerSchema,
  currency: v.string(),
  /** Every status except `pending` is final. */
  status: v.picklist(['pending', 'paid', 'failed', 'cancelled']),
  failureReason: v.nullable(OrderFailureReasonSchema),
  /** The capture has started and its outcome is unknown: the order neither expires nor can be cancelled. */
  paymentInProgress: v.boolean(),
  /** PayPal's order id. Null for a zero total, and until PayPal has answered. */
  paymentId: v.nullable(v.string()),
  receiptNumber: v.nullable(v.string()),
  refunds: v.array(RefundSchema),
  createdAt: InstantSchema,
  paidAt: v.nullable(InstantSchema),
});
export type Order = v.InferOutput<typeof OrderSchema>;

export const OrderResponseSchema = v.object({
  order: OrderSchema,
  /** Null unless the order is waiting for the rider's approval. */
  approvalUrl: v.nullable(v.string()),
  tickets: v.array(TicketSchema),
});
export type OrderResponse = v.InferOutput<typeof OrderResponseSchema>;

export const OrdersResponseSchema = v.object({
  /** Newest first. */
  orders: v.array(OrderSchema),
  /** The `cursor` parameter for the next page of older orders. */
  nextCursor: v.nullable(v.string()),
});
export type OrdersResponse = v.InferOutput<typeof OrdersResponseSchema>;
