import { OrderResponseSchema, type Order } from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { findAutomaticRefund, isOutcomeOpen } from '../utils/orderOutcome';
import { createPersistedStore } from './createPersistedStore';

const CheckoutAttemptSchema = v.object({
  idempotencyKey: v.string(),
  /** Null until the server has named the order that belongs to the key. */
  orderId: v.nullable(v.string()),
  /** Part of the request body, so every retry with the key has to repeat it. */
  supersededOrderId: v.optional(v.string()),
});
export type CheckoutAttempt = v.InferOutput<typeof CheckoutAttemptSchema>;

const StoredCheckoutSchema = v.object({
  attempt: v.nullable(CheckoutAttemptSchema),
  /** Orders with an open outcome, and automatically refunded ones until the rider dismisses them. */
  trackedOrders: v.fallback(v.array(OrderResponseSchema.entries.order), []),
});
type StoredCheckout = v.InferOutput<typeof StoredCheckoutSchema>;

/** The fields that the server sets on an order when it accepts the order that supersedes it. */
const SUPERSEDED_FIELDS = {
  status: 'cancelled',
  failureReason: 'superseded',
  paymentInProgress: true,
} as const;

export function createCheckoutStore(secureStorage: KeyValueStorage) {
  return createPersistedStore<StoredCheckout>({
    storage: secureStorage,
    key: 'checkout',
    version: 1,
    schema: StoredCheckoutSchema,
    initialState: { attempt: null, trackedOrders: [] },
  });
}

function isAttemptFinished(
  { orderId, supersededOrderId }: CheckoutAttempt,
  { id, status }: Order,
): boolean {
  return (
    (id === orderId && status !== 'pending') ||
    (id === supersededOrderId && status === 'paid')
  );
}

/** The checkout state once the server has reported `order`. */
export function applyOrder(
  { attempt, trackedOrders }: StoredCheckout,
  order: Order,
): StoredCheckout {
  const supersededOrderId =
    attempt?.orderId === order.id ? attempt.supersededOrderId : undefined;
  const otherOrders = trackedOrders
    .filter(({ id }) => id !== order.id)
    .map(other =>
      other.id === supersededOrderId
        ? { ...other, ...SUPERSEDED_FIELDS }
        : other,
    );
  return {
    attempt: attempt && isAttemptFinished(attempt, order) ? null : attempt,
    trackedOrders:
      isOutcomeOpen(order) || findAutomaticRefund(order)
        ? [...otherOrders, order]
        : otherOrders,
  };
}
