import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allocateShares,
  calculateCartTotals,
  calculateListedDiscountPercent,
  calculateMobilePriceCents,
} from '..';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const priceArbitrary = fc.integer({ min: 1, max: 200_000 });
const linesArbitrary = fc.array(
  fc.record({
    unitPriceCents: priceArbitrary,
    quantity: fc.integer({ min: 1, max: 9 }),
  }),
  { maxLength: 12 },
);
const voucherArbitrary = fc.oneof(
  fc.constant(null),
  fc.record({ type: fc.constant('amount'), value: priceArbitrary }),
  fc.record({
    type: fc.constant('percent'),
    value: fc.integer({ min: 1, max: 100 }),
  }),
);

test.each([
  [300, 0.06, 282, 6],
  [500, 0.05, 475, 5],
  [175, 0.06, 165, 5],
  [110, 0.05, 105, 4],
  [250, 0, 250, 0],
  [0, 0.06, 0, 0],
])(
  '%i cents at rate %f cost %i cents and list %i%% off',
  (regularPriceCents, discountRate, mobilePriceCents, expectedPercent) => {
    expect(calculateMobilePriceCents(regularPriceCents, discountRate)).toBe(
      mobilePriceCents,
    );
    expect(
      calculateListedDiscountPercent({ regularPriceCents, mobilePriceCents }),
    ).toBe(expectedPercent);
  },
);

test('the mobile price equals exact decimal arithmetic rounded half up', () => {
  fc.assert(
    fc.property(priceArbitrary, fc.nat(600), (priceCents, basisPoints) => {
      const expected =
        (BigInt(priceCents) * BigInt(10_000 - basisPoints) + 5000n) / 10_000n;
      expect(calculateMobilePriceCents(priceCents, basisPoints / 10_000)).toBe(
        Number(expected),
      );
    }),
  );
});

test.each([
  [{ type: 'percent', value: 10 }, 57, 0],
  [{ type: 'percent', value: 100 }, 565, 0],
  [{ type: 'amount', value: 200 }, 200, 0],
  [{ type: 'amount', value: 1000 }, 565, 435],
])(
  'voucher %o takes %i cents off 565 and forfeits %i',
  (voucher, discountCents, forfeitedVoucherCents) => {
    expect(
      calculateCartTotals([{ unitPriceCents: 113, quantity: 5 }], voucher),
    ).toEqual({
      subtotalCents: 565,
      discountCents,
      totalCents: 565 - discountCents,
      forfeitedVoucherCents,
    });
  },
);

test('the total is the subtotal less the discount and never negative', () => {
  fc.assert(
    fc.property(linesArbitrary, voucherArbitrary, (lines, voucher) => {
      const totals = calculateCartTotals(lines, voucher);
      expect(totals.totalCents).toBeGreaterThanOrEqual(0);
      expect(totals.totalCents + totals.discountCents).toBe(
        totals.subtotalCents,
      );
      expect(Object.values(totals).every(Number.isInteger)).toBe(true);
    }),
  );
});

test('shares add up to the amount paid, are proportional and never exceed the unit price', () => {
  fc.assert(
    fc.property(linesArbitrary, voucherArbitrary, (lines, voucher) => {
      const { totalCents, subtotalCents } = calculateCartTotals(lines, voucher);
      const prices = lines.flatMap(line =>
        Array(line.quantity).fill(line.unitPriceCents),
      );
      const shares = allocateShares(totalCents, prices);
      const invalidShares = shares.filter(
        (share, index) =>
          share < 0 ||
          share > prices[index] ||
          Math.abs(share - (prices[index] * totalCents) / subtotalCents) >= 1,
      );
      expect(shares.reduce((sum, share) => sum + share, 0)).toBe(totalCents);
      expect(invalidShares).toEqual([]);
    }),
  );
});

test('free products get zero shares', () => {
  expect(allocateShares(0, [0, 0])).toEqual([0, 0]);
});
