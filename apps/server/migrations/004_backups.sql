CREATE TABLE backups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders a user's backups even when a server's clock is wrong.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('manual', 'daily')),
  created_at timestamptz NOT NULL,
  device_name text NOT NULL,
  size_bytes integer NOT NULL,
  counts jsonb NOT NULL,
  object_key text NOT NULL UNIQUE
);

CREATE INDEX ON backups (user_id);

CREATE TABLE backup_objects (
  object_key text PRIMARY KEY REFERENCES backups (object_key) ON DELETE CASCADE,
  document text NOT NULL
);
