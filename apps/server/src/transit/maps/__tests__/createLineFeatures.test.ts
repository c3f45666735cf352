import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import { createLineFeatures } from '../createLineFeatures';

const STOP_POSITIONS = {
  A: [10, 50],
  B: [10.1, 50.1],
  C: [10.2, 50],
  D: [10.1, 50.2],
};
const { A, B, C, D } = STOP_POSITIONS;
const stops = Object.fromEntries(
  Object.entries(STOP_POSITIONS).map(([id, [lon, lat]]) => [
    id,
    { stop_lat: lat, stop_lon: lon },
  ]),
);

async function listPaths(tables, hasShape = false) {
  const { features } = createLineFeatures(
    (await compileTestSnapshot(tables)).timetable,
  );
  return features
    .filter(({ properties }) => properties.hasShape === hasShape)
    .map(feature => feature.geometry.coordinates);
}

test('without shapes a line runs from stop to stop, with its branches but without return trips and shortcuts', async () => {
  const schedules = {
    'T4-1': 'A 08:00, B 08:20, C 08:40',
    'T4-2': 'A 09:00, B 09:20, C 09:40',
    'T4-return': 'C 08:00, B 08:20, A 08:40',
    'T4-express': 'A 08:00, C 08:20',
    'T4-branch': 'A 10:00, B 10:20, D 10:40',
  };
  expect(await listPaths(createTestTables(schedules, { stops }))).toEqual([
    [A, B, C],
    [B, D],
  ]);
});

test('a line follows its shape, without redundant points', async () => {
  const tables = createTestTables(
    { 'T4-1': 'A 08:00, C 08:40' },
    { stops, trips: { 'T4-1': { shape_id: 'bend' } } },
  );
  const shapes = [A, [10.05, 50.05], B, C].map(([lon, lat], index) => ({
    shape_id: 'bend',
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index,
  }));
  expect(await listPaths({ ...tables, shapes }, true)).toEqual([[A, B, C]]);
});

test('a stop without coordinates is left out of the path', async () => {
  const tables = createTestTables(
    { 'T4-1': 'A 08:00, B 08:20, C 08:40' },
    { stops: { ...stops, B: { stop_lat: '', stop_lon: '' } } },
  );
  expect(await listPaths(tables)).toEqual([[A, C]]);
});
