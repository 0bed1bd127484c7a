import type { PublicKey } from '../client';
import { fromByteArray } from 'base64-js';

const LENGTH_BYTES = 4;

/** Describes a public key in SSH's wire format, which starts with the algorithm's name. */
export async function describePublicKey(wireBytes: Uint8Array): Promise<PublicKey> {
  const bytes = new Uint8Array(wireBytes);
  const nameEnd = LENGTH_BYTES + new DataView(bytes.buffer).getUint32(0);
  const algorithm = new TextDecoder().decode(bytes.subarray(LENGTH_BYTES, nameEnd));
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return {
    algorithm,
    publicKey: `${algorithm} ${fromByteArray(bytes)}`,
    fingerprint: `SHA256:${fromByteArray(digest).replace('=', '')}`,
  };
}
