import { QueryTypes, type Sequelize } from 'sequelize';

/** Terminates every other connection to the database of `sequelize`, and returns their count. */
export async function terminateConnections(
  sequelize: Sequelize,
): Promise<number> {
  const rows = await sequelize.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    { type: QueryTypes.SELECT },
  );
  return rows.length;
}
