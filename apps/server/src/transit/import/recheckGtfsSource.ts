import type { RegionConfig } from '../../region/regionConfigSchema';
import { runWithImportLock } from '../snapshot/runWithImportLock';
import type { SnapshotStore } from '../snapshot/snapshotModels';
import { listSnapshotRows } from '../snapshot/snapshotRecords';
import { formatImportSummary } from './ImportSummary';
import {
  hashFeed,
  importTimetable,
  type ImportContext,
} from './importTimetable';
import { loadImportSources } from './loadImportSources';

/** Imports the feed unless it is the active one or was rolled back. */
export function recheckGtfsSource(
  store: SnapshotStore,
  region: RegionConfig,
  context: ImportContext,
): Promise<void> {
  return runWithImportLock(
    store,
    async lockedStore => {
      // Downloading under the lock keeps an older download from replacing a newer one.
      const sources = await loadImportSources(region, context.signal);
      const sourceHash = hashFeed(sources);
      const rows = await listSnapshotRows(lockedStore);
      if (
        !rows.some(
          row => row.sourceHash === sourceHash && row.status !== 'replaced',
        )
      ) {
        const { summary } = await importTimetable(
          lockedStore,
          sources,
          context,
          { sourceHash },
        );
        context.reportProgress(formatImportSummary(summary));
      }
    },
    context.signal,
  );
}
