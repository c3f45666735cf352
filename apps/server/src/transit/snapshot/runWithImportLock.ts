import { setTimeout } from 'node:timers/promises';
import { QueryTypes } from 'sequelize';
import type { LockedSnapshotStore, SnapshotStore } from './snapshotModels';

const LOCK_RETRY_INTERVAL_MS = 500;

/**
 * Runs `runWrites` in one transaction while no other process imports or rolls
 * back. Polling for the lock keeps the wait abortable and holds no connection.
 */
export async function runWithImportLock<Result>(
  store: SnapshotStore,
  runWrites: (lockedStore: LockedSnapshotStore) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    const outcome = await store.sequelize.transaction(async transaction => {
      const [{ isLocked }] = await store.sequelize.query<{ isLocked: boolean }>(
        `SELECT pg_try_advisory_xact_lock(hashtext('taktline.import')) AS "isLocked"`,
        { type: QueryTypes.SELECT, transaction },
      );
      return isLocked && { result: await runWrites({ ...store, transaction }) };
    });
    if (outcome) {
      return outcome.result;
    }
    await setTimeout(LOCK_RETRY_INTERVAL_MS, undefined, { signal });
  }
}
