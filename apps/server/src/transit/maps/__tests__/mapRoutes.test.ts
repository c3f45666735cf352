import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getMapFileKey, getMapFileName } from '@taktline/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevServer } from '../../../../../../dev/startDevServer';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import {
  createStopPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import { writeTestRegion } from '../../../../../../dev/testing/writeTestRegion';
import { createTimetableFiles } from '../createTimetableFiles';
import { inspectMapFile } from '../inspectMapFile';
import { loadOperatorMaps } from '../loadOperatorMaps';

const PDF = '%PDF-1.4\nday\n%%EOF\n';
const PNG = Buffer.from('\x89PNG\r\nplan IEND', 'latin1');
const createChild = (eastMeters, fields) => ({
  stop_name: 'Central',
  parent_station: 'central',
  ...createStopPosition(eastMeters, 9000),
  ...fields,
});
const TABLES = createTestTables(
  {
    'T4-1': 'A 08:00, p10 08:10, B 08:20',
    'T4-2': 'A 09:00, p10 09:10, C 09:20',
    'T4-3': 'A 10:00, p10 10:10, C 10:20',
    '31-1': 'p2 08:00, A 08:10',
    '31-2': 'A 08:00, arrivals 08:10',
  },
  {
    stops: {
      central: {
        stop_name: 'Central',
        location_type: 1,
        ...createStopPosition(0, 9000),
      },
      p2: createChild(10, { platform_code: '2', wheelchair_boarding: 2 }),
      p10: createChild(20, { platform_code: '10', wheelchair_boarding: 1 }),
      arrivals: createChild(30, {}),
      unused: createChild(40, { platform_code: '1' }),
      west: createChild(-30, { stop_name: 'West exit', location_type: 2 }),
      east: createChild(60, { location_type: 2 }),
    },
    trips: { '31-1': { trip_headsign: 'Airport' } },
  },
);

let region, server;
const getJson = async path => (await server.app.inject(path)).json();
const getPath = fileName => join(dirname(region.regionFile), fileName);

beforeAll(async () => {
  region = await writeTestRegion(
    TABLES,
    {
      networkMaps: [
        { id: '../day', name: 'Day', path: 'day map.PDF' },
        { id: 'night', name: 'Night', path: 'missing.pdf' },
      ],
      stationPlans: [
        { stopId: 'p2', path: 'plan.png' },
        { stopId: 'A', path: 'truncated.pdf' },
      ],
    },
    {
      'day map.PDF': PDF,
      'plan.png': PNG,
      'truncated.pdf': '%PDF-1.4',
      'page.pdf': '<html>',
    },
  );
  server = await startDevServer({
    regionFile: region.regionFile,
    startTimeMs: Date.parse('2027-01-07T07:00:00Z'),
    environment: { LOG_LEVEL: 'silent' },
  });
});

afterAll(async () => {
  await server.close();
  await region.removeRegion();
});

test('a station plan lists the used platforms in natural order, with their lines, and the entrances', async () => {
  const { stop } = await getJson('/stops/p10');
  const { plan } = await getJson(stop.stationPlanUrl);
  expect(plan.platforms).toMatchObject([
    {
      platform: '2',
      stepFree: false,
      lines: [{ line: '31', destinations: ['Airport'] }],
    },
    {
      platform: '10',
      stepFree: true,
      lines: [{ line: 'T4', destinations: ['C', 'B'] }],
    },
    { platform: null, stepFree: null, lines: [] },
  ]);
  expect(plan.entrances.map(({ name }) => name)).toEqual(['West exit', null]);
  expect((await getJson('/stops/unknown/plan')).error.code).toBe(
    'stop_not_found',
  );
});

test("an operator's plan applies to the whole station, and a defective one leaves the drawn plan", async () => {
  const response = await server.app.inject(
    (await getJson('/stops/central/plan')).plan.fileUrl,
  );
  expect(response.headers['content-type']).toBe('image/png');
  expect(response.rawPayload).toEqual(PNG);
  expect((await getJson('/stops/A/plan')).plan).toMatchObject({
    fileUrl: null,
    platforms: [{ stopId: 'A' }],
  });
});

test('a network map is served as immutable, and a missing one stays listed but answers 404', async () => {
  const [day, night] = (await getJson('/region')).networkMaps;
  const response = await server.app.inject(day.url);
  expect(response.body).toBe(PDF);
  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': expect.stringContaining('immutable'),
  });
  for (const url of [
    night.url,
    '/maps/region.json',
    '/maps/..%2Fregion.json',
  ]) {
    expect((await getJson(url)).error.code).toBe('map_file_not_found');
  }
});

test('changed content gives a network map a new URL under the same key', async () => {
  await writeFile(getPath('new.pdf'), PDF.replace('day', 'new'));
  const { networkMaps } = await loadOperatorMaps({
    region: {
      networkMaps: [{ id: '../day', path: getPath('new.pdf') }],
      stationPlans: [],
    },
  });
  const [previousName, nextName] = [
    (await getJson('/region')).networkMaps[0],
    networkMaps[0],
  ].map(({ url }) => getMapFileName(url));
  expect(nextName).not.toBe(previousName);
  expect(getMapFileKey(nextName)).toBe(getMapFileKey(previousName));
});

test.each([
  ['missing.pdf', 'ENOENT'],
  ['truncated.pdf', 'the file is truncated'],
  ['page.pdf', 'expected a PDF, PNG or JPEG file'],
])('the error for %s names the file and the cause', async (fileName, cause) => {
  await expect(inspectMapFile(getPath(fileName))).rejects.toThrow(
    `${fileName}: ${cause}`,
  );
});

test('the offline files hold every line and the same stops as /stops, with and without compression', async () => {
  const { linesUrl, stopsUrl } = await getJson('/region');
  const { features } = await (await fetch(server.apiUrl + linesUrl)).json();
  const lineNames = new Set(features.map(({ properties }) => properties.line));
  expect([...lineNames]).toEqual(['T4', '31']);
  expect(await getJson(stopsUrl)).toEqual(
    await getJson('/stops?bbox=-180,-90,180,90'),
  );
});

test("the offline files' URLs depend on the timetable alone", async () => {
  const getUrls = async tables =>
    createTimetableFiles(await compileTestSnapshot(tables)).urls;
  const { linesUrl, stopsUrl } = await getJson('/region');
  expect(await getUrls(TABLES)).toEqual({ linesUrl, stopsUrl });
  const renamedStops = TABLES.stops.map(stop =>
    stop.stop_id === 'B' ? { ...stop, stop_name: 'Bridge' } : stop,
  );
  expect((await getUrls({ ...TABLES, stops: renamedStops })).stopsUrl).not.toBe(
    stopsUrl,
  );
});
