import { DataTypes, type Sequelize } from 'sequelize';
import type { Row } from './Row';

const { DATE, INTEGER, TEXT } = DataTypes;

export interface SigningKeyRow extends Row<SigningKeyRow> {
  id: string;
  sequenceNumber: number;
  /** The `x` member of the Ed25519 JWK. */
  publicKey: string;
  /** PKCS #8 PEM, encrypted with `SERVER_SECRET`. */
  encryptedPrivateKey: string;
  createdAt: Date;
  activatesAt: Date;
}

export function defineSigningKeyModel(sequelize: Sequelize) {
  return sequelize.define<SigningKeyRow>('signingKey', {
    id: { type: TEXT, primaryKey: true },
    sequenceNumber: INTEGER,
    publicKey: TEXT,
    encryptedPrivateKey: TEXT,
    createdAt: DATE,
    activatesAt: DATE,
  });
}
