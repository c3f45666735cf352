import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { encodePmtiles } from '../../../dev/demo-region/tiles/encodePmtiles';
import { readTileArchive } from '../readTileArchive';

const directory = mkdtempSync(join(tmpdir(), 'taktline-tiles-'));
const tilesPath = join(directory, 'tiles.pmtiles');
const archive = await encodePmtiles(
  [{ zoom: 0, x: 0, y: 0, content: Buffer.from('tile') }],
  ['water'],
);

afterAll(() => rmSync(directory, { recursive: true }));

test('a complete archive is read', async () => {
  writeFileSync(tilesPath, archive);
  expect(archive.equals(await readTileArchive(tilesPath))).toBe(true);
});

test.each([
  ['the file is truncated', archive.subarray(0, -8)],
  ['expected a PMTiles archive of version 3', 'SQLite format 3'.padEnd(200)],
])('a defective archive is refused: %s', async (cause, content) => {
  writeFileSync(tilesPath, content);
  await expect(readTileArchive(tilesPath)).rejects.toThrow(
    `${tilesPath}: ${cause}`,
  );
});
