import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@taktline/core';
import type { HttpServer } from '../../http/HttpServer';
import { isUrlSource } from '../../region/regionConfigSchema';
import type { ServerContext } from '../../ServerContext';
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
  const abortController = new AbortController();
  const { signal } = abortController;
  const importContext = {
    ...context,
    signal,
    reportProgress: (step: string) =>
      logger.info({ step }, 'importing the timetable'),
  };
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

  async function synchronizeSnapshot(): Promise<void> {
    const outdatedId = await loadActiveSnapshot();
    if (outdatedId !== undefined) {
      await recompileSnapshot(store, outdatedId, importContext);
      await loadActiveSnapshot();
    }
  }

  async function repeatTask(
    name: string,
    intervalSeconds: number,
    runTask: () => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      await runTask().catch(
        err => signal.aborted || logger.error({ err }, `${name} failed`),
      );
      await setTimeout(intervalSeconds * SECOND_MS, undefined, {
        signal,
      }).catch(() => undefined);
    }
  }

  registerValidityMetric(context, snapshots);
  if ((await loadActiveSnapshot()) === undefined && !snapshots.hasSnapshot()) {
    logger.warn('no timetable is active; run "timetable import"');
  }
  const tasks = [
    repeatTask(
      'timetable synchronization',
      settings.TIMETABLE_POLL_SECONDS,
      synchronizeSnapshot,
    ),
    isUrlSource(region.gtfsSource) &&
      repeatTask('gtfsSource recheck', settings.GTFS_RECHECK_SECONDS, () =>
        recheckGtfsSource(store, region, importContext),
      ),
  ];
  app.addHook('onClose', async () => {
    abortController.abort();
    await Promise.all(tasks);
    await snapshots.releaseSnapshot();
  });
}
