import { PlacesResponseSchema } from '@taktline/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { createTestOsmPbf } from '../../../../../../dev/testing/createTestOsmPbf';
import {
  createStopPosition,
  createTestPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import { createPlaceIndex } from '../createPlaceIndex';
import { searchPlaces } from '../searchPlaces';

const createStop = (name, eastMeters, northMeters = 0) => ({
  stop_name: name,
  ...createStopPosition(eastMeters, northMeters),
});
const createAddress = (street, houseNumber, city = 'Altstett') => ({
  'addr:street': street,
  'addr:housenumber': houseNumber,
  'addr:city': city,
});
const tables = createTestTables(
  {
    'R1-1': 'hbf 08:00, busySchool 08:10, square 08:20',
    'B1-1':
      'quietSchool 08:00, peak 08:10, square 08:20, park 08:30, suburb 08:35, hbf 08:40',
  },
  {
    routes: { R1: { route_type: 2 } },
    stops: {
      hbf: createStop('Altstett, Hauptbahnhof', 100),
      square: createStop('Altstett, Bismarckplatz', 600),
      peak: createStop('Königstuhl', 900, 900),
      park: createStop('Tøyen Café', 0, 900),
      suburb: createStop('Neuenheim', 500, 900),
      busySchool: createStop('Schule', 1200),
      quietSchool: createStop('Schule', 20_000),
      unserved: createStop('Depot', 300, 300),
    },
  },
);
const osmPbf = createTestOsmPbf({
  '0,0 1000,0 20100,0': { highway: 'residential' },
  '0,50': { place: 'town', name: 'Altstett' },
  '20000,50': { place: 'village', name: 'Eppdorf' },
  '10,10': createAddress('Hauptstraße', '10'),
  '20,10': createAddress('Hauptstraße', '100'),
  '30,10': createAddress('Hauptstraße', '22a'),
  '40,10': createAddress('Hauptstraße', '22 B'),
  '45,10': createAddress('Hauptstraße', '10/1'),
  '20020,10': createAddress('Hauptstraße', '10c', 'Eppdorf'),
  '50,10': createAddress('Hauptstraße', '31-35'),
  '20010,10': createAddress('Hauptstraße', '100', 'Eppdorf'),
  '10,200': createAddress('Karl Johans gate', '22'),
  '10,400': createAddress('Straße des 17. Juni', '17'),
  '20,400': createAddress('Straße des 17. Juni', '5'),
  '610,20': { place: 'square', name: 'Bismarckplatz' },
  '700,500': {
    historic: 'castle',
    name: 'Altes Schloss',
    'name:en': 'Old Castle',
  },
  '700,700': { tourism: 'attraction', name: 'Det kongelige slott' },
  '700,800': { building: 'yes', name: 'Operaen', int_name: 'City Opera House' },
  '300,700 320,700': {
    highway: 'footway',
    indoor: 'yes',
    name: 'Exit Opera House',
  },
  '800,500': { shop: 'bakery', name: 'Schulers Backstube' },
});
const index = createPlaceIndex(await compileTestSnapshot(tables, { osmPbf }));
const findPlaces = (text, options = {}) =>
  searchPlaces(index, { text, ...options });
const findNames = (text, options?) =>
  findPlaces(text, options).map(place => place.name);

test.each([
  [
    'Königstuhl',
    ['KÖNIGSTUHL', 'koenigstuhl', 'konigstuhl', 'Ko\u0308nigstuhl'],
  ],
  ['Tøyen Café', ['toyen cafe', 'Toeyen Cafe', 'café töyen']],
  ['Altes Schloss', ['altes schloß', '  Schloss,  altes ']],
  [
    'Altstett, Hauptbahnhof',
    ['Altstett Hbf', 'hbf. altstett', 'Altstett Hauptbhf'],
  ],
  [
    'Hauptstraße 100',
    [
      'Hauptstr. 100',
      'Haupt Straße 100',
      'hauptstrasse 100',
      '100 Hauptstraße',
      'Hauptstr.100',
    ],
  ],
  ['Karl Johans gate 22', ['22 Karl Johansgate', 'karl johans gt. 22']],
])('every spelling of "%s" gives equal results', (name, spellings) => {
  expect(findNames(name)[0]).toBe(name);
  for (const spelling of spellings) {
    expect({ spelling, places: findPlaces(spelling) }).toEqual({
      spelling,
      places: findPlaces(name),
    });
  }
});

test.each([
  'Königstuhl',
  'Neuenheim',
  'Bismarckplatz',
  'Hauptstraße',
  'Karl Johans gate',
])('every prefix of "%s" finds it', name => {
  const prefixes = [...name]
    .map((_, length) => name.slice(0, length + 1))
    .slice(1);
  expect(
    prefixes.filter(
      prefix => !findNames(prefix).some(foundName => foundName.includes(name)),
    ),
  ).toEqual([]);
});

test.each([
  'Königstuhl',
  'Neuenheim',
  'Bismarckplatz',
  'Hauptstraße',
  'Hauptbahnhof',
])('every single typo in "%s" gives it as the first result', name => {
  const typos = [...name].flatMap((letter, editIndex) => {
    const [head, tail] = [name.slice(0, editIndex), name.slice(editIndex + 1)];
    return [
      head + tail,
      `${head}x${tail}`,
      `${head}x${letter}${tail}`,
      head + tail.slice(0, 1) + letter + tail.slice(1),
    ];
  });
  expect(typos.filter(typo => !findNames(typo)[0]?.includes(name))).toEqual([]);
});

test.each([
  ['a typo in an incomplete word', 'bsimarc', 'Altstett, Bismarckplatz'],
  ['a typo beside a house number', 'Haubtstr 100', 'Hauptstraße 100'],
  ['a typo that forms a digraph', 'Aloes', 'Altes Schloss'],
  ['joined words', 'altesschloss', 'Altes Schloss'],
  ['a split word', 'König Stuhl', 'Königstuhl'],
  ['a definite form', 'slottet', 'Det kongelige slott'],
  ['a name that an indoor way repeats', 'opera house', 'Operaen'],
  ['a translated name', 'old castle', 'Altes Schloss'],
  [
    'a postal address',
    'Hauptstraße 10, 69117 Altstett, Germany',
    'Hauptstraße 10',
  ],
  ['a house letter', 'Hauptstr. 22b', 'Hauptstraße 22 B'],
  ['a separate house letter', 'Hauptstr. 22 A', 'Hauptstraße 22a'],
  ['a house number with a slash', 'Hauptstr. 10/1', 'Hauptstraße 10/1'],
  [
    'a house letter that only a smaller town has',
    'Hauptstr. 10c',
    'Hauptstraße 10c',
  ],
  ['a house number within a range', 'Hauptstr. 33', 'Hauptstraße 31-35'],
  ['a house number opposite a range', 'Hauptstr. 32', 'Hauptstraße'],
  [
    "a number in the street's name",
    'Straße des 17. Juni',
    'Straße des 17. Juni',
  ],
  [
    'a house number on a numbered street',
    'Straße des 17. Juni 5',
    'Straße des 17. Juni 5',
  ],
])('the first result fits %s', (_name, text, expectedName) => {
  expect(findNames(text)[0]).toBe(expectedName);
});

test('a house number without its letter lists each entrance', () => {
  expect(findNames('Hauptstraße 22').slice(0, 2)).toEqual(
    expect.arrayContaining(['Hauptstraße 22a', 'Hauptstraße 22 B']),
  );
});

test('text match ranks first, then importance', () => {
  expect(findPlaces('Schule')).toMatchObject([
    { id: 'busySchool' },
    { id: 'quietSchool' },
    { type: 'poi' },
  ]);
  expect(findNames('Schulers')[0]).toBe('Schulers Backstube');
});

test('nearness and a named locality decide between equal names', () => {
  const position = createTestPosition(20_000);
  expect(findPlaces('Schule', { position })[0].id).toBe('quietSchool');
  expect(findPlaces('Hauptstr. 100').map(place => place.locality)).toEqual([
    'Altstett',
    'Eppdorf',
  ]);
  expect(findPlaces('Hauptstr. 100', { position })[0].locality).toBe('Eppdorf');
  expect(findPlaces('Eppdorf Hauptstr. 100')[0].locality).toBe('Eppdorf');
});

test('a stop has its locality and modes, and an address the position of its house', () => {
  expect(findPlaces('Hbf')[0]).toMatchObject({
    id: 'hbf',
    type: 'stop',
    locality: 'Altstett',
    modes: ['bus', 'regional'],
  });
  const [address] = findPlaces('Hauptstraße 100');
  expect(address).toMatchObject({ type: 'address', modes: [] });
  expect(address.lon).toBeCloseTo(createTestPosition(20, 10).lon, 5);
});

test('the type filter keeps stops only, and a stop without service is not found', () => {
  expect(findNames('Haupt', { type: 'stop' })).toEqual([
    'Altstett, Hauptbahnhof',
  ]);
  expect(findNames('Depot')).toEqual([]);
});

test('any text gives a valid list of at most ten distinct places', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('a', 's', 'Haupt', 'str.', '22', 'b', '-'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(
      fc.array(wordArbitrary, { maxLength: 40, size: 'max' }),
      words => {
        const { places } = v.parse(PlacesResponseSchema, {
          places: findPlaces(words.join(' ')),
        });
        expect(new Set(places.map(place => place.id)).size).toBe(
          Math.min(places.length, 10),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
