export default `
  CREATE TABLE editor_drafts (
    host_id TEXT NOT NULL,
    path TEXT NOT NULL,
    edited_at INTEGER NOT NULL,
    sealed_edits BLOB NOT NULL,
    sealed_base BLOB NOT NULL,
    PRIMARY KEY (host_id, path)
  );

  CREATE TABLE editor_last_saves (
    host_id TEXT NOT NULL,
    path TEXT NOT NULL,
    saved_at INTEGER NOT NULL,
    sealed_digest BLOB NOT NULL,
    sealed_replaced BLOB NOT NULL,
    PRIMARY KEY (host_id, path)
  );
`;
