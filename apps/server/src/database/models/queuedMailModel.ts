import { DataTypes, type Sequelize } from 'sequelize';
import type { Row } from './Row';

const { DATE, TEXT, UUID } = DataTypes;

interface QueuedMailRow extends Row<QueuedMailRow> {
  id: string;
  recipient: string;
  subject: string;
  text: string;
  createdAt: Date;
  nextAttemptAt: Date;
}

export function defineQueuedMailModel(sequelize: Sequelize) {
  return sequelize.define<QueuedMailRow>('queuedMail', {
    id: { type: UUID, primaryKey: true },
    recipient: TEXT,
    subject: TEXT,
    text: TEXT,
    createdAt: DATE,
    nextAttemptAt: DATE,
  });
}
