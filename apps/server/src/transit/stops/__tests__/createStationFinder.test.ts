import { getBounds } from '@taktline/core';
import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import {
  createStopPosition,
  createTestPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import { getString } from '../../timetable/stringTable';
import { createStationFinder } from '../createStationFinder';

const cityStops = Array.from({ length: 225 }, (_, index) => [
  `City${index}`,
  createStopPosition(200 * (index % 15), 200 * Math.floor(index / 15)),
]);
const cityRoute = cityStops.map(([stopId]) => `${stopId} 08:00`).join(', ');
const snapshot = await compileTestSnapshot(
  createTestTables(
    {
      'B1-1': cityRoute,
      'B1-2': cityRoute,
      'B1-3': cityRoute,
      'R1-1': 'City112 08:00, City0 08:05',
      'B2-1': 'Village 08:00, Unlocated 08:10, City0 09:00',
    },
    {
      stops: {
        ...Object.fromEntries(cityStops),
        Village: createStopPosition(30_000),
        Unserved: createStopPosition(10),
        Unlocated: { stop_lat: '', stop_lon: '' },
      },
      routes: { R1: { route_type: 2 } },
    },
  ),
);
const finder = createStationFinder(snapshot);
const getName = stationIndex =>
  getString(snapshot.timetable.stations.names, stationIndex);
const findNearestNames = (...meters) =>
  finder.findNearestStations(createTestPosition(...meters)).map(getName);
const findNamesUpTo = (...meters) =>
  finder
    .findStationsInBounds(
      getBounds([createTestPosition(-50, -50), createTestPosition(...meters)]),
    )
    .map(getName);

test('the ten nearest served stations come in order of distance', () => {
  const names = findNearestNames(50, 20);
  expect(names).toHaveLength(10);
  expect(names.slice(0, 3)).toEqual(['City0', 'City1', 'City15']);
});

test('no station is near beyond 5 km', () => {
  expect(findNearestNames(25_100, 0)).toEqual(['Village']);
  expect(findNearestNames(24_900, 0)).toEqual([]);
});

test('a small area holds all its served stations', () => {
  expect(findNamesUpTo(250, 250).sort()).toEqual([
    'City0',
    'City1',
    'City15',
    'City16',
  ]);
});

test('a large area holds 100 stations, the most important first, and keeps a remote minor one', () => {
  const names = findNamesUpTo(40_000, 40_000);
  expect(names).toHaveLength(100);
  expect(names[0]).toBe('City112');
  expect(names.at(-1)).toBe('Village');
});

test('zooming in keeps the stations that were visible', () => {
  const westNames = findNamesUpTo(40_000, 40_000).filter(
    name => Number(name.slice('City'.length)) % 15 <= 10,
  );
  expect(westNames.length).toBeGreaterThan(50);
  expect(findNamesUpTo(2050, 40_000)).toEqual(
    expect.arrayContaining(westNames),
  );
});
