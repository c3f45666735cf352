import {
  calculateValidity,
  formatInstant,
  type Passenger,
  type Product,
  type PurchaseTime,
  type TravelDirection,
} from '@taktline/core';
import type { CartLine } from '../../../store/cartStore';

/** The choices that become one cart line. */
export interface PurchaseDraft {
  product: Product;
  quantity: number;
  /** Null means "now". */
  requestedStartMs: number | null;
}

export function createCartLine(
  { product, quantity, requestedStartMs }: PurchaseDraft,
  direction: TravelDirection | null,
  purchaseTime: PurchaseTime,
): CartLine {
  const { validFromMs } = calculateValidity(product, {
    ...purchaseTime,
    requestedStartMs,
  });
  const validFrom =
    validFromMs > purchaseTime.nowMs ? formatInstant(validFromMs) : null;
  return {
    productId: product.id,
    quantity,
    validFrom,
    direction: product.kind === 'single' ? direction : null,
  };
}

/** The same ticket for `passenger`, if the tariff has one. */
export function findPassengerVariant(
  products: readonly Product[],
  product: Product,
  passenger: Passenger,
) {
  const variants = products.filter(
    other =>
      other.passenger === passenger &&
      other.kind === product.kind &&
      other.zones === product.zones &&
      other.durationMinutes === product.durationMinutes,
  );
  return (
    variants.find(other => other.names.en === product.names.en) ?? variants[0]
  );
}
