import type { Device } from '@shellhaul/model/api/devices';
import type { Queries } from '../database/database';
import { lockUser } from '../accounts/sql';
import { announceToUser } from '../sync/change-feed';
import { hashToken, newToken } from './token';

/** A device is always named with its user, so that nobody reaches another's. */
export interface DeviceRef {
  userId: string;
  deviceId: string;
}

/** Trusts a phone, in place of any earlier sign-in with its key. Resolves to its token. */
export async function addPhone(
  queries: Queries,
  userId: string,
  phone: { name: string; publicIdentityKey: string },
  now: Date,
  token: string = newToken(),
): Promise<string> {
  const [earlier] = await queries.query<{ id: string }>(`
    SELECT id FROM devices WHERE user_id = $1 AND public_identity_key = $2 AND revoked_at IS NULL
  `, [userId, phone.publicIdentityKey]);
  if (earlier) {
    await revokeDevice(queries, { userId, deviceId: earlier.id }, now);
  }

  await queries.query(`
    INSERT INTO devices
      (user_id, kind, name, public_identity_key, token_hash, created_at, last_seen_at)
    VALUES ($1, 'phone', $2, $3, $4, $5, $5)
  `, [userId, phone.name, phone.publicIdentityKey, hashToken(token), now]);
  return token;
}

export function listDevices(queries: Queries, current: DeviceRef): Promise<Device[]> {
  return queries.query<Device>(`
    SELECT id, name, kind, created_at AS "createdAt", last_seen_at AS "lastSeenAt",
      id = $2 AS "isCurrent"
    FROM devices
    WHERE user_id = $1 AND revoked_at IS NULL
    ORDER BY created_at, id
  `, [current.userId, current.deviceId]);
}

export async function markSeen(queries: Queries, deviceId: string, now: Date): Promise<void> {
  await queries.query('UPDATE devices SET last_seen_at = $2 WHERE id = $1', [deviceId, now]);
}

/** Resolves to whether the user has such a device. */
export async function renameDevice(
  queries: Queries,
  { userId, deviceId }: DeviceRef,
  name: string,
): Promise<boolean> {
  const renamed = await queries.query(`
    UPDATE devices SET name = $3 WHERE user_id = $1 AND id = $2 AND revoked_at IS NULL RETURNING id
  `, [userId, deviceId, name]);
  return renamed.length > 0;
}

/** Revokes a device and the browsers that it paired. Resolves to whether there was one. */
export async function revokeDevice(
  queries: Queries,
  { userId, deviceId }: DeviceRef,
  now: Date,
): Promise<boolean> {
  // Pairing takes the same lock, so the update sees a browser that is being added.
  await lockUser(queries, userId);
  const revoked = await queries.query(`
    UPDATE devices SET revoked_at = $3
    WHERE user_id = $1 AND $2 IN (id, paired_by) AND revoked_at IS NULL
    RETURNING id
  `, [userId, deviceId, now]);
  await announceToUser(queries, userId);
  return revoked.length > 0;
}
