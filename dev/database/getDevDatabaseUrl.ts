import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

/** Linux packages admit a local user without a password only on this socket. */
const SOCKET_DIRECTORY = '/var/run/postgresql';

export function getDevDatabaseUrl(): string {
  const query = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `?host=${SOCKET_DIRECTORY}`
    : '';
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/taktline_dev${query}`
  );
}
