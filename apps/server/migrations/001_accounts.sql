CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL,
  trial_ends_at timestamptz NOT NULL
);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  core boolean NOT NULL DEFAULT false,
  subscription_active_until timestamptz,
  seats integer NOT NULL DEFAULT 0 CHECK (seats >= 0),
  source text NOT NULL DEFAULT 'none',
  -- Retention counts from here. It is the subscription's end, unless that was moved into the past:
  -- then it is when that happened, so that a mistyped date purges nothing.
  services_end_at timestamptz
);

CREATE TABLE workspaces (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('personal', 'pro')),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Raised only under this row's lock, so that versions become visible in order.
  version bigint NOT NULL DEFAULT 0,
  mark uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE INDEX ON workspaces (owner_id);
CREATE UNIQUE INDEX one_personal_workspace ON workspaces (owner_id) WHERE kind = 'personal';

CREATE TABLE memberships (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'member')),
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, user_id)
);

CREATE INDEX ON memberships (user_id);

-- A seat in a Pro workspace lends its owner's subscription to the member.
CREATE VIEW accounts AS
SELECT users.*, core, subscription_active_until, seats, source, services_end_at,
  personal.id AS personal_workspace_id,
  (
    SELECT max(lender.subscription_active_until)
    FROM memberships
    JOIN workspaces team ON team.id = memberships.workspace_id AND team.owner_id <> users.id
    JOIN entitlements lender ON lender.user_id = team.owner_id
    WHERE memberships.user_id = users.id
  ) AS lent_seat_until
FROM users
JOIN entitlements ON entitlements.user_id = users.id
JOIN workspaces personal ON personal.owner_id = users.id AND personal.kind = 'personal';
