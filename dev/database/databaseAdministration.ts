import { randomUUID } from 'node:crypto';
import { QueryTypes, type Sequelize } from 'sequelize';
import { openConnectionPool } from '../../apps/server/src/database/connectDatabase';
import { getDevDatabaseUrl } from './getDevDatabaseUrl';

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

export async function runOnMaintenanceDatabase(
  databaseUrl: string,
  runStatements: (
    sequelize: Sequelize,
    databaseName: string,
  ) => Promise<unknown>,
): Promise<void> {
  const sequelize = await openConnectionPool(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  try {
    await runStatements(sequelize, new URL(databaseUrl).pathname.slice(1));
  } finally {
    await sequelize.close();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(
    databaseUrl,
    async (sequelize, databaseName) => {
      const rows = await sequelize.query(
        'SELECT 1 FROM pg_database WHERE datname = $1',
        { bind: [databaseName], type: QueryTypes.SELECT },
      );
      if (rows.length === 0) {
        await sequelize.getQueryInterface().createDatabase(databaseName);
      }
    },
  );
}

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `taktline_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  return {
    databaseUrl,
    dropDatabase: () =>
      runOnMaintenanceDatabase(databaseUrl, sequelize =>
        sequelize.query(`DROP DATABASE ${databaseName} WITH (FORCE)`),
      ),
  };
}
