export default `
  CREATE TABLE records (
    workspace_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    data TEXT,
    PRIMARY KEY (workspace_id, id),
    CHECK ((deleted_at IS NULL) <> (data IS NULL))
  );

  CREATE TABLE local_values (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
`;
