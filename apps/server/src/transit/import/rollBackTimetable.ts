import { OperatorError } from '../../OperatorError';
import type {
  LockedSnapshotStore,
  SnapshotRow,
} from '../snapshot/snapshotModels';
import {
  activateSnapshotRow,
  listSnapshotRows,
} from '../snapshot/snapshotRecords';
import { findReplacementProblem } from './replacementRules';

interface RollbackOptions {
  /** Defaults to the newest earlier timetable that was not rolled back. */
  targetId?: string;
  force?: boolean;
  timeMs: number;
}

/** Returns the timetable that is active afterwards. */
export async function rollBackTimetable(
  store: LockedSnapshotStore,
  { targetId, force, timeMs }: RollbackOptions,
): Promise<SnapshotRow> {
  const rows = await listSnapshotRows(store);
  const activeRow = rows.find(row => row.status === 'active');
  if (!activeRow) {
    throw new OperatorError('No timetable has been imported.');
  }
  const targetRow = rows.find(({ id, status }) =>
    targetId === undefined
      ? id < activeRow.id && status === 'replaced'
      : String(id) === targetId,
  );
  if (!targetRow) {
    throw new OperatorError(
      `There is no timetable ${targetId ?? `before timetable ${activeRow.id}`}; see "timetable list".`,
    );
  }
  const problem =
    !force &&
    findReplacementProblem(targetRow.summary, activeRow.summary, timeMs);
  if (problem) {
    throw new OperatorError(
      `Timetable ${targetRow.id} ${problem}, so timetable ${activeRow.id} stays active. --force overrides this.`,
    );
  }
  await activeRow.update(
    { status: 'rolled_back' },
    { transaction: store.transaction },
  );
  await activateSnapshotRow(store, targetRow.id);
  return targetRow;
}
