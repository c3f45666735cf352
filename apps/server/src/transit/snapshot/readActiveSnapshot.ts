import type { Sequelize } from 'sequelize';
import type { Snapshot } from './Snapshot';
import { readCompiledSnapshot } from './snapshotFiles';
import { defineSnapshotModels } from './snapshotModels';
import { findActiveSnapshotRow } from './snapshotRecords';

/** Returns null unless a snapshot is active and compiled to this server's format version. */
export async function readActiveSnapshot(
  sequelize: Sequelize,
): Promise<Snapshot | null> {
  const store = defineSnapshotModels(sequelize);
  const row = await findActiveSnapshotRow(store);
  return row && readCompiledSnapshot(store, row.id);
}
