import type { LocalizedText, Passenger, ProductKind } from '@taktline/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Row } from './Row';

const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export interface TicketRow extends Row<TicketRow> {
  id: string;
  orderId: string;
  unitIndex: number;
  userId: string | null;
  productId: string;
  productNames: LocalizedText;
  kind: ProductKind;
  passenger: Passenger;
  zones: number;
  holderName: string;
  validFrom: Date;
  validTo: Date;
  signingKeyId: string | null;
  barcodePayload: string;
  /** The ticket's share of the order's total. */
  priceCents: number;
  /** Its share of the voucher discount. */
  discountCents: number;
  /** Its share of the included tax. */
  taxCents: number;
  currency: string;
  timeZone: string;
  issuedAt: Date;
  revokedAt: Date | null;
}

export function defineTicketModel(sequelize: Sequelize) {
  return sequelize.define<TicketRow>('ticket', {
    id: { type: UUID, primaryKey: true },
    orderId: UUID,
    unitIndex: INTEGER,
    userId: UUID,
    productId: TEXT,
    productNames: JSONB,
    kind: TEXT,
    passenger: TEXT,
    zones: INTEGER,
    holderName: TEXT,
    validFrom: DATE,
    validTo: DATE,
    signingKeyId: TEXT,
    barcodePayload: TEXT,
    priceCents: INTEGER,
    discountCents: INTEGER,
    taxCents: INTEGER,
    currency: TEXT,
    timeZone: TEXT,
    issuedAt: DATE,
    revokedAt: DATE,
  });
}
