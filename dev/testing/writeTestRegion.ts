import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestZip, type TestTables } from './testFeed';

/** Writes a feed and its region file to a temporary directory. `files` go beside them. */
export async function writeTestRegion(
  tables: TestTables,
  regionKeys: object = {},
  files: Record<string, Buffer | string> = {},
) {
  const directory = await mkdtemp(join(tmpdir(), 'taktline-region-'));
  const allFiles = {
    'gtfs.zip': await createTestZip(tables),
    'region.json': JSON.stringify(
      { name: 'Test region', gtfsSource: 'gtfs.zip', ...regionKeys },
      null,
      2,
    ),
    ...files,
  };
  for (const [fileName, content] of Object.entries(allFiles)) {
    await writeFile(join(directory, fileName), content);
  }
  return {
    regionFile: join(directory, 'region.json'),

    removeRegion: () => rm(directory, { recursive: true }),
  };
}
