import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { createTestOsmPbf } from '../../../../../../dev/testing/createTestOsmPbf';
import {
  createTestPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';

const MAIN_STREET = {
  '0,0 400,0': { highway: 'residential', name: 'Main Street' },
};

async function compilePlaces(elements) {
  const osmPbf = createTestOsmPbf({ ...MAIN_STREET, ...elements });
  return (
    await compileTestSnapshot(createTestTables({ 'T-1': 'A 08:00, B 08:10' }), {
      osmPbf,
    })
  ).places;
}

function createAddress(houseNumber, city) {
  return {
    'addr:street': 'Main Street',
    'addr:housenumber': houseNumber,
    ...(city && { 'addr:city': city }),
  };
}

function describeStreets({ streets, addresses, localityNames }) {
  return streets.names.map((name, index) => {
    const houseNumbers = addresses.houseNumbers.slice(
      streets.addressOffsets[index],
      streets.addressOffsets[index + 1],
    );
    return `${name} (${localityNames[streets.localities[index]]}) ${houseNumbers.join(' ')}`.trim();
  });
}

test('addresses are grouped by street and city, once each and in natural order', async () => {
  const places = await compilePlaces({
    '10,9': createAddress('10', 'Aton'),
    '20,9': createAddress('2a;2b'),
    '8,8 12,8 12,12 8,8': createAddress('10', 'Aton'),
    '390,9': createAddress('10', 'Beton'),
  });
  expect(describeStreets(places)).toEqual([
    'Main Street (Aton) 2a 2b 10',
    'Main Street (Beton) 10',
  ]);
});

test('two streets of one name in one city differ by district', async () => {
  const places = await compilePlaces({
    '0,5000 400,5000': { highway: 'residential', name: 'Main Street' },
    '0,2000': { place: 'city', name: 'Aton' },
    '0,100': { place: 'suburb', name: 'South' },
    '0,5100': { place: 'suburb', name: 'North' },
  });
  expect(describeStreets(places)).toEqual([
    'Main Street (South, Aton)',
    'Main Street (North, Aton)',
  ]);
});

test('only stations inside the extract get a locality', async () => {
  const { stationLocalities, localityNames } = await compilePlaces({
    '0,900': { place: 'city', name: 'Aton' },
  });
  expect(Array.from(stationLocalities, index => localityNames[index])).toEqual([
    'Aton',
    '',
  ]);
});

test('a point of interest mapped twice appears once, at the center of its known nodes', async () => {
  const { pointsOfInterest, categoryNames } = await compilePlaces({
    '40,40 60,60': { building: 'yes', name: 'Clinic', wikidata: 'Q1' },
    '10,10 90,10 ? 90,90 10,90 10,10': { amenity: 'hospital', name: 'Clinic' },
    '5,5': { amenity: 'bench', name: 'Bench' },
    '? ?': { leisure: 'park', name: 'Outside' },
  });
  expect(pointsOfInterest).toMatchObject({
    names: ['Clinic'],
    isNotable: Uint8Array.of(1),
  });
  expect(pointsOfInterest.lats[0]).toBeCloseTo(
    createTestPosition(50, 50).lat,
    6,
  );
  expect(categoryNames).toEqual(['amenity=hospital']);
});
