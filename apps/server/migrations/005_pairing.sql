-- A browser that shows a code. Confirming the code turns its row into a device.
CREATE TABLE pairing_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code_hmac bytea NOT NULL UNIQUE,
  -- Of the token in the browser's cookie.
  token_hash bytea NOT NULL UNIQUE,
  browser_name text NOT NULL,
  network_address text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
