import type { Buffer } from 'node:buffer';
import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** A token is too long to guess, so a bare hash is enough to keep it out of the database. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
