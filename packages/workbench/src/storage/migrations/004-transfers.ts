export default `
  CREATE TABLE transfers (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL
  );

  CREATE TABLE transfer_entries (
    transfer_id TEXT NOT NULL REFERENCES transfers (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (transfer_id, position)
  );
`;
