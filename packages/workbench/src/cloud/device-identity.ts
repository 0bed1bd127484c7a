import type { SecureStore } from '../storage/secure-store';
import { fromByteArray, toByteArray } from 'base64-js';
import nacl from 'tweetnacl';
import { FIXED_SECRETS } from '../storage/secure-store';

export interface IdentityProof {
  publicIdentityKey: string;
  signature: string;
}

/** Signs a sign-in code with the ed25519 key that tells this phone from the account's others. */
export async function proveIdentity(secrets: SecureStore, code: string): Promise<IdentityProof> {
  const { publicKey, secretKey } = nacl.sign.keyPair.fromSeed(await readOrCreateSeed(secrets));
  const signature = nacl.sign.detached(Uint8Array.from(new TextEncoder().encode(code)), secretKey);
  return { publicIdentityKey: fromByteArray(publicKey), signature: fromByteArray(signature) };
}

async function readOrCreateSeed(secrets: SecureStore): Promise<Uint8Array> {
  const stored = await secrets.get(FIXED_SECRETS.deviceIdentity);
  if (stored !== null) {
    return toByteArray(stored);
  }
  const seed = crypto.getRandomValues(new Uint8Array(nacl.sign.seedLength));
  await secrets.set(FIXED_SECRETS.deviceIdentity, fromByteArray(seed), 'when-unlocked');
  return seed;
}
