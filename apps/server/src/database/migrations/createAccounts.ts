import { defineSqlMigration } from '../defineSqlMigration';

export const createAccounts = defineSqlMigration(
  'create-accounts',
  `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text NOT NULL,
    birth_date date,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE sign_in_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  -- The layout that rate-limiter-flexible expects.
  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  CREATE TABLE queued_mails (
    id uuid PRIMARY KEY,
    recipient text NOT NULL REFERENCES users (email) ON DELETE CASCADE,
    subject text NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
  );
  CREATE INDEX ON queued_mails (next_attempt_at);
  `,
);
