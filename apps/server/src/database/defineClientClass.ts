import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

const KEEP_ALIVE_DELAY_MS = 30_000;
/** The SQLSTATE classes "connection exception" and "operator intervention". */
const UNAVAILABLE_STATE_PATTERN = /^(08|57)/;

const socketErrors = new WeakSet<Error>();

/**
 * The returned client destroys its socket when a query or the disconnect gets
 * no response within `timeoutMs`. pg's `query_timeout` keeps the socket, so a
 * pool would reuse the blocked connection.
 */
export function defineClientClass(timeoutMs: number): typeof pg.Client {
  return class extends pg.Client {
    private responseTimer: NodeJS.Timeout | undefined;

    constructor(config?: string | pg.ClientConfig) {
      super({
        ...(config as pg.ClientConfig),
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      });
      // Sequelize adds its listener a tick after connecting; an error within that tick would end the process.
      this.on('error', error => socketErrors.add(error));
      this.on('drain', () => clearTimeout(this.responseTimer));
      this.on('end', () => clearTimeout(this.responseTimer));
    }

    override query(...args: unknown[]) {
      this.restartResponseTimer();
      return Reflect.apply(super.query, this, args);
    }

    override end(...args: unknown[]) {
      this.restartResponseTimer();
      return Reflect.apply(super.end, this, args);
    }

    private restartResponseTimer(): void {
      clearTimeout(this.responseTimer);
      this.responseTimer = setTimeout(
        () =>
          this.connection.stream.destroy(
            new Error(`PostgreSQL did not respond within ${timeoutMs} ms`),
          ),
        timeoutMs,
      ).unref();
    }
  };
}

/** True if the connection failed, false if PostgreSQL refused the statement. */
export function isConnectionFailure(error: Error): boolean {
  const cause = error instanceof DatabaseError ? error.parent : error;
  return (
    cause instanceof ConnectionError ||
    socketErrors.has(cause) ||
    (cause instanceof pg.DatabaseError &&
      UNAVAILABLE_STATE_PATTERN.test(cause.code ?? ''))
  );
}
