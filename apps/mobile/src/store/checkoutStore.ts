import { OrderResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createPersistedStore } from './createPersistedStore';

const CheckoutAttemptSchema = v.object({
  idempotencyKey: v.string(),
  /** Null until the server has named the order that belongs to the key. */
  orderId: v.nullable(v.string()),
  /** Part of the request body, so every retry with the key has to repeat it. */
  supersededOrderId: v.optional(v.string()),
});
export type CheckoutAttempt = v.InferOutput<typeof CheckoutAttemptSchema>;

export function createCheckoutStore(secureStorage: KeyValueStorage) {
  return createPersistedStore({
    storage: secureStorage,
    key: 'checkout',
    version: 1,
    schema: v.object({
      attempt: v.nullable(CheckoutAttemptSchema),
      /** Orders with an open outcome, and automatically refunded ones until the rider dismisses them. */
      trackedOrders: v.array(OrderResponseSchema.entries.order),
    }),
    initialState: { attempt: null, trackedOrders: [] },
  });
}
