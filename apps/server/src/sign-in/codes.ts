import type { Buffer } from 'node:buffer';
import type { Queries } from '../database/database';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_DIGITS, CODE_LIFETIME_MINUTES, MAX_CODE_TRIES } from '@shellhaul/model/api/sign-in';
import { keyedHash } from '../keyed-hash';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60_000;

/** A code as the database knows it. */
export interface SealedCode {
  email: string;
  hmac: Buffer;
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** Whoever read a bare hash of eight digits could try them all, so the hash takes a secret. */
export function sealCode(secret: string, email: string, code: string): SealedCode {
  return { email, hmac: keyedHash(secret, `code ${email} ${code}`) };
}

/** An address has one code at a time: a new one replaces the last. */
export async function storeCode(queries: Queries, code: SealedCode, now: Date): Promise<void> {
  await queries.query(`
    INSERT INTO sign_in_codes (email, code_hmac, expires_at) VALUES ($1, $2, $3)
    ON CONFLICT (email) DO UPDATE SET code_hmac = $2, expires_at = $3, tries = 0
  `, [code.email, code.hmac, new Date(now.getTime() + CODE_LIFETIME_MS)]);
}

/**
 * Counts a try, and uses the code up if it is right. Run it in a transaction that commits either
 * way: the row's lock makes tries that arrive together take turns.
 */
export async function redeemCode(queries: Queries, code: SealedCode, now: Date): Promise<boolean> {
  const [stored] = await queries.query<{ hmac: Buffer }>(`
    UPDATE sign_in_codes SET tries = tries + 1
    WHERE email = $1 AND expires_at > $2 AND tries < $3
    RETURNING code_hmac AS hmac
  `, [code.email, now, MAX_CODE_TRIES]);
  if (!stored || !timingSafeEqual(stored.hmac, code.hmac)) {
    return false;
  }
  await queries.query('DELETE FROM sign_in_codes WHERE email = $1', [code.email]);
  return true;
}
