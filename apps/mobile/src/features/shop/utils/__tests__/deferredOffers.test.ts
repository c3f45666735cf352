import { HOUR_MS } from '@taktline/core';
import { SAMPLE_PRODUCTS } from '../../../../../../../dev/fakes/app/samples/sampleTicketing';
import { getDeferredOffers, mergeDeferredPurchases } from '../deferredOffers';

const createPurchase = (startHours, productId = 'single-adult') => ({
  startMs: startHours * HOUR_MS,
  lines: [{ productId, quantity: 1 }],
});

test('a purchase is offered until 6 hours after boarding, unless its product is withdrawn', () => {
  const purchases = [
    createPurchase(-6),
    createPurchase(-5),
    createPurchase(1, 'withdrawn'),
  ];
  expect(getDeferredOffers(purchases, SAMPLE_PRODUCTS, 0)).toMatchObject([
    { purchase: purchases[1] },
  ]);
});

test('merging drops expired purchases and replaces one with the same start', () => {
  const storedPurchases = [-7, 1, 2].map(hours => createPurchase(hours));
  const addedPurchase = createPurchase(2, 'single-child');
  expect(mergeDeferredPurchases(storedPurchases, [addedPurchase], 0)).toEqual([
    createPurchase(1),
    addedPurchase,
  ]);
});
