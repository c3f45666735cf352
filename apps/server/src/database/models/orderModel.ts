import type {
  Language,
  Order,
  OrderFailureReason,
  OrderItem,
  ValidityTerms,
} from '@taktline/core';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import type { Row } from './Row';

const { DATE, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

/** A copy of the product as it was sold, so that a tariff change alters no order. */
export type OrderLine = Omit<OrderItem, 'productName'> & ValidityTerms;

export interface OrderRow extends Row<OrderRow> {
  id: string;
  /** Null after account deletion or the retention period. */
  userId: string | null;
  /** Null after the retention period. */
  idempotencyKey: string | null;
  requestHash: string;
  status: Order['status'];
  failureReason: OrderFailureReason | null;
  lines: OrderLine[];
  voucherCode: string | null;
  subtotalCents: number;
  discountCents: number;
  totalCents: number;
  taxRate: number;
  currency: string;
  language: Language;
  timeZone: string;
  createRequestId: string;
  paymentId: string | null;
  approvalUrl: string | null;
  /** The capture marker: committed before PayPal is called, cleared once it has certainly not charged. */
  captureRequestId: string | null;
  captureStartedAt: Date | null;
  /** The time of the latest capture request. It outlives the marker. */
  captureAttemptedAt: Date | null;
  captureId: string | null;
  capturedCents: CreationOptional<number>;
  capturedCurrency: string | null;
  /** When the server learned that the capture had completed. */
  capturedAt: Date | null;
  /** The sum of pending and completed refunds, maintained by a trigger. */
  refundedCents: CreationOptional<number>;
  receiptNumber: string | null;
  createdAt: Date;
  expiresAt: Date;
  paidAt: Date | null;
  /** When reconciliation next checks the order; null when nothing is left to check. */
  nextAttemptAt: Date | null;
}

export function defineOrderModel(sequelize: Sequelize) {
  return sequelize.define<OrderRow>('order', {
    id: { type: UUID, primaryKey: true },
    userId: UUID,
    idempotencyKey: TEXT,
    requestHash: TEXT,
    status: TEXT,
    failureReason: TEXT,
    lines: JSONB,
    voucherCode: TEXT,
    subtotalCents: INTEGER,
    discountCents: INTEGER,
    totalCents: INTEGER,
    taxRate: DOUBLE,
    currency: TEXT,
    language: TEXT,
    timeZone: TEXT,
    createRequestId: UUID,
    paymentId: TEXT,
    approvalUrl: TEXT,
    captureRequestId: UUID,
    captureStartedAt: DATE,
    captureAttemptedAt: DATE,
    captureId: TEXT,
    capturedCents: INTEGER,
    capturedCurrency: TEXT,
    capturedAt: DATE,
    refundedCents: INTEGER,
    receiptNumber: TEXT,
    createdAt: DATE,
    expiresAt: DATE,
    paidAt: DATE,
    nextAttemptAt: DATE,
  });
}
