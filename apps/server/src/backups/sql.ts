import type { BackupSummary } from '@shellhaul/model/api/backups';
import type { Queries } from '../database/database';
import { BACKUPS_KEPT_OF_EACH_KIND } from '@shellhaul/model/api/backups';
import { lockLiveUser } from '../accounts/sql';

/** In a transaction, stores a backup and drops the oldest of its kind beyond the number kept. */
export async function storeBackup(
  queries: Queries,
  userId: string,
  summary: BackupSummary,
  documentJson: string,
): Promise<void> {
  const { id, kind, createdAt, deviceName, sizeBytes, counts } = summary;
  const objectKey = `backups/${userId}/${id}.json`;

  await lockLiveUser(queries, userId);
  await queries.query(`
    INSERT INTO backups
      (id, user_id, kind, created_at, device_name, size_bytes, counts, object_key)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
  `, [id, userId, kind, createdAt, deviceName, sizeBytes, counts, objectKey]);
  await queries.query(`
    INSERT INTO backup_objects (object_key, document) VALUES ($1, $2)
  `, [objectKey, documentJson]);
  await queries.query(`
    DELETE FROM backups WHERE id IN (
      SELECT id FROM backups WHERE user_id = $1 AND kind = $2 ORDER BY sequence DESC OFFSET $3
    )
  `, [userId, kind, BACKUPS_KEPT_OF_EACH_KIND]);
}

export function listBackups(queries: Queries, userId: string): Promise<BackupSummary[]> {
  return queries.query<BackupSummary>(`
    SELECT id, kind, created_at AS "createdAt", device_name AS "deviceName",
      size_bytes AS "sizeBytes", counts
    FROM backups
    WHERE user_id = $1
    ORDER BY sequence DESC
  `, [userId]);
}

/** The document's JSON, if the user has such a backup. */
export async function readBackupJson(
  queries: Queries,
  userId: string,
  backupId: string,
): Promise<string | undefined> {
  const [backup] = await queries.query<{ document: string }>(`
    SELECT document FROM backups JOIN backup_objects USING (object_key)
    WHERE user_id = $1 AND id = $2
  `, [userId, backupId]);
  return backup?.document;
}
