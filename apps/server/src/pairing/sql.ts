import type { AskingBrowser, PairingState } from '@shellhaul/model/api/pairing';
import type { Buffer } from 'node:buffer';
import type { Queries } from '../database/database';
import type { DeviceRef } from '../devices/sql';
import { PAIRING_LIFETIME_MS } from '@shellhaul/model/api/pairing';
import { lockUser } from '../accounts/sql';
import { hashToken } from '../devices/token';

interface NewPairing extends Omit<AskingBrowser, 'askedAt'> {
  codeHmac: Buffer;
  token: string;
}

/** Resolves to its id. */
export async function storePairing(
  queries: Queries,
  { codeHmac, token, name, networkAddress }: NewPairing,
  now: Date,
): Promise<string> {
  const expiresAt = new Date(now.getTime() + PAIRING_LIFETIME_MS);
  const [stored] = await queries.query<{ id: string }>(`
    INSERT INTO pairing_codes
      (code_hmac, token_hash, browser_name, network_address, created_at, expires_at)
    VALUES ($1, $2, $3, $4, $5, $6)
    RETURNING id
  `, [codeHmac, hashToken(token), name, networkAddress, now, expiresAt]);
  return stored!.id;
}

export async function withdrawPairing(queries: Queries, token: string): Promise<void> {
  await queries.query('DELETE FROM pairing_codes WHERE token_hash = $1', [hashToken(token)]);
}

/** One statement, so that a confirmation cannot fall between its two halves. */
export async function readPairingState(
  queries: Queries,
  token: string,
  now: Date,
): Promise<PairingState> {
  const [found] = await queries.query<{ state: PairingState }>(`
    SELECT json_build_object('kind', 'waiting', 'id', id) AS state
    FROM pairing_codes
    WHERE token_hash = $1 AND expires_at > $2
    UNION ALL
    SELECT json_build_object('kind', 'paired', 'userId', user_id, 'email', email,
      'personalWorkspaceId', personal_workspace_id)
    FROM devices
    JOIN accounts ON accounts.id = devices.user_id
    WHERE token_hash = $1 AND revoked_at IS NULL
  `, [hashToken(token), now]);
  return found?.state ?? { kind: 'unpaired' };
}

export async function findAskingBrowser(
  queries: Queries,
  codeHmac: Buffer,
  now: Date,
): Promise<AskingBrowser | undefined> {
  const [browser] = await queries.query<AskingBrowser>(`
    SELECT browser_name AS name, network_address AS "networkAddress", created_at AS "askedAt"
    FROM pairing_codes
    WHERE code_hmac = $1 AND expires_at > $2
  `, [codeHmac, now]);
  return browser;
}

/** Uses a code up and trusts its browser. Resolves to whether it did. Run it in a transaction. */
export async function confirmPairing(
  queries: Queries,
  codeHmac: Buffer,
  phone: DeviceRef,
  now: Date,
): Promise<boolean> {
  // Revoking takes the same lock, so a phone that is being revoked leaves no browser behind.
  await lockUser(queries, phone.userId);
  const added = await queries.query(`
    WITH used AS (
      DELETE FROM pairing_codes WHERE code_hmac = $1 AND expires_at > $3 RETURNING *
    )
    INSERT INTO devices (user_id, kind, name, paired_by, token_hash, created_at, last_seen_at)
    SELECT phone.user_id, 'browser', used.browser_name, phone.id, used.token_hash, $3, $3
    FROM used, devices phone
    WHERE phone.id = $2 AND phone.revoked_at IS NULL
    RETURNING id
  `, [codeHmac, phone.deviceId, now]);
  return added.length > 0;
}
