import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { loadRegionConfig } from '../../../apps/server/src/region/loadRegionConfig';
import { createReplicas } from '../geography/replicas';
import { listPairs, subtractPoints } from '../geography/vector';
import { getDemoRegionFile } from '../getDemoRegionFile';
import { createGtfsZip } from '../gtfs/createGtfsZip';
import { createLinkPatterns } from '../gtfs/createLinkPatterns';
import { createStopRows } from '../gtfs/createStopRows';
import { LINES } from '../network/lines';
import { createPatterns } from '../network/patterns';
import { STATIONS } from '../network/stations';
import { createHouses } from '../town/createHouses';
import { createStreets } from '../town/createStreets';
import { isNearRiver } from '../town/river';

describe('the network', () => {
  test('serves at least 150 distinct stations in five zones with 20 lines of four modes', () => {
    expect(STATIONS.length).toBeGreaterThanOrEqual(150);
    expect(
      new Set(LINES.flatMap(line => line.stations.map(({ id }) => id))).size,
    ).toBe(STATIONS.length);
    expect(new Set(STATIONS.map(({ zone }) => zone))).toEqual(
      new Set([1, 2, 3, 4, 5]),
    );
    expect(LINES.length).toBeGreaterThanOrEqual(20);
    expect(new Set(LINES.map(({ mode }) => mode)).size).toBe(4);
  });

  test('is octilinear on the grid', () => {
    const steps = LINES.flatMap(({ cells }) =>
      listPairs(cells).flatMap(([from, to]) => subtractPoints(to, from)),
    );
    expect(new Set(steps)).toEqual(new Set([-1, 0, 1]));
  });

  test('has distinct stops in each replica, and one line that joins the replicas', () => {
    const { patterns, platforms } = createPatterns();
    const replicas = createReplicas(3);
    const stopIds = replicas
      .flatMap(replica => createStopRows(platforms, replica))
      .map(row => row.stop_id);
    expect(new Set(stopIds).size).toBe(stopIds.length);
    const [{ stops }] = createLinkPatterns(patterns, replicas);
    expect(stops.map(({ platform }) => platform.id)).toEqual([
      'central-9',
      'r1-central-9',
      'r2-central-9',
    ]);
  });
});

describe('the streets', () => {
  const streets = createStreets();

  test('cross the river only on bridges', () => {
    const crossings = streets.filter(({ points }) =>
      points.some(point => isNearRiver(point, 0)),
    );
    expect(crossings.map(({ isBridge }) => isBridge)).toEqual(
      Array(5).fill(true),
    );
  });

  test('have unique addresses', () => {
    const addresses = createHouses(streets).map(
      house => `${house.streetName} ${house.houseNumber}, ${house.locality}`,
    );
    expect(new Set(addresses).size).toBe(addresses.length);
    expect(addresses).toContain('Mill Street 12, Alderton');
  });
});

test('concurrent calls get one region, whose timetable is reproducible from the local start date', async () => {
  const startTimeMs = Date.parse('2027-01-06T23:30:00Z');
  const regionFiles = await Promise.all(
    [1, 2].map(() => getDemoRegionFile({ startTimeMs })),
  );
  expect(regionFiles[1]).toBe(regionFiles[0]);
  const { gtfsSource } = await loadRegionConfig(regionFiles[0]);
  const expectedZip = await createGtfsZip('2027-01-07', createReplicas(1));
  expect(expectedZip.equals(await readFile(gtfsSource))).toBe(true);
});
