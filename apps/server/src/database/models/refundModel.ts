import type { Refund } from '@taktline/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Row } from './Row';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export interface RefundRow extends Row<RefundRow> {
  id: string;
  orderId: string;
  captureId: string;
  ticketId: string | null;
  reason: Refund['reason'];
  amountCents: number;
  taxCents: number;
  currency: string;
  /** The `PayPal-Request-Id`. It changes only after PayPal has certainly not refunded. */
  requestId: string;
  paypalRefundId: string | null;
  lastError: string | null;
  createdAt: Date;
  completedAt: Date | null;
  nextAttemptAt: Date | null;
}

export function defineRefundModel(sequelize: Sequelize) {
  return sequelize.define<RefundRow>('refund', {
    id: { type: UUID, primaryKey: true },
    orderId: UUID,
    captureId: TEXT,
    ticketId: UUID,
    reason: TEXT,
    amountCents: INTEGER,
    taxCents: INTEGER,
    currency: TEXT,
    requestId: UUID,
    paypalRefundId: TEXT,
    lastError: TEXT,
    createdAt: DATE,
    completedAt: DATE,
    nextAttemptAt: DATE,
  });
}
