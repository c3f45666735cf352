import { expect, test } from 'vitest';
import {
  createStopPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import {
  createTransitFixture,
  getTime,
  START_DATE,
} from '../../realtime/__tests__/createTransitFixture';
import { findTripInstances } from '../../timetable/findTripInstances';
import { parseServiceDate } from '../../timetable/serviceDays';
import { findAlertIds } from '../findAlertIds';

const CENTRAL = { stop_name: 'Central', ...createStopPosition(0, 5000) };
const TABLES = createTestTables(
  {
    'T1-out': 'A 08:10, S1 08:20, B 08:30',
    'T1-back': 'B 08:40, S2 08:50, A 09:00',
    'B2-1': 'A 08:15, Forecourt 08:25, C 08:35',
  },
  {
    stops: {
      S: { ...CENTRAL, location_type: 1 },
      S1: { ...CENTRAL, parent_station: 'S' },
      S2: { ...CENTRAL, parent_station: 'S' },
      Entrance: { ...CENTRAL, parent_station: 'S', location_type: 2 },
      Forecourt: CENTRAL,
    },
    routes: {
      T1: { route_type: 0, agency_id: 'agency' },
      B2: { agency_id: 'buses' },
    },
    trips: { 'T1-out': { direction_id: 0 }, 'T1-back': { direction_id: 1 } },
  },
);

async function applyAlert(informedEntity, fields = {}) {
  const fixture = await createTransitFixture(TABLES);
  const counts = fixture.applyAlerts({
    id: 'works',
    informedEntity,
    headerText: { translation: [{ text: 'Works' }] },
    ...fields,
  });
  const describeMatches = (isMatch, query?) =>
    ['A', 'S', 'B']
      .flatMap(stopId => fixture.getDepartures(stopId, query).departures)
      .filter(isMatch)
      .map(({ tripId, stopId }) => `${tripId}@${stopId}`)
      .join(' ');
  return { fixture, counts, describeMatches };
}
const hasAlert = departure => departure.alertIds.includes('works');
const isCancelled = departure => departure.cancelled;

test.each([
  ['an agency', [{ agencyId: 'buses' }], 'B2-1@A B2-1@Forecourt'],
  ['a route', [{ routeId: 'B2' }], 'B2-1@A B2-1@Forecourt'],
  [
    'route type 0',
    [{ routeType: 0 }],
    'T1-out@A T1-out@S1 T1-back@S2 T1-back@B',
  ],
  ['direction 0', [{ routeId: 'T1', directionId: 0 }], 'T1-out@A T1-out@S1'],
  [
    'a trip',
    [{ trip: { tripId: 'T1-back', startDate: START_DATE } }],
    'T1-back@S2 T1-back@B',
  ],
  ['a platform', [{ stopId: 'S2' }], 'T1-back@S2'],
  [
    'a parent station without the stops merged into it',
    [{ stopId: 'S' }],
    'T1-out@S1 T1-back@S2',
  ],
  ['a route AND a stop', [{ routeId: 'T1', stopId: 'A' }], 'T1-out@A'],
  [
    'one entity OR another',
    [
      { routeId: 'T1', stopId: 'B' },
      { routeId: 'B2', stopId: 'A' },
    ],
    'B2-1@A T1-back@B',
  ],
  ['nothing for an unknown stop', [{ routeId: 'T1', stopId: 'X9' }], ''],
  ['nothing for an empty entity', [{}], ''],
])(
  'an alert selects, and NO_SERVICE closes, %s',
  async (_name, entities, expectedMatches) => {
    const { describeMatches } = await applyAlert(entities, {
      effect: 'NO_SERVICE',
    });
    expect(describeMatches(hasAlert)).toBe(expectedMatches);
    expect(describeMatches(isCancelled)).toBe(expectedMatches);
  },
);

test('no other effect closes anything', async () => {
  const { fixture } = await applyAlert([{ routeId: 'T1' }], {
    effect: 'REDUCED_SERVICE',
  });
  expect(fixture.getState().overlay.closures).toEqual([]);
});

test('a closed entrance informs its station and cancels nothing', async () => {
  const { describeMatches } = await applyAlert([{ stopId: 'Entrance' }], {
    effect: 'NO_SERVICE',
  });
  expect(describeMatches(hasAlert)).toBe('T1-out@S1 B2-1@Forecourt T1-back@S2');
  expect(describeMatches(isCancelled)).toBe('');
});

test("an open-ended alert about a trip does not close tomorrow's run", async () => {
  const { describeMatches } = await applyAlert(
    [{ trip: { tripId: 'T1-out' } }],
    { effect: 'NO_SERVICE' },
  );
  expect(describeMatches(isCancelled)).toBe('T1-out@A T1-out@S1');
  expect(
    describeMatches(isCancelled, { time: getTime('08:00', '2027-01-09') }),
  ).toBe('');
});

test('a departure must lie in a period, which includes its start and excludes its end', async () => {
  const activePeriod = [
    { start: getTime('08:10'), end: getTime('08:20') },
    { start: getTime('08:45') },
  ];
  const { describeMatches } = await applyAlert([{ routeId: 'T1' }], {
    activePeriod,
    effect: 'NO_SERVICE',
  });
  expect(describeMatches(hasAlert)).toBe('T1-out@A T1-back@S2');
  expect(describeMatches(isCancelled)).toBe('T1-out@A T1-back@S2');
});

test('closures outlast stale trip updates', async () => {
  const { fixture, describeMatches } = await applyAlert([{ stopId: 'B' }], {
    effect: 'NO_SERVICE',
  });
  fixture.applyTripUpdates({ trip: { tripId: 'T1-back' }, delay: 60 });
  expect(describeMatches(isCancelled)).toBe('T1-back@B');
  fixture.clock.time += 600;
  expect(describeMatches(isCancelled)).toBe('T1-back@B');
});

test.each([
  [
    'a stop where the rider alights',
    { stopId: 'B' },
    '08:30',
    '08:31',
    ['works'],
  ],
  ['a stop before the rider reaches it', { stopId: 'B' }, '08:10', '08:30', []],
  [
    'a stop that the rider passes through',
    { stopId: 'S' },
    '08:00',
    '09:00',
    [],
  ],
  ['the line during the leg', { routeId: 'T1' }, '08:12', '08:14', ['works']],
  ['the line after the leg', { routeId: 'T1' }, '08:31', '09:00', []],
])(
  'a leg is matched against an alert about %s',
  async (_name, entity, start, end, expectedIds) => {
    const { fixture } = await applyAlert([entity], {
      activePeriod: [{ start: getTime(start), end: getTime(end) }],
    });
    const { overlay, alertIndex } = fixture.getState();
    const [trip] = findTripInstances(
      fixture.timetable,
      overlay,
      'T1-out',
      parseServiceDate('2027-01-08'),
    );
    expect(findAlertIds(fixture.timetable, alertIndex, trip, [0, 2])).toEqual(
      expectedIds,
    );
  },
);

test('lineIds and stopIds are derived from the entities, and unknown ids are counted', async () => {
  const { fixture, counts } = await applyAlert([
    { routeId: 'T1', stopId: 'S1' },
    { trip: { tripId: 'B2-1' } },
    { routeId: 'X9' },
  ]);
  expect(fixture.getAlerts()).toMatchObject([
    {
      lineIds: ['T1', 'B2'],
      stopIds: ['S1'],
      stops: [{ id: 'S', name: 'Central' }],
      informedEntities: [
        { lineId: 'T1', stopIds: ['S', 'S1'] },
        { lineId: 'B2', stopIds: [] },
      ],
    },
  ]);
  expect(counts.informed_entity).toEqual({ matched: 2, unknown_entity: 1 });
});
