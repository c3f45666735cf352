import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { loadRegionConfig } from '../loadRegionConfig';

const directory = await mkdtemp(join(tmpdir(), 'taktline-region-'));
afterAll(() => rm(directory, { recursive: true }));

async function loadText(text) {
  const filePath = join(directory, 'region.json');
  await writeFile(filePath, text);
  return loadRegionConfig(filePath);
}

test('a BOM, CRLF, comments and a trailing comma are accepted, and paths resolve against the file', async () => {
  const text =
    '\uFEFF{\r\n// Comment\r\n"name": " A ", "gtfsSource": "https://feed.example/a.zip", "osmPath": "a.pbf",\r\n}';
  expect(await loadText(text)).toMatchObject({
    name: 'A',
    gtfsSource: 'https://feed.example/a.zip',
    osmPath: join(directory, 'a.pbf'),
  });
});

test.each([
  ['line 1: invalid JSON', ''],
  [
    'line 3: invalid JSON (CommaExpected)',
    '{\n"name": "A"\n"gtfsSource": "a"}',
  ],
  ['line 1: gtfsSource is required', '{"name": "A"}'],
  [
    'line 2: osmpath is not a known key',
    '{"name": "A", "gtfsSource": "a",\n"osmpath": "b"}',
  ],
  [
    'line 2: modeOverrides.0.linePattern: Expected a regular expression',
    '{"name": "A", "gtfsSource": "a",\n"modeOverrides": [{"linePattern": "(", "mode": "bus"}]}',
  ],
])('an error reads "region.json %s"', async (expectedMessage, text) => {
  await expect(loadText(text)).rejects.toThrow(
    `region.json ${expectedMessage}`,
  );
});
