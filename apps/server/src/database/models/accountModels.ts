import { DataTypes, type NonAttribute, type Sequelize } from 'sequelize';
import type { Row } from './Row';

const { DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export interface UserRow extends Row<UserRow> {
  id: string;
  email: string;
  /** Empty until the rider has entered a name. */
  name: string;
  birthDate: string | null;
  createdAt: Date;
}

export interface SessionRow extends Row<SessionRow> {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
  /** Present when the query includes it. */
  user: NonAttribute<UserRow>;
}

interface SignInCodeRow extends Row<SignInCodeRow> {
  emailHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export function defineAccountModels(sequelize: Sequelize) {
  const User = sequelize.define<UserRow>('user', {
    id: { type: UUID, primaryKey: true },
    email: TEXT,
    name: TEXT,
    birthDate: DATEONLY,
    createdAt: DATE,
  });
  const Session = sequelize.define<SessionRow>('session', {
    tokenHash: { type: TEXT, primaryKey: true },
    userId: UUID,
    expiresAt: DATE,
  });
  Session.belongsTo(User, { foreignKey: 'userId' });
  const SignInCode = sequelize.define<SignInCodeRow>('signInCode', {
    emailHash: { type: TEXT, primaryKey: true },
    codeHash: TEXT,
    attemptCount: INTEGER,
    expiresAt: DATE,
  });
  return { User, Session, SignInCode };
}
