import { SECOND_MS } from '@taktline/core';
import type { HttpServer } from '../../http/HttpServer';
import { isUrlSource } from '../../region/regionConfigSchema';
import type { ServerContext } from '../../ServerContext';
import { startPolling } from '../../startPolling';
import type { ImportContext } from '../import/importTimetable';
import { recheckGtfsSource } from '../import/recheckGtfsSource';
import { recompileSnapshot } from './recompileSnapshot';
import { registerValidityMetric } from './registerValidityMetric';
import { readCompiledSnapshot } from './snapshotFiles';
import type { SnapshotHolder } from './SnapshotHolder';
import { defineSnapshotModels } from './snapshotModels';
import { findActiveSnapshotRow } from './snapshotRecords';

/** Loads the active snapshot, then follows the database and a `gtfsSource` URL until `app` closes. */
export async function watchActiveSnapshot(
  app: HttpServer,
  context: ServerContext,
  snapshots: SnapshotHolder,
): Promise<void> {
  const { logger, region, settings } = context;
  const store = defineSnapshotModels(context.sequelize);
  let loadedId: number | undefined;

  /** Returns the active snapshot's id if it has to be recompiled first. */
  async function loadActiveSnapshot(): Promise<number | undefined> {
    const row = await findActiveSnapshotRow(store);
    if (row && row.id !== loadedId) {
      const snapshot = await readCompiledSnapshot(store, row.id);
      if (!snapshot) {
        return row.id;
      }
      await snapshots.activateSnapshot(snapshot);
      loadedId = row.id;
      logger.info({ snapshotId: row.id }, 'timetable loaded');
    }
    return undefined;
  }

  function scheduleTask(
    taskName: string,
    intervalSeconds: number,
    runTask: (importContext: ImportContext) => Promise<void>,
  ): void {
    const reportProgress = (progress: string) =>
      logger.info({ progress }, taskName);
    const poller = startPolling(
      signal =>
        runTask({ ...context, signal, reportProgress }).catch(err => {
          if (!signal.aborted) {
            logger.error({ err }, `${taskName} failed`);
          }
        }),
      intervalSeconds * SECOND_MS,
    );
    app.addHook('onClose', poller.stopPolling);
  }

  registerValidityMetric(context, snapshots);
  app.addHook('onClose', () => snapshots.releaseSnapshot());
  if ((await loadActiveSnapshot()) === undefined && !snapshots.hasSnapshot()) {
    logger.warn('no timetable is active; run "timetable import"');
  }
  scheduleTask(
    'timetable synchronization',
    settings.TIMETABLE_POLL_SECONDS,
    async importContext => {
      const outdatedId = await loadActiveSnapshot();
      if (outdatedId !== undefined) {
        await recompileSnapshot(store, outdatedId, importContext);
        await loadActiveSnapshot();
      }
    },
  );
  if (isUrlSource(region.gtfsSource)) {
    scheduleTask(
      'gtfsSource recheck',
      settings.GTFS_RECHECK_SECONDS,
      importContext => recheckGtfsSource(store, region, importContext),
    );
  }
}
