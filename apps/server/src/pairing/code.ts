import type { Buffer } from 'node:buffer';
import { randomInt } from 'node:crypto';
import { PAIRING_ALPHABET, PAIRING_CODE_CHARACTERS } from '@shellhaul/model/api/pairing';
import { keyedHash } from '../keyed-hash';

export function newPairingCode(): string {
  const pick = (): string => PAIRING_ALPHABET.charAt(randomInt(PAIRING_ALPHABET.length));
  return Array.from({ length: PAIRING_CODE_CHARACTERS }, pick).join('');
}

/** A code as the database knows it. It is too short for a bare hash to hide. */
export function sealPairingCode(secret: string, code: string): Buffer {
  return keyedHash(secret, `pairing ${code}`);
}
