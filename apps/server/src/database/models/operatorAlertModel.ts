import { DataTypes, Op, type Sequelize } from 'sequelize';
import type { Translation } from '../../transit/alerts/AlertDefinition';
import type { Row } from './Row';

const { ARRAY, BOOLEAN, DATE, JSONB, TEXT } = DataTypes;

export interface OperatorAlertRow extends Row<OperatorAlertRow> {
  id: string;
  headers: Translation[];
  descriptions: Translation[];
  lineIds: string[];
  stopIds: string[];
  isNoService: boolean;
  startsAt: Date;
  /** Null means until further notice. */
  endsAt: Date | null;
  /** Set by `alert end`, which can also withdraw an alert before it starts. */
  withdrawnAt: Date | null;
}

export function defineOperatorAlertModel(sequelize: Sequelize) {
  return sequelize.define<OperatorAlertRow>('operatorAlert', {
    id: { type: TEXT, primaryKey: true },
    headers: JSONB,
    descriptions: JSONB,
    lineIds: ARRAY(TEXT),
    stopIds: ARRAY(TEXT),
    isNoService: BOOLEAN,
    startsAt: DATE,
    endsAt: DATE,
    withdrawnAt: DATE,
  });
}

export function getUnendedCondition(now: Date) {
  return {
    withdrawnAt: null,
    [Op.or]: [{ endsAt: null }, { endsAt: { [Op.gt]: now } }],
  };
}
