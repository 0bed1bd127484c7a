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
  -- A team with other members passes to one of them before its owner is deleted.
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  owned_since timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- Raised only under this row's lock, so that versions become visible in order.
  version bigint NOT NULL DEFAULT 0,
  mark uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The size of its records, kept up to date so that no push has to add them up.
  stored_bytes bigint NOT NULL DEFAULT 0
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
CREATE UNIQUE INDEX one_owner ON memberships (workspace_id) WHERE role = 'owner';

-- A plan's seats serve one team. Someone who inherits a second has none for it.
CREATE VIEW teams AS
SELECT id, name, subscription_active_until,
  CASE WHEN owned_since = (
    SELECT min(owned_since) FROM workspaces WHERE owner_id = team.owner_id AND kind = 'pro'
  ) THEN seats ELSE 0 END AS seats
FROM workspaces team
JOIN entitlements ON entitlements.user_id = team.owner_id
WHERE kind = 'pro';

-- A seat in a team lends its owner's subscription to the member. The owner has the first seat, and
-- if the plan shrinks, the rest go by the order of joining.
-- Every request asks this, and PL/pgSQL keeps the plan where a view would make it anew.
CREATE FUNCTION lent_seat_until(member_id uuid) RETURNS timestamptz LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT max(teams.subscription_active_until)
    FROM memberships seat
    JOIN teams ON teams.id = seat.workspace_id
    WHERE seat.user_id = member_id AND seat.role <> 'owner' AND teams.seats > (
      SELECT count(*) FROM memberships
      WHERE workspace_id = teams.id AND role <> 'owner'
        AND (joined_at, user_id) <= (seat.joined_at, seat.user_id)
    )
  );
END
$$;

CREATE VIEW accounts AS
SELECT users.*, core, subscription_active_until, seats, source, services_end_at,
  personal.id AS personal_workspace_id, lent_seat_until(users.id)
FROM users
JOIN entitlements ON entitlements.user_id = users.id
JOIN workspaces personal ON personal.owner_id = users.id AND personal.kind = 'personal';
