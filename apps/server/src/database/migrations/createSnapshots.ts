import { defineSqlMigration } from '../defineSqlMigration';

export const createSnapshots = defineSqlMigration(
  'create-snapshots',
  `
  CREATE TABLE snapshots (
    id serial PRIMARY KEY,
    source_hash text NOT NULL,
    summary json NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'replaced', 'rolled_back')),
    imported_at timestamptz NOT NULL
  );
  CREATE UNIQUE INDEX one_active_snapshot ON snapshots (status) WHERE status = 'active';

  CREATE TABLE snapshot_chunks (
    snapshot_id integer REFERENCES snapshots ON DELETE CASCADE,
    file_name text,
    chunk_index integer,
    file_size integer NOT NULL,
    gzipped_bytes bytea NOT NULL,
    PRIMARY KEY (snapshot_id, file_name, chunk_index)
  );
  ALTER TABLE snapshot_chunks ALTER gzipped_bytes SET STORAGE EXTERNAL;
  `,
);
