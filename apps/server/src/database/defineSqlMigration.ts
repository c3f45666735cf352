import type { Migration } from './Migration';

/** For schema features that the query interface cannot express, such as triggers. */
export function defineSqlMigration(name: string, sql: string): Migration {
  return {
    name,
    up: ({ context: { queryInterface, transaction } }) =>
      queryInterface.sequelize.query(sql, { transaction }),
  };
}
