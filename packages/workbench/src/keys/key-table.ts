import type { Queries } from '../storage/database';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';

const keyRow = z.object({
  id: z.string(),
  label: z.string(),
  type: z.enum(['ed25519', 'rsa', 'ecdsa']),
  fingerprint: z.string(),
  /** The algorithm and the base64 key, with no comment. */
  publicKey: z.string(),
  /** The name of the private key in the secure store. */
  secretRef: z.string(),
  hasPassphrase: z.coerce.boolean(),
  createdAt: z.number(),
  /** The hosts that "Install on host" put it on. */
  installedHostIds: jsonColumn(z.array(z.string())),
});

export type KeyRecord = z.infer<typeof keyRow>;

export function readKeys(queries: Queries): Promise<KeyRecord[]> {
  return queries.all(keyRow, `
    SELECT id, label, type, fingerprint, public_key AS publicKey, secret_ref AS secretRef,
      has_passphrase AS hasPassphrase, created_at AS createdAt,
      (SELECT json_group_array(host_id) FROM key_installs WHERE key_id = id) AS installedHostIds
    FROM keys
  `);
}

export function insertKey(queries: Queries, key: KeyRecord): Promise<void> {
  return queries.run(`
    INSERT INTO keys
      (id, label, type, fingerprint, public_key, secret_ref, has_passphrase, created_at)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?)
  `, [
    key.id,
    key.label,
    key.type,
    key.fingerprint,
    key.publicKey,
    key.secretRef,
    Number(key.hasPassphrase),
    key.createdAt,
  ]);
}

export function renameKey(queries: Queries, id: string, label: string): Promise<void> {
  return queries.run('UPDATE keys SET label = ? WHERE id = ?', [label, id]);
}

export function deleteKey(queries: Queries, id: string): Promise<void> {
  return queries.run('DELETE FROM keys WHERE id = ?', [id]);
}

export function insertInstall(queries: Queries, id: string, hostId: string): Promise<void> {
  return queries.run('INSERT OR IGNORE INTO key_installs VALUES (?, ?)', [id, hostId]);
}
