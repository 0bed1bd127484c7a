-- A request that was carried out, so that its retry is answered alike and changes nothing.
CREATE TABLE receipts (
  -- An HMAC of its Idempotency-Key, its route and its sender's proof.
  id bytea PRIMARY KEY,
  -- At most the id of what it made, since a receipt outlives a deleted account.
  result jsonb,
  expires_at timestamptz NOT NULL
);

ALTER TABLE invitations ADD COLUMN was_mailed boolean NOT NULL DEFAULT false;

-- The start of the backup that a device is sending.
CREATE TABLE backup_parts (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  position integer NOT NULL,
  upload_id uuid NOT NULL,
  -- A JSON array.
  records text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (device_id, position)
);
