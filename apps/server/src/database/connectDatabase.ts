import pg from 'pg';
import { Sequelize } from 'sequelize';
import { OperatorError } from '../OperatorError';
import { migrateDatabase } from './migrateDatabase';

const CONNECTION_TIMEOUT_MS = 5000;
const POOL_SIZE = 10;

/**
 * Sequelize adds its error listener a tick after connecting. A connection that
 * PostgreSQL terminates within that tick would otherwise end the process.
 */
class ClientWithErrorListener extends pg.Client {
  constructor(config: pg.ClientConfig) {
    super(config);
    this.on('error', () => {});
  }
}

export async function openConnectionPool(
  databaseUrl: string,
): Promise<Sequelize> {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    dialectModule: { ...pg, Client: ClientWithErrorListener },
    pool: { max: POOL_SIZE, acquire: 2 * CONNECTION_TIMEOUT_MS },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    // Timestamps are written explicitly from the injected clock.
    define: { underscored: true, timestamps: false },
  });
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    const { message, name } = error as Error;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || name}). Set DATABASE_URL to a running server, ` +
        'or start the local one and run "sudo -u postgres createuser --createdb $USER".',
    );
  }
  return sequelize;
}

/** Opens a connection pool and applies pending migrations. */
export async function connectDatabase(databaseUrl: string): Promise<Sequelize> {
  const sequelize = await openConnectionPool(databaseUrl);
  try {
    await migrateDatabase(sequelize);
  } catch (error) {
    await sequelize.close();
    throw error;
  }
  return sequelize;
}
