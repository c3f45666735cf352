import {
  calculateCartTotals,
  calculateValidity,
  findValidityStartError,
  type CartTotals,
  type Product,
  type PurchaseTime,
  type ValidityPeriod,
} from '@taktline/core';
import type { CartLine, StoredCart } from '../../../store/cartStore';

export type PricedLine = { line: CartLine } & (
  | { errorCode: 'product_not_found'; product: null }
  | { errorCode: 'valid_from_invalid'; product: Product }
  | { errorCode: null; product: Product; validity: ValidityPeriod }
);

export interface PricedCart extends CartTotals {
  lines: PricedLine[];
  voucherCode: string | null;
}

function priceLine(
  line: CartLine,
  products: readonly Product[],
  purchaseTime: PurchaseTime,
): PricedLine {
  const product = products.find(({ id }) => id === line.productId);
  if (!product) {
    return { line, product: null, errorCode: 'product_not_found' };
  }
  const request = {
    ...purchaseTime,
    requestedStartMs: line.validFrom ? Date.parse(line.validFrom) : null,
  };
  return findValidityStartError(product, request)
    ? { line, product, errorCode: 'valid_from_invalid' }
    : {
        line,
        product,
        errorCode: null,
        validity: calculateValidity(product, request),
      };
}

/** Applies the server's rules to the cached products; the server prices the order again. */
export function priceCart(
  cart: Pick<StoredCart, 'lines' | 'voucher'>,
  products: readonly Product[],
  purchaseTime: PurchaseTime,
): PricedCart {
  const lines = cart.lines.map(line => priceLine(line, products, purchaseTime));
  const amounts = lines.map(({ line, product }) => ({
    quantity: line.quantity,
    unitPriceCents: product?.mobilePriceCents ?? 0,
  }));
  return {
    ...calculateCartTotals(amounts, cart.voucher),
    lines,
    voucherCode: cart.voucher?.code ?? null,
  };
}
