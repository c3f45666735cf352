import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { connectDatabase } from '../../apps/server/src/database/connectDatabase';
import type { RegionConfig } from '../../apps/server/src/region/regionConfigSchema';
import { formatImportSummary } from '../../apps/server/src/transit/import/ImportSummary';
import {
  importTimetable,
  type ImportContext,
} from '../../apps/server/src/transit/import/importTimetable';
import { loadImportSources } from '../../apps/server/src/transit/import/loadImportSources';
import { COMPILER_FILE_NAME } from '../../apps/server/src/transit/import/runCompilerProcess';
import { runWithImportLock } from '../../apps/server/src/transit/snapshot/runWithImportLock';
import { SNAPSHOT_FORMAT_VERSION } from '../../apps/server/src/transit/snapshot/Snapshot';
import { defineSnapshotModels } from '../../apps/server/src/transit/snapshot/snapshotModels';
import {
  activateSnapshotRow,
  listSnapshotRows,
} from '../../apps/server/src/transit/snapshot/snapshotRecords';

/** Activates the region whatever its dates. A change to the compiler's code counts as a change. */
export async function importRegionIfChanged(
  databaseUrl: string,
  region: RegionConfig,
  context: ImportContext,
): Promise<void> {
  const sources = await loadImportSources(region);
  const sourceHash = createHash('sha256')
    .update(sources.gtfsZip)
    .update(sources.osmPbf ?? '')
    .update(JSON.stringify([sources.options, SNAPSHOT_FORMAT_VERSION]))
    .update(await readFile(join(context.workerDirectory, COMPILER_FILE_NAME)))
    .digest('hex');
  const sequelize = await connectDatabase(databaseUrl);
  await runWithImportLock(defineSnapshotModels(sequelize), async store => {
    const storedRow = (await listSnapshotRows(store)).find(
      row => row.sourceHash === sourceHash,
    );
    if (storedRow) {
      await activateSnapshotRow(store, storedRow.id);
    } else {
      const { summary } = await importTimetable(store, sources, context, {
        force: true,
        sourceHash,
      });
      context.reportProgress(formatImportSummary(summary));
    }
  }).finally(() => sequelize.close());
}
