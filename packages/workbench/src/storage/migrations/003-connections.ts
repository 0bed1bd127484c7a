export default `
  CREATE TABLE known_hosts (
    address TEXT NOT NULL,
    via TEXT NOT NULL,
    algorithm TEXT NOT NULL,
    public_key TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    trusted_at INTEGER NOT NULL,
    PRIMARY KEY (address, via)
  );

  CREATE TABLE credentials (
    host_id TEXT PRIMARY KEY,
    route TEXT NOT NULL,
    secret_ref TEXT NOT NULL
  );
`;
