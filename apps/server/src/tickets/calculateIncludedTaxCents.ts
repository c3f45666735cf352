import { divideHalfUp } from '@taktline/core';

const RATE_SCALE = 1_000_000;

/** The tax contained in `grossCents`, rounded half up. */
export function calculateIncludedTaxCents(
  grossCents: number,
  taxRate: number,
): number {
  const scaledRate = Math.round(taxRate * RATE_SCALE);
  return divideHalfUp(grossCents * scaledRate, RATE_SCALE + scaledRate);
}
