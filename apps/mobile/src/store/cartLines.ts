import {
  isSameDirection,
  MAX_CART_LINES,
  MAX_ITEM_QUANTITY,
  type CartItem,
  type Order,
} from '@taktline/core';
import type { CartLine, StoredCart } from './cartStore';

function isSameItem(first: CartItem, second: CartItem): boolean {
  return (
    first.productId === second.productId && first.validFrom === second.validFrom
  );
}

export function getCartItems(lines: readonly CartItem[]): CartItem[] {
  return lines.map(({ productId, quantity, validFrom }) => ({
    productId,
    quantity,
    validFrom,
  }));
}

export function countUnits(lines: readonly CartItem[]): number {
  return lines.reduce((count, line) => count + line.quantity, 0);
}

function mergeLines(line: CartLine, addedLine: CartLine): CartLine {
  const hasOneDirection =
    line.direction &&
    addedLine.direction &&
    isSameDirection(line.direction, addedLine.direction);
  return {
    ...line,
    quantity: line.quantity + addedLine.quantity,
    direction: hasOneDirection ? line.direction : null,
  };
}

/** Null when the result would exceed `MAX_ITEM_QUANTITY` or `MAX_CART_LINES`. */
export function addCartLines(
  lines: CartLine[],
  addedLines: readonly CartLine[],
): CartLine[] | null {
  const mergedLines = addedLines.reduce(
    (result, addedLine) =>
      result.some(line => isSameItem(line, addedLine))
        ? result.map(line =>
            isSameItem(line, addedLine) ? mergeLines(line, addedLine) : line,
          )
        : [...result, addedLine],
    lines,
  );
  const isWithinLimits =
    mergedLines.length <= MAX_CART_LINES &&
    mergedLines.every(line => line.quantity <= MAX_ITEM_QUANTITY);
  return isWithinLimits ? mergedLines : null;
}

/** A `quantity` of 0 removes the line. */
export function setLineQuantity(
  lines: CartLine[],
  item: CartItem,
  quantity: number,
): CartLine[] {
  return lines
    .map(line => (isSameItem(line, item) ? { ...line, quantity } : line))
    .filter(line => line.quantity > 0);
}

/** Removes the units and the voucher of a paid order and keeps whatever was added since. */
export function removeOrderedUnits(cart: StoredCart, order: Order): StoredCart {
  if (cart.settledOrderId === order.id) {
    return cart;
  }
  const lines = cart.lines
    .map(line => ({
      ...line,
      quantity:
        line.quantity -
        countUnits(order.items.filter(item => isSameItem(item, line))),
    }))
    .filter(line => line.quantity > 0);
  const voucher =
    cart.voucher?.code === order.voucherCode ? null : cart.voucher;
  return { ...cart, lines, voucher, settledOrderId: order.id };
}
