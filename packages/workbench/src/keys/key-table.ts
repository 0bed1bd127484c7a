import type { Destination } from '../connections/destination';
import type { Queries } from '../storage/database';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';

const installSchema = z.object({
  hostId: z.string(),
  route: z.string().nullable().transform(route => route ?? undefined),
});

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
  /** Where "Install on host" put it. It stays there when the host is edited or deleted. */
  installs: jsonColumn(z.array(installSchema)),
});

export type KeyRecord = z.infer<typeof keyRow>;

export function readKeys(queries: Queries): Promise<KeyRecord[]> {
  return queries.all(keyRow, `
    SELECT id, label, type, fingerprint, public_key AS publicKey, secret_ref AS secretRef,
      has_passphrase AS hasPassphrase, created_at AS createdAt,
      (
        SELECT json_group_array(json_object('hostId', host_id, 'route', route))
        FROM key_installs WHERE key_id = id
      ) AS installs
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

export function insertInstall(queries: Queries, id: string, on: Destination): Promise<void> {
  const row = [id, on.hostId, on.route ?? null];
  return queries.run('INSERT OR IGNORE INTO key_installs VALUES (?, ?, ?)', row);
}
