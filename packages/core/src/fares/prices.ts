export const MAX_MOBILE_DISCOUNT_RATE = 0.06;

const PARTS_PER_MILLION = 1_000_000;

/** Both arguments are non-negative integers. */
export function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** `discountRate` is a fraction such as 0.06, exact to six decimal places. */
export function calculateMobilePriceCents(
  regularPriceCents: number,
  discountRate: number,
): number {
  const discountParts = Math.round(discountRate * PARTS_PER_MILLION);
  return divideHalfUp(
    regularPriceCents * (PARTS_PER_MILLION - discountParts),
    PARTS_PER_MILLION,
  );
}

/** Rounds down, so the listed discount is never overstated. */
export function calculateListedDiscountPercent({
  regularPriceCents,
  mobilePriceCents,
}: {
  regularPriceCents: number;
  mobilePriceCents: number;
}): number {
  if (regularPriceCents === 0) {
    return 0;
  }
  return Math.floor(
    (100 * (regularPriceCents - mobilePriceCents)) / regularPriceCents,
  );
}
