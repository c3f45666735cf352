import type { VoucherTerms } from '@taktline/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Row } from './Row';

const { DATE, INTEGER, TEXT } = DataTypes;

export interface VoucherRow extends Row<VoucherRow>, VoucherTerms {
  /** Normalized by `normalizeVoucherCode`. */
  code: string;
  createdAt: Date;
  expiresAt: Date;
  redeemedAt: Date | null;
  revokedAt: Date | null;
}

export function defineVoucherModel(sequelize: Sequelize) {
  return sequelize.define<VoucherRow>('voucher', {
    code: { type: TEXT, primaryKey: true },
    type: TEXT,
    value: INTEGER,
    createdAt: DATE,
    expiresAt: DATE,
    redeemedAt: DATE,
    revokedAt: DATE,
  });
}
