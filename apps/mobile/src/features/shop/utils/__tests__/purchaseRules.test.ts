import { HOUR_MS } from '@taktline/core';
import {
  SAMPLE_FARE_TRIP,
  SAMPLE_PRODUCTS,
  SAMPLE_PURCHASE_TIME,
} from '../../../../../../../dev/fakes/app/samples/sampleTicketing';
import {
  getSampleInstant,
  SAMPLE_TIME_MS,
} from '../../../../../../../dev/fakes/app/samples/sampleTime';
import { priceCart } from '../priceCart';
import { createCartLine } from '../purchaseDraft';
import { getTicketRecommendation } from '../ticketRecommendation';
import {
  findTripMismatch,
  getRemainingNightMinutes,
} from '../validityWarnings';

const DAY_TICKET = SAMPLE_PRODUCTS.find(({ id }) => id === 'day-adult');

test.each([
  ['the current service day is stored as now', 5, null],
  ['another date is stored as its 03:00', 30, '2027-01-08T02:00:00Z'],
])('%s', (_rule, hoursAhead, expected) => {
  const draft = {
    product: DAY_TICKET,
    quantity: 1,
    requestedStartMs: SAMPLE_TIME_MS + hoursAhead * HOUR_MS,
  };
  expect(createCartLine(draft, null, SAMPLE_PURCHASE_TIME).validFrom).toBe(
    expected,
  );
});

test.each([
  ['23:59', null],
  ['00:55', 125],
  ['02:59', 1],
  ['02:59:30', 1],
  ['03:00', null],
])('at %s the night warning has %s minutes', (time, expected) => {
  expect(
    getRemainingNightMinutes({
      ...SAMPLE_PURCHASE_TIME,
      nowMs: Date.parse(`2027-01-08T${time}+01:00`),
    }),
  ).toBe(expected);
});

test.each([
  [10, 30, null],
  [0, 29, 'endsBeforeArrival'],
  [11, 90, 'startsAfterBoarding'],
])(
  'validity from minute %i to %i for a trip from 10 to 30 gives %s',
  (start, end, expected) => {
    const validity = {
      validFromMs: Date.parse(getSampleInstant(start)),
      validToMs: Date.parse(getSampleInstant(end)),
    };
    expect(findTripMismatch(validity, SAMPLE_FARE_TRIP, SAMPLE_TIME_MS)).toBe(
      expected,
    );
  },
);

test('the cart marks a withdrawn product and a passed start date', () => {
  const lines = [
    { productId: 'single-adult', quantity: 2, validFrom: null },
    { productId: 'withdrawn', quantity: 1, validFrom: null },
    { productId: 'day-adult', quantity: 1, validFrom: '2027-01-06T02:00:00Z' },
  ];
  const cart = priceCart(
    { lines, voucher: null },
    SAMPLE_PRODUCTS,
    SAMPLE_PURCHASE_TIME,
  );
  expect(cart.lines.map(({ errorCode }) => errorCode)).toEqual([
    null,
    'product_not_found',
    'valid_from_invalid',
  ]);
});

test('a return single is deferred with the reverse direction', () => {
  const returnStartMs = SAMPLE_TIME_MS + 9 * HOUR_MS;
  const party = { passengerCounts: { adult: 2, child: 0 }, returnStartMs };
  expect(
    getTicketRecommendation(
      SAMPLE_FARE_TRIP,
      party,
      SAMPLE_PRODUCTS,
      SAMPLE_PURCHASE_TIME,
    ),
  ).toMatchObject({
    combination: { totalCents: 1128 },
    cartTotalCents: 564,
    cartLines: [
      {
        productId: 'single-adult',
        quantity: 2,
        direction: SAMPLE_FARE_TRIP.direction,
      },
    ],
    deferredPurchases: [
      {
        startMs: returnStartMs,
        lines: [{ quantity: 2, direction: { originIds: ['central'] } }],
      },
    ],
  });
});
