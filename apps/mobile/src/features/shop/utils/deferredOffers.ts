import { HOUR_MS, type Product } from '@taktline/core';
import type { DeferredPurchase } from '../../../store/cartStore';

/** A return trip can start well after the planned time. */
const OFFER_RETENTION_MS = 6 * HOUR_MS;

export interface DeferredOffer {
  purchase: DeferredPurchase;
  items: (Product & { quantity: number })[];
}

function isOfferActive({ startMs }: DeferredPurchase, nowMs: number): boolean {
  return nowMs < startMs + OFFER_RETENTION_MS;
}

/** An added purchase replaces a stored one with the same `startMs`. Expired ones are dropped. */
export function mergeDeferredPurchases(
  storedPurchases: DeferredPurchase[],
  addedPurchases: DeferredPurchase[],
  nowMs: number,
): DeferredPurchase[] {
  return storedPurchases
    .filter(
      purchase =>
        isOfferActive(purchase, nowMs) &&
        !addedPurchases.some(({ startMs }) => startMs === purchase.startMs),
    )
    .concat(addedPurchases);
}

export function getDeferredOffers(
  purchases: DeferredPurchase[],
  products: readonly Product[],
  nowMs: number,
): DeferredOffer[] {
  return purchases
    .filter(purchase => isOfferActive(purchase, nowMs))
    .map(purchase => ({
      purchase,
      items: purchase.lines.flatMap(({ productId, quantity }) =>
        products
          .filter(({ id }) => id === productId)
          .map(product => ({ ...product, quantity })),
      ),
    }))
    .filter(({ items }) => items.length > 0);
}
