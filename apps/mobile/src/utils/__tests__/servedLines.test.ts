import { affectsServedLines, mergeJourneyLines } from '../servedLines';

const createJourney = (lineId, stopIds) => ({
  legs: [
    { mode: 'walk' },
    { mode: 'tram', lineId, stopTimes: stopIds.map(stopId => ({ stopId })) },
  ],
});
const SERVED_LINES = mergeJourneyLines(
  [],
  [createJourney('T4', ['a', 'b']), createJourney('31', ['c', 'd'])],
);

test.each([
  ['a used line', 'T4', [], true],
  ['a used stop', null, ['c'], true],
  ['a used line at one of its used stops', 'T4', ['b'], true],
  ['the whole network', null, [], true],
  ['a used line at a stop used only with another line', 'T4', ['c'], false],
  ['another line at a used stop', 'T2', ['a'], false],
])(
  'an alert on %s (%s, %j) matches: %s',
  (_subject, lineId, stopIds, isMatch) => {
    expect(
      affectsServedLines(
        { informedEntities: [{ lineId, stopIds }] },
        SERVED_LINES,
      ),
    ).toBe(isMatch);
  },
);

test('a search at night keeps the lines found by day', () => {
  const lines = mergeJourneyLines(SERVED_LINES, [createJourney('N1', ['a'])]);
  expect(lines.map(line => line.lineId)).toEqual(['N1', 'T4', '31']);
});
