import { compileSnapshot } from '../../apps/server/src/transit/import/compileSnapshot';
import type { ImportOptions } from '../../apps/server/src/transit/import/ImportSources';
import { encodeTables, type TestTables } from './testFeed';

/** Runs the production compiler in this thread, without a zip file or a database. */
export async function compileTestSnapshot(
  tables: TestTables,
  {
    osmPbf = null,
    ...options
  }: Partial<ImportOptions> & { osmPbf?: Buffer | null } = {},
) {
  const { snapshot, summary } = await compileSnapshot(
    new Map(
      encodeTables(tables).map(([fileName, bytes]) => [
        fileName,
        () => [bytes],
      ]),
    ),
    { osmPbf, options: { modeOverrides: [], zonePolygons: null, ...options } },
    () => undefined,
  );
  return { ...snapshot, summary };
}
