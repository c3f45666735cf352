import {
  DataTypes,
  type CreationOptional,
  type Sequelize,
  type Transaction,
} from 'sequelize';
import type { Row } from '../../database/models/Row';
import type { ImportSummary } from '../import/ImportSummary';

const { BLOB, DATE, INTEGER, TEXT } = DataTypes;

export interface SnapshotRow extends Row<SnapshotRow> {
  id: CreationOptional<number>;
  sourceHash: string;
  summary: ImportSummary;
  status: 'active' | 'replaced' | 'rolled_back';
  importedAt: Date;
}

interface SnapshotChunkRow extends Row<SnapshotChunkRow> {
  snapshotId: number;
  fileName: string;
  chunkIndex: number;
  /** The uncompressed size of the whole file, in bytes. */
  fileSize: number;
  gzippedBytes: Buffer;
}

export function defineSnapshotModels(sequelize: Sequelize) {
  return {
    sequelize,
    snapshotRows: sequelize.define<SnapshotRow>('snapshot', {
      id: { type: INTEGER, primaryKey: true, autoIncrement: true },
      sourceHash: TEXT,
      summary: DataTypes.JSON,
      status: TEXT,
      importedAt: DATE,
    }),
    chunkRows: sequelize.define<SnapshotChunkRow>('snapshotChunk', {
      snapshotId: { type: INTEGER, primaryKey: true },
      fileName: { type: TEXT, primaryKey: true },
      chunkIndex: { type: INTEGER, primaryKey: true },
      fileSize: INTEGER,
      gzippedBytes: BLOB,
    }),
  };
}

export type SnapshotStore = ReturnType<typeof defineSnapshotModels> & {
  transaction?: Transaction;
};

/** A store whose transaction holds the import lock. Every write requires one. */
export type LockedSnapshotStore = Required<SnapshotStore>;
