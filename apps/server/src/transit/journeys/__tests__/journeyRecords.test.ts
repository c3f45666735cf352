import polylineCodec from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { createTestPosition } from '../../../../../../dev/testing/createTestTables';
import { createTestPlanner } from './support/createTestPlanner';

test('zones counts the distinct zones passed, up to 6 for the network', async () => {
  const zoneIds = [1, 2, 1, 3, 4, 5, 6, 7, '', ''];
  const planner = await createTestPlanner(
    { RE: zoneIds.map((_, index) => `S${index} 08:0${index}`).join() },
    {
      stops: Object.fromEntries(
        zoneIds.map((zoneId, index) => [`S${index}`, { zone_id: zoneId }]),
      ),
    },
  );
  const countZones = (from, to) =>
    planner.planPage(from, to, '07:00').journeys[0].zones;
  expect([
    countZones('S0', 'S2'),
    countZones('S0', 'S5'),
    countZones('S0', 'S7'),
    countZones('S8', 'S9'),
  ]).toEqual([2, 5, 6, null]);
});

test('a zone that a trip crosses without a stop is not counted', async () => {
  const planner = await createTestPlanner(
    { RB: 'A 08:00, B 08:10, C 08:20', RE: 'A 09:00, C 09:15' },
    { stops: { A: { zone_id: 1 }, B: { zone_id: 2 }, C: { zone_id: 3 } } },
  );
  expect(
    planner.planPage('A', 'C', '07:00').journeys.map(({ zones }) => zones),
  ).toEqual([3, 2]);
});

test('a polyline follows the pass of the shape that the leg is on', async () => {
  const shapePoints = [
    [0, 0],
    [3000, 0],
    [6000, 0],
    [4500, 900],
    [3000, 0],
    [1500, 900],
    [0, 0],
  ].map(([east, north]) => createTestPosition(east, north));
  const planner = await createTestPlanner(
    { ring: 'A 08:00, B 08:05, C 08:10, B 08:15, A 08:20' },
    {
      trips: { ring: { shape_id: 'ring' } },
      shapes: shapePoints.map(({ lat, lon }, index) => ({
        shape_id: 'ring',
        shape_pt_lat: lat,
        shape_pt_lon: lon,
        shape_pt_sequence: index,
      })),
    },
  );
  const [{ legs }] = planner.planPage('B', 'A', '07:00').journeys;
  expect(polylineCodec.decode(legs[0].polyline)).toEqual(
    shapePoints
      .slice(4)
      .map(({ lat, lon }) => [expect.closeTo(lat, 4), expect.closeTo(lon, 4)]),
  );
});
