import { expect, test } from 'vitest';
import { findTicketCoverage, getFareTrip } from '..';

const createInstant = time => `2027-01-08T${time}:00Z`;
const HOME_TO_WORK = {
  originIds: ['home', 'A'],
  destinationIds: ['work', 'B'],
};
const WORK_TO_HOME = {
  originIds: ['work', 'B'],
  destinationIds: ['home', 'A'],
};
const HOME_TO_GYM = { originIds: ['home', 'A'], destinationIds: ['gym', 'C'] };
const WALK = {
  mode: 'walk',
  plannedStart: createInstant('07:55'),
  plannedEnd: createInstant('08:00'),
};
const TRAM = {
  mode: 'tram',
  fromStopId: 'A',
  toStopId: 'B',
  plannedStart: createInstant('08:00'),
  plannedEnd: createInstant('08:30'),
};

const createJourney = overrides => ({
  from: { id: 'home' },
  to: { id: 'work' },
  zones: 2,
  legs: [WALK, TRAM, { ...WALK, plannedEnd: createInstant('08:45') }],
  ...overrides,
});

const createTicket = (start, end, overrides) => ({
  id: 'ticket',
  kind: 'time',
  passenger: 'adult',
  zones: 2,
  validFrom: createInstant(start),
  validTo: createInstant(end),
  revokedAt: null,
  ...overrides,
});

const findCoverage = (tickets, { direction, journey } = {}) =>
  findTicketCoverage({
    trip: getFareTrip(createJourney(journey)),
    tickets,
    directions: { ticket: direction },
    nowMs: Date.parse(createInstant('07:50')),
  });

test.each([
  ['walks need no ticket', [createTicket('08:00', '08:30')], 0],
  ['more zones cover fewer', [createTicket('07:00', '09:00', { zones: 3 })], 0],
  ['an early end is counted in minutes', [createTicket('07:00', '08:18')], 12],
  [
    'adjacent tickets add up',
    [createTicket('08:10', '09:00'), createTicket('07:00', '08:10')],
    0,
  ],
  [
    'a gap between tickets ends coverage',
    [createTicket('07:00', '08:10'), createTicket('08:11', '09:00')],
    20,
  ],
  [
    'a child ticket does not extend an adult ticket',
    [
      createTicket('07:00', '08:10'),
      createTicket('07:00', '09:00', { passenger: 'child' }),
    ],
    20,
  ],
  [
    'fewer zones do not cover',
    [createTicket('07:00', '09:00', { zones: 1 })],
    undefined,
  ],
  [
    'a start after boarding does not cover',
    [createTicket('08:01', '09:00')],
    undefined,
  ],
  [
    'a revoked ticket does not cover',
    [createTicket('07:00', '09:00', { revokedAt: createInstant('06:00') })],
    undefined,
  ],
])('08:00 to 08:30 in 2 zones: %s', (_rule, tickets, expectedMinutes) => {
  expect(findCoverage(tickets)?.uncoveredMinutes).toBe(expectedMinutes);
});

test.each([
  ['this direction', HOME_TO_WORK, true],
  [
    'this direction from another position',
    { ...HOME_TO_WORK, originIds: ['geo:1,2', 'A'] },
    true,
  ],
  ['the opposite direction', WORK_TO_HOME, false],
  ['another destination', HOME_TO_GYM, false],
  ['an unknown direction', undefined, false],
])('a single bought for %s (%j) covers: %s', (_name, direction, expected) => {
  const single = createTicket('07:40', '09:10', { kind: 'single' });
  expect(findCoverage([single], { direction }) !== null).toBe(expected);
});

test('a delay can move the arrival past the end of validity', () => {
  const journey = { legs: [{ ...TRAM, realtimeEnd: createInstant('08:37') }] };
  expect(
    findCoverage([createTicket('07:00', '08:32')], { journey })
      .uncoveredMinutes,
  ).toBe(5);
});

test('a ticket that starts between the planned and the predicted departure does not cover', () => {
  const journey = {
    legs: [{ ...TRAM, realtimeStart: createInstant('08:10') }],
  };
  expect(
    findCoverage([createTicket('08:05', '09:00')], { journey }),
  ).toBeNull();
});

test('only a network ticket covers an unknown zone count', () => {
  const findCoverageWithZones = zones =>
    findCoverage([createTicket('07:00', '09:00', { zones })], {
      journey: { zones: null },
    });
  expect(findCoverageWithZones(5)).toBeNull();
  expect(findCoverageWithZones(6).uncoveredMinutes).toBe(0);
});

test('a walk has no fare trip', () => {
  expect(getFareTrip(createJourney({ legs: [WALK] }))).toBeNull();
});
