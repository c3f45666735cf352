import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { MIGRATIONS } from './migrations';

/** Umzug's SequelizeStorage cannot join a transaction. */
function createMigrationStorage(
  sequelize: Sequelize,
  transaction: Transaction,
): UmzugStorage {
  const runStatement = async (sql: string, name: string) => {
    await sequelize.query(sql, { bind: [name], transaction });
  };
  return {
    async executed() {
      await sequelize.query(
        'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
        { transaction },
      );
      const rows = await sequelize.query<{ name: string }>(
        'SELECT name FROM migrations',
        { type: QueryTypes.SELECT, transaction },
      );
      return rows.map(row => row.name);
    },
    logMigration: ({ name }) =>
      runStatement('INSERT INTO migrations VALUES ($1)', name),
    unlogMigration: ({ name }) =>
      runStatement('DELETE FROM migrations WHERE name = $1', name),
  };
}

/** Applies all pending migrations in one transaction, under a lock shared by all instances. */
export function migrateDatabase(sequelize: Sequelize): Promise<void> {
  return sequelize.transaction(async transaction => {
    await sequelize.query(
      "SELECT pg_advisory_xact_lock(hashtext('taktline.migrations'))",
      { transaction },
    );
    await new Umzug({
      migrations: MIGRATIONS,
      context: { queryInterface: sequelize.getQueryInterface(), transaction },
      storage: createMigrationStorage(sequelize, transaction),
      logger: undefined,
    }).up();
  });
}
