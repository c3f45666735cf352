import { DataTypes } from 'sequelize';
import type { Migration } from '../Migration';

const { ARRAY, BOOLEAN, DATE, JSONB, TEXT } = DataTypes;

export const createOperatorAlerts: Migration = {
  name: 'create-operator-alerts',
  up: ({ context: { queryInterface, transaction } }) =>
    queryInterface.createTable(
      'operator_alerts',
      {
        id: { type: TEXT, primaryKey: true },
        headers: { type: JSONB, allowNull: false },
        descriptions: { type: JSONB, allowNull: false },
        line_ids: { type: ARRAY(TEXT), allowNull: false },
        stop_ids: { type: ARRAY(TEXT), allowNull: false },
        is_no_service: { type: BOOLEAN, allowNull: false },
        starts_at: { type: DATE, allowNull: false },
        ends_at: DATE,
        withdrawn_at: DATE,
      },
      { transaction },
    ),
};
