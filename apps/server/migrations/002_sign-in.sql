CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hmac bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The shape that rate-limiter-flexible expects. `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('phone', 'browser')),
  name text NOT NULL,
  public_identity_key text CHECK ((kind = 'phone') = (public_identity_key IS NOT NULL)),
  -- The phone that paired this browser.
  paired_by uuid REFERENCES devices ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  -- A device is trusted until this is set.
  revoked_at timestamptz
);

CREATE INDEX ON devices (user_id);
CREATE INDEX ON devices (paired_by);
