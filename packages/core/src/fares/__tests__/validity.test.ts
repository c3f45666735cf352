import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateValidity, findValidityStartError, getTicketState } from '..';
import { DAY_MS, getLocalTime, HOUR_MS, MINUTE_MS } from '../../time';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const SINGLE = { kind: 'single', durationMinutes: null };
const DAY = { kind: 'day', durationMinutes: null };
const FOUR_HOURS = { kind: 'time', durationMinutes: 240 };
const CLOCK_CHANGES = [
  ['Europe/Berlin', '2027-03-28T01:00:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00:00Z'],
  ['America/Halifax', '2027-03-14T06:00:00Z'],
  ['America/Halifax', '2027-11-07T05:00:00Z'],
];

const offsetArbitrary = fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS });
const requestArbitrary = fc
  .tuple(
    fc.constantFrom(...CLOCK_CHANGES),
    offsetArbitrary,
    fc.option(offsetArbitrary),
  )
  .map(([[timeZone, instant], nowOffsetMs, startOffsetMs]) => ({
    timeZone,
    nowMs: Date.parse(instant) + nowOffsetMs,
    requestedStartMs:
      startOffsetMs === null ? null : Date.parse(instant) + startOffsetMs,
  }));

const createRequest = (now, start) => ({
  nowMs: Date.parse(now),
  requestedStartMs: start ? Date.parse(start) : null,
  timeZone: 'Europe/Berlin',
});

test.each([
  ['2027-01-08T23:59+01:00', '2027-01-09T03:00+01:00'],
  ['2027-01-09T00:55+01:00', '2027-01-09T03:00+01:00'],
  ['2027-01-09T02:59+01:00', '2027-01-09T03:00+01:00'],
  ['2027-01-09T03:00+01:00', '2027-01-10T03:00+01:00'],
  ['2027-03-27T03:00+01:00', '2027-03-28T03:00+02:00'],
  ['2027-03-28T01:59+01:00', '2027-03-28T03:00+02:00'],
  ['2027-10-31T02:30+02:00', '2027-10-31T03:00+01:00'],
  ['2027-10-31T02:30+01:00', '2027-10-31T03:00+01:00'],
])('a day ticket issued at %s ends at %s', (now, expectedEnd) => {
  expect(calculateValidity(DAY, createRequest(now))).toEqual({
    validFromMs: Date.parse(now),
    validToMs: Date.parse(expectedEnd),
  });
});

test.each([
  [
    'a single lasts 90 minutes by default',
    SINGLE,
    null,
    '08T10:00',
    '08T11:30',
  ],
  ['a chosen date starts at 03:00', DAY, '10T12:00', '10T03:00', '11T03:00'],
  [
    'the current service day means now',
    DAY,
    '08T18:00',
    '08T10:00',
    '09T03:00',
  ],
  [
    'a time ticket starts at the chosen time',
    FOUR_HOURS,
    '10T12:00',
    '10T12:00',
    '10T16:00',
  ],
  [
    'a passed start moves to the time of issue',
    FOUR_HOURS,
    '08T09:50',
    '08T10:00',
    '08T14:00',
  ],
])('%s', (_rule, product, start, expectedStart, expectedEnd) => {
  const createInstant = time => time && `2027-01-${time}+01:00`;
  const request = createRequest(
    createInstant('08T10:00'),
    createInstant(start),
  );
  expect(calculateValidity(product, request)).toEqual({
    validFromMs: Date.parse(createInstant(expectedStart)),
    validToMs: Date.parse(createInstant(expectedEnd)),
  });
});

test('a day ticket ends at the first 03:00 after its start around both clock changes', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      const { validFromMs, validToMs } = calculateValidity(DAY, request);
      let expectedMs = (Math.floor(validFromMs / HOUR_MS) + 1) * HOUR_MS;
      while (getLocalTime(expectedMs, request.timeZone).hours !== 3) {
        expectedMs += HOUR_MS;
      }
      expect(validFromMs).toBeGreaterThanOrEqual(request.nowMs);
      expect(validToMs).toBe(expectedMs);
    }),
  );
});

test('a time ticket keeps its full duration around both clock changes', () => {
  fc.assert(
    fc.property(requestArbitrary, request => {
      const { validFromMs, validToMs } = calculateValidity(FOUR_HOURS, request);
      expect(validFromMs).toBeGreaterThanOrEqual(request.nowMs);
      expect(validToMs - validFromMs).toBe(240 * MINUTE_MS);
    }),
  );
});

test.each([
  [SINGLE, null, null],
  [SINGLE, '2027-01-08T11:00+01:00', 'single_starts_now'],
  [DAY, '2027-01-08T03:00+01:00', null],
  [DAY, '2027-01-07T03:00+01:00', 'start_in_past'],
  [DAY, '2027-02-07T03:00+01:00', null],
  [DAY, '2027-02-08T03:00+01:00', 'start_too_far_ahead'],
  [FOUR_HOURS, '2027-01-08T02:59+01:00', 'start_in_past'],
  [FOUR_HOURS, '9999-01-01T00:00+01:00', 'start_too_far_ahead'],
])(
  'on 8 January, %o starting at %s gives error %s',
  (product, start, expected) => {
    const request = createRequest('2027-01-08T10:00+01:00', start);
    expect(findValidityStartError(product, request)).toBe(expected);
  },
);

test.each([
  ['07:59:59', null, 'upcoming'],
  ['08:00:00', null, 'valid'],
  ['09:30:00', null, 'valid'],
  ['09:30:01', null, 'expired'],
  ['08:30:00', '2027-01-08T07:00:00Z', 'expired'],
])(
  'at %s with revokedAt %s an 08:00 to 09:30 ticket is %s',
  (time, revokedAt, expected) => {
    const ticket = {
      validFrom: '2027-01-08T08:00:00Z',
      validTo: '2027-01-08T09:30:00Z',
      revokedAt,
    };
    expect(getTicketState(ticket, Date.parse(`2027-01-08T${time}Z`))).toBe(
      expected,
    );
  },
);
