import { addCartLines } from '../cartLines';

const OUTBOUND = { originIds: ['A'], destinationIds: ['B'] };
const INBOUND = { originIds: ['B'], destinationIds: ['A'] };
const LINE = {
  productId: 'single-adult',
  quantity: 4,
  validFrom: null,
  direction: OUTBOUND,
};

test('equal products with the same start share a line', () => {
  const laterLine = { ...LINE, validFrom: '2027-01-08T02:00:00Z' };
  expect(addCartLines([LINE], [LINE, laterLine])).toEqual([
    { ...LINE, quantity: 8 },
    laterLine,
  ]);
});

test('a line with units for two directions has no direction', () => {
  expect(
    addCartLines([LINE], [{ ...LINE, direction: INBOUND }])[0].direction,
  ).toBeNull();
});

test('more than 9 units or 20 lines are rejected', () => {
  const lines = Array.from({ length: 20 }, (_line, index) => ({
    ...LINE,
    productId: String(index),
  }));
  expect(addCartLines([LINE], [{ ...LINE, quantity: 5 }])).toHaveLength(1);
  expect(addCartLines([LINE], [{ ...LINE, quantity: 6 }])).toBeNull();
  expect(addCartLines([], lines)).toHaveLength(20);
  expect(addCartLines(lines, [LINE])).toBeNull();
});
