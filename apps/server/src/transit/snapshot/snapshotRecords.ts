import type { CompiledSnapshot } from '../import/compilerMessages';
import type { ImportSources } from '../import/ImportSources';
import { writeCompiledSnapshot, writeSources } from './snapshotFiles';
import type {
  LockedSnapshotStore,
  SnapshotRow,
  SnapshotStore,
} from './snapshotModels';

const RETAINED_SNAPSHOT_COUNT = 5;
interface SnapshotContent extends CompiledSnapshot {
  sources: ImportSources;
  sourceHash: string;
  importedAt: Date;
}

/** Newest first. */
export function listSnapshotRows({
  snapshotRows,
  transaction,
}: SnapshotStore): Promise<SnapshotRow[]> {
  return snapshotRows.findAll({ order: [['id', 'DESC']], transaction });
}

export function findActiveSnapshotRow({
  snapshotRows,
  transaction,
}: SnapshotStore): Promise<SnapshotRow | null> {
  return snapshotRows.findOne({ where: { status: 'active' }, transaction });
}

export async function activateSnapshotRow(
  { snapshotRows, transaction }: LockedSnapshotStore,
  id: number,
): Promise<void> {
  await snapshotRows.update(
    { status: 'replaced' },
    { where: { status: 'active' }, transaction },
  );
  await snapshotRows.update(
    { status: 'active' },
    { where: { id }, transaction },
  );
}

/** Stores and activates a snapshot, prunes the oldest ones, and returns its id. */
export async function addActiveSnapshot(
  store: LockedSnapshotStore,
  { sources, bytes, sourceHash, summary, importedAt }: SnapshotContent,
): Promise<number> {
  const { snapshotRows, transaction } = store;
  const { id } = await snapshotRows.create(
    { sourceHash, summary, importedAt, status: 'replaced' },
    { transaction },
  );
  await writeSources(store, id, sources);
  await writeCompiledSnapshot(store, id, bytes);
  await activateSnapshotRow(store, id);
  // Rolled-back snapshots go first, so that they cannot displace the last good one.
  const prunedRows = (await listSnapshotRows(store))
    .sort(
      (first, second) =>
        Number(first.status === 'rolled_back') -
        Number(second.status === 'rolled_back'),
    )
    .slice(RETAINED_SNAPSHOT_COUNT);
  await snapshotRows.destroy({
    where: { id: prunedRows.map(row => row.id) },
    transaction,
  });
  return id;
}
