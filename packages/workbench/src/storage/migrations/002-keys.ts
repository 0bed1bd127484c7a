export default `
  CREATE TABLE keys (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    type TEXT NOT NULL,
    fingerprint TEXT NOT NULL UNIQUE,
    public_key TEXT NOT NULL,
    secret_ref TEXT NOT NULL,
    has_passphrase INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE key_installs (
    key_id TEXT NOT NULL REFERENCES keys ON DELETE CASCADE,
    host_id TEXT NOT NULL,
    PRIMARY KEY (key_id, host_id)
  );
`;
