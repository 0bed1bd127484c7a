import type { Buffer } from 'node:buffer';
import { createHash, randomBytes } from 'node:crypto';
import { keyedHash } from '../keyed-hash';

const TOKEN_BYTES = 32;

export function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** The same seed gives the same token, so a token can be handed over again without being stored. */
export function tokenFrom(secret: string, seed: string): string {
  return keyedHash(secret, `token ${seed}`).toString('base64url');
}

/** A token is too long to guess, so a bare hash is enough to keep it out of the database. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
