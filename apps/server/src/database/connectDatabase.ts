import { HOUR_MS } from '@taktline/core';
import pg from 'pg';
import { Sequelize } from 'sequelize';
import { OperatorError } from '../OperatorError';
import { defineClientClass } from './defineClientClass';
import { migrateDatabase } from './migrateDatabase';

export const CONNECTION_TIMEOUT_MS = 5000;
const POOL_SIZE = 10;
/** PostgreSQL releases the locks of an unreachable host after a minute, instead of two hours. */
const KEEP_ALIVE_SQL =
  'SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 10; SET tcp_keepalives_count = 3';

/** The default `queryTimeoutMs` suits migrations and operator commands. */
export async function openConnectionPool(
  databaseUrl: string,
  queryTimeoutMs = HOUR_MS,
): Promise<Sequelize> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    dialectModule: { ...pg, Client: defineClientClass(queryTimeoutMs) },
    pool: { max: POOL_SIZE, acquire: 2 * CONNECTION_TIMEOUT_MS },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    hooks: {
      async afterConnect(client) {
        await (client as pg.Client).query(KEEP_ALIVE_SQL);
      },
    },
    // Timestamps are written explicitly from the injected clock.
    define: { underscored: true, timestamps: false },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    const { message, name } = error as Error;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || name}). Set DATABASE_URL to an existing database and a valid login, ` +
        'or start the local server and run "sudo -u postgres createuser --createdb $USER".',
    );
  }
  return sequelize;
}

/** Applies pending migrations, which `queryTimeoutMs` does not limit, and opens a connection pool. */
export async function connectDatabase(
  databaseUrl: string,
  queryTimeoutMs?: number,
): Promise<Sequelize> {
  const migrationPool = await openConnectionPool(databaseUrl);
  await migrateDatabase(migrationPool).finally(() => migrationPool.close());
  return openConnectionPool(databaseUrl, queryTimeoutMs);
}
