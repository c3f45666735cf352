import type { QueryInterface, Transaction } from 'sequelize';
import type { RunnableMigration } from 'umzug';

export type Migration = RunnableMigration<{
  queryInterface: QueryInterface;
  transaction: Transaction;
}>;
