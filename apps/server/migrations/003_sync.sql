CREATE TABLE records (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  -- The whole record or tombstone as JSON, which a pull sends on without parsing it.
  body text NOT NULL,
  -- A JSON array of the values that this one replaced in a conflict.
  losers text NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

CREATE INDEX ON records (workspace_id, version);

-- The marks that a workspace had before its present one. Cursors may still name them.
CREATE TABLE earlier_marks (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  mark uuid NOT NULL,
  replaced_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, mark)
);
