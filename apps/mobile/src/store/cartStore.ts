import {
  CartItemSchema,
  TravelDirectionSchema,
  VoucherTermsSchema,
} from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createPersistedStore } from './createPersistedStore';

const CartLineSchema = v.object({
  ...CartItemSchema.entries,
  /** Set when every unit of the line was added for the same journey direction. */
  direction: v.nullable(TravelDirectionSchema),
});
export type CartLine = v.InferOutput<typeof CartLineSchema>;

const DeferredPurchaseSchema = v.object({
  lines: v.array(CartLineSchema),
  /** The boarding time of the trip for which `lines` are offered. */
  startMs: v.number(),
});
export type DeferredPurchase = v.InferOutput<typeof DeferredPurchaseSchema>;

const StoredCartSchema = v.object({
  lines: v.array(CartLineSchema),
  voucher: v.nullable(
    v.object({ code: v.string(), ...VoucherTermsSchema.entries }),
  ),
  deferredPurchases: v.array(DeferredPurchaseSchema),
  /** The last order whose lines were removed, so that a repeat after a crash removes nothing. */
  settledOrderId: v.nullable(v.string()),
});
export type StoredCart = v.InferOutput<typeof StoredCartSchema>;

export function createCartStore(storage: KeyValueStorage) {
  return createPersistedStore({
    storage,
    key: 'cart',
    version: 1,
    schema: StoredCartSchema,
    initialState: {
      lines: [],
      voucher: null,
      deferredPurchases: [],
      settledOrderId: null,
    },
  });
}
