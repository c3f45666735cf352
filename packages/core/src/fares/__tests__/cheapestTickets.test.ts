import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateValidity,
  findCheapestTickets,
  findValidityStartError,
  getStartForPeriod,
} from '..';
import { MINUTE_MS } from '../../time';

const NOW_MS = Date.parse('2027-01-08T08:00:00+01:00');

const createProduct = (kind, mobilePriceCents, overrides) => ({
  kind,
  zones: 1,
  passenger: 'adult',
  durationMinutes: { single: 90, day: null, time: 240 }[kind],
  regularPriceCents: mobilePriceCents + 20,
  mobilePriceCents,
  ...overrides,
});
const createPeriod = (startMinutes, durationMinutes, originMs = NOW_MS) => ({
  startMs: originMs + startMinutes * MINUTE_MS,
  endMs: originMs + (startMinutes + durationMinutes) * MINUTE_MS,
});

function describeCheapestTickets(overrides) {
  const { lines, totalCents, saving } = findCheapestTickets({
    products: [
      createProduct('single', 300),
      createProduct('time', 500),
      createProduct('day', 700),
      createProduct('single', 150, { passenger: 'child' }),
      createProduct('day', 250, { passenger: 'child' }),
    ],
    zones: 1,
    passengerCounts: { adult: 1, child: 0 },
    outboundPeriod: createPeriod(3, 30),
    returnPeriod: null,
    nowMs: NOW_MS,
    timeZone: 'Europe/Berlin',
    ...overrides,
  });
  const lineTexts = lines.map(
    ({ quantity, product, isDeferred }) =>
      `${quantity} ${product.passenger} ${product.kind}${isDeferred ? ' later' : ''}`,
  );
  return `${lineTexts.join(' + ')} = ${totalCents}, ${saving.cents} below ${saving.baseline}`;
}

test.each([
  ['one way takes a single', {}, '1 adult single = 300, 20 below regular'],
  [
    'a quick return takes one time ticket',
    { returnPeriod: createPeriod(120, 30) },
    '1 adult time = 500, 100 below singles',
  ],
  [
    'a single never covers both directions',
    { returnPeriod: createPeriod(40, 30) },
    '1 adult time = 500, 100 below singles',
  ],
  [
    'a trip longer than a single takes a time ticket',
    { outboundPeriod: createPeriod(3, 100) },
    '1 adult time = 500, 20 below regular',
  ],
  [
    'a single that would end too soon is deferred',
    { outboundPeriod: createPeriod(80, 30) },
    '1 adult single later = 300, 20 below regular',
  ],
  [
    'a return single is priced in and deferred',
    {
      returnPeriod: createPeriod(540, 30),
      passengerCounts: { adult: 2, child: 3 },
    },
    '2 adult single + 2 adult single later + 3 child day = 1950, 150 below singles',
  ],
])('%s', (_rule, overrides, expected) => {
  expect(describeCheapestTickets(overrides)).toBe(expected);
});

test.each([
  ['now when boarding is near', createPeriod(30, 20), null],
  ['5 minutes before a later boarding', createPeriod(60, 20), 55],
  ['at boarding when it would not last otherwise', createPeriod(20, 238), 20],
])('a time ticket starts %s', (_rule, period, expectedMinutes) => {
  const startMs = getStartForPeriod(createProduct('time', 500), period, {
    nowMs: NOW_MS,
    timeZone: 'Europe/Berlin',
  });
  expect(startMs && (startMs - NOW_MS) / MINUTE_MS).toBe(expectedMinutes);
});

const searchArbitrary = fc
  .record({
    products: fc.array(
      fc
        .tuple(
          fc.constantFrom('single', 'day', 'time'),
          fc.integer({ min: 100, max: 900 }),
          fc.record({
            zones: fc.integer({ min: 1, max: 3 }),
            passenger: fc.constantFrom('adult', 'child'),
            durationMinutes: fc.constantFrom(60, 90, 240, 1440),
          }),
        )
        .map(args => createProduct(...args)),
      { minLength: 6, maxLength: 16 },
    ),
    zones: fc.integer({ min: 1, max: 2 }),
    passengerCounts: fc.record({ adult: fc.nat(3), child: fc.nat(3) }),
    now: fc.constantFrom(
      '2027-01-08T07:00:20Z',
      '2027-03-27T22:30Z',
      '2027-10-30T22:30Z',
    ),
    leadMinutes: fc.oneof(fc.nat(200), fc.nat(60_000)),
    tripMinutes: fc.integer({ min: 1, max: 130 }),
    stayMinutes: fc.option(fc.oneof(fc.nat(120), fc.nat(2000)), { freq: 3 }),
  })
  .map(({ now, leadMinutes, tripMinutes, stayMinutes, ...search }) => {
    const nowMs = Date.parse(now);
    const outboundPeriod = createPeriod(leadMinutes, tripMinutes, nowMs);
    const returnPeriod =
      stayMinutes === null
        ? null
        : createPeriod(stayMinutes, tripMinutes, outboundPeriod.endMs);
    return {
      ...search,
      nowMs,
      timeZone: 'Europe/Berlin',
      outboundPeriod,
      returnPeriod,
    };
  });

/** Tries every set of one or two tickets per passenger, each issued at the start of any trip. */
function findMinimumTotalCents(search) {
  const periods = [search.outboundPeriod, search.returnPeriod].filter(Boolean);
  const isCovering = (ticket, period) =>
    !period ||
    (ticket.validFromMs <= period.startMs && period.endMs <= ticket.validToMs);
  const calculatePassengerCents = passenger => {
    const tickets = search.products
      .filter(
        product =>
          product.passenger === passenger && product.zones >= search.zones,
      )
      .flatMap(product =>
        periods.map(({ startMs }) => ({
          ...product,
          ...calculateValidity(product, {
            ...search,
            nowMs: startMs,
            requestedStartMs: null,
          }),
        })),
      );
    const totals = tickets
      .filter(first => isCovering(first, periods[0]))
      .flatMap(first => [
        ...(!periods[1] ||
        (first.kind !== 'single' && isCovering(first, periods[1]))
          ? [first.mobilePriceCents]
          : []),
        ...tickets
          .filter(second => isCovering(second, periods[1]))
          .map(second => first.mobilePriceCents + second.mobilePriceCents),
      ]);
    return Math.min(...totals);
  };
  return Object.entries(search.passengerCounts)
    .flatMap(([passenger, count]) => Array(count).fill(passenger))
    .reduce((sum, passenger) => sum + calculatePassengerCents(passenger), 0);
}

test('the total equals that of an exhaustive search', () => {
  fc.assert(
    fc.property(searchArbitrary, search => {
      expect(findCheapestTickets(search)?.totalCents ?? Infinity).toBe(
        findMinimumTotalCents(search),
      );
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('every line offered now passes checkout and covers its trips', () => {
  fc.assert(
    fc.property(searchArbitrary, search => {
      const { outboundPeriod, returnPeriod } = search;
      const lines = findCheapestTickets(search)?.lines ?? [];
      for (const { product, requestedStartMs, scope } of lines.filter(
        line => !line.isDeferred,
      )) {
        const request = { ...search, requestedStartMs };
        const { validFromMs, validToMs } = calculateValidity(product, request);
        expect(findValidityStartError(product, request)).toBeNull();
        expect(product.kind === 'single' && scope !== 'outbound').toBe(false);
        expect(validFromMs).toBeLessThanOrEqual(
          (scope === 'return' ? returnPeriod : outboundPeriod).startMs,
        );
        expect(validToMs).toBeGreaterThanOrEqual(
          (scope === 'outbound' ? outboundPeriod : returnPeriod).endMs,
        );
      }
    }),
    { seed: 8, numRuns: 1000 },
  );
});
