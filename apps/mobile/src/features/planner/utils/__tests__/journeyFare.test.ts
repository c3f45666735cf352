import { createTransferJourney } from '../../../../../../../dev/fakes/app/samples/sampleJourneys';
import {
  createSampleTicket,
  SAMPLE_PRODUCTS,
  SAMPLE_PURCHASE_TIME,
} from '../../../../../../../dev/fakes/app/samples/sampleTicketing';
import { getJourneyFare } from '../journeyFare';

const getFare = (zones, overrides) =>
  getJourneyFare(
    { ...createTransferJourney(), zones },
    {
      ...SAMPLE_PURCHASE_TIME,
      products: SAMPLE_PRODUCTS,
      tickets: [],
      directions: {},
      ...overrides,
    },
  );

test('the price is that of the cheapest adult ticket', () => {
  expect(getFare(1)).toMatchObject({ priceCents: 282, coverage: null });
});

test('an unknown zone count has no price and presets the whole network', () => {
  expect(getFare(null)).toMatchObject({
    priceCents: null,
    canBuy: true,
    trip: { zones: 6 },
  });
});

test('without products there is a fare hint only for a covering ticket', () => {
  const tickets = [createSampleTicket(-10, 600, { kind: 'day' })];
  expect(getFare(1, { products: [] })).toBeNull();
  expect(getFare(1, { products: [], tickets }).coverage.uncoveredMinutes).toBe(
    0,
  );
});
