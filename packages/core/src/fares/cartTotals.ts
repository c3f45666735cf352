import type { VoucherTerms } from '../ticketing';
import { divideHalfUp } from './prices';

export interface CartTotals {
  subtotalCents: number;
  /** Never exceeds `subtotalCents`. */
  discountCents: number;
  totalCents: number;
  /** The part of an amount voucher that exceeds the subtotal. */
  forfeitedVoucherCents: number;
}

function calculateVoucherValueCents(
  subtotalCents: number,
  { type, value }: VoucherTerms,
): number {
  return type === 'amount' ? value : divideHalfUp(subtotalCents * value, 100);
}

export function calculateCartTotals(
  lines: readonly { unitPriceCents: number; quantity: number }[],
  voucher: VoucherTerms | null,
): CartTotals {
  const subtotalCents = lines.reduce(
    (sumCents, line) => sumCents + line.unitPriceCents * line.quantity,
    0,
  );
  const voucherCents = voucher
    ? calculateVoucherValueCents(subtotalCents, voucher)
    : 0;
  const discountCents = Math.min(voucherCents, subtotalCents);
  return {
    subtotalCents,
    discountCents,
    totalCents: subtotalCents - discountCents,
    forfeitedVoucherCents: voucherCents - discountCents,
  };
}

/**
 * Splits `totalCents` in proportion to `unitPricesCents`, one share per entry.
 * Rounding the running sum makes the shares add up exactly and keeps each
 * within one cent of its exact value.
 */
export function allocateShares(
  totalCents: number,
  unitPricesCents: readonly number[],
): number[] {
  const subtotalCents = unitPricesCents.reduce((sum, price) => sum + price, 0);
  const scaleToTotal = (cents: number) =>
    subtotalCents === 0 ? 0 : divideHalfUp(cents * totalCents, subtotalCents);
  let runningCents = 0;
  return unitPricesCents.map(priceCents => {
    runningCents += priceCents;
    return scaleToTotal(runningCents) - scaleToTotal(runningCents - priceCents);
  });
}
