export default `
  CREATE TABLE runs (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    data TEXT NOT NULL
  );

  CREATE TABLE run_outputs (
    run_id TEXT PRIMARY KEY REFERENCES runs (id) ON DELETE CASCADE,
    dropped_bytes INTEGER NOT NULL,
    sealed_tail BLOB NOT NULL
  );
`;
