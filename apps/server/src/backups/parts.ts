import type { BackupPlace } from '@shellhaul/model/api/backups';
import type { BackupRecord } from '@shellhaul/model/backup';
import type { Queries } from '../database/database';
import type { DeviceRef } from '../devices/sql';
import { DAY_MS } from '@shellhaul/model/access';
import { partsMissing } from '@shellhaul/model/api/backups';
import { checkBackupSize } from '@shellhaul/model/backup';
import { lockLiveUser, lockUser } from '../accounts/sql';

/** A device sends one backup at a time, so the parts of its earlier upload go. */
export async function storePart(
  queries: Queries,
  { userId, deviceId }: DeviceRef,
  { upload, position, records }: BackupPlace & { records: BackupRecord[] },
  now: Date,
): Promise<void> {
  await lockLiveUser(queries, userId);
  await queries.query(`
    DELETE FROM backup_parts WHERE device_id = $1 AND (upload_id <> $2 OR position = $3)
  `, [deviceId, upload, position]);
  await queries.query(`
    INSERT INTO backup_parts (device_id, upload_id, position, records, expires_at)
    VALUES ($1, $2, $3, $4, $5)
  `, [deviceId, upload, position, JSON.stringify(records), new Date(now.getTime() + DAY_MS)]);
  const [held] = await queries.query<{ bytes: number }>(`
    SELECT sum(octet_length(records) - length('[]')) AS bytes FROM backup_parts WHERE device_id = $1
  `, [deviceId]);
  checkBackupSize(held!.bytes);
}

/** Removes the parts that go before `position`, and resolves to their records. */
export async function takeParts(
  queries: Queries,
  { userId, deviceId }: DeviceRef,
  { upload, position = 0 }: Partial<BackupPlace>,
): Promise<BackupRecord[]> {
  await lockUser(queries, userId);
  const parts = await queries.query<{ records: string }>(`
    WITH taken AS (
      DELETE FROM backup_parts WHERE device_id = $1 AND upload_id = $2 AND position < $3 RETURNING *
    )
    SELECT records FROM taken ORDER BY position
  `, [deviceId, upload, position]);
  if (parts.length < position) {
    throw partsMissing();
  }
  return parts.flatMap(part => JSON.parse(part.records) as BackupRecord[]);
}
