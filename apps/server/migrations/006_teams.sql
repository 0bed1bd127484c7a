-- Each holds a seat until it expires. It names an address, since the person may have no account yet.
CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  email text NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (workspace_id, email)
);

CREATE INDEX ON invitations (email);

CREATE TABLE audit_events (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  -- Drawn under the workspace's lock, so that its events become visible in this order.
  id bigint GENERATED ALWAYS AS IDENTITY,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  device_id uuid,
  action text NOT NULL,
  target text NOT NULL,
  host text,
  at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

-- One for each filter of the activity list, which reads a page straight off it.
CREATE INDEX ON audit_events (workspace_id, actor_id, id);
CREATE INDEX ON audit_events (workspace_id, action, id);
CREATE INDEX ON audit_events (workspace_id, host, id) WHERE host IS NOT NULL;
CREATE INDEX ON audit_events (actor_id, action, workspace_id, id);
-- Finds the address of an account that is being deleted.
CREATE INDEX ON audit_events (target) WHERE action LIKE 'member.%';
