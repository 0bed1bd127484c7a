export default `
  CREATE TABLE sync_queue (
    workspace_id TEXT NOT NULL,
    id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (workspace_id, id)
  );

  CREATE TABLE unreadable_records (
    workspace_id TEXT NOT NULL,
    id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (workspace_id, id)
  );

  CREATE TABLE record_history (
    position INTEGER PRIMARY KEY,
    entry_id TEXT NOT NULL UNIQUE,
    change_id TEXT NOT NULL,
    workspace_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    data TEXT,
    cause TEXT NOT NULL,
    replaced_at INTEGER NOT NULL,
    settled INTEGER NOT NULL DEFAULT 0
  );

  CREATE INDEX record_history_by_record ON record_history (workspace_id, id);
`;
