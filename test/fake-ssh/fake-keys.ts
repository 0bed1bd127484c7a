import type { PublicKey } from '@shellhaul/ssh/client';
import { SshFailure } from '@shellhaul/ssh/failure';
import { fromByteArray } from 'base64-js';
import nacl from 'tweetnacl';

/** The same `seed` always gives the same key. */
export function fakePublicKey(seed: string): PublicKey {
  const digest = fromByteArray(nacl.hash(Uint8Array.from(new TextEncoder().encode(seed))));
  return {
    algorithm: 'ssh-ed25519',
    publicKey: `ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAI${digest.slice(0, 43)}`,
    fingerprint: `SHA256:${digest.slice(43, 86)}`,
  };
}

/** Text that only the fake can unlock. It takes real keys too, as if they had no passphrase. */
export function fakePrivateKey(name: string, passphrase?: string): string {
  const lock = passphrase ? `Passphrase: ${passphrase}\n` : '';
  return `-----BEGIN FAKE PRIVATE KEY-----\n${lock}${name}\n-----END FAKE PRIVATE KEY-----\n`;
}

export function unlockFakeKey(privateKey: string, passphrase?: string): PublicKey {
  if (privateKey.trim().startsWith('ssh-')) {
    throw new SshFailure('public-key', 'This is a public key.');
  }
  if (!privateKey.includes('PRIVATE KEY')) {
    throw new SshFailure('not-a-key', 'This is not a private key.');
  }
  const lock = /^Passphrase: (.+)$/m.exec(privateKey)?.[1];
  if (lock && !passphrase) {
    throw new SshFailure('passphrase-needed', 'This key is locked. Enter its passphrase.');
  }
  if (lock && passphrase !== lock) {
    throw new SshFailure('wrong-passphrase', 'That passphrase does not unlock this key.');
  }
  return fakePublicKey(privateKey.replace(/\s/g, ''));
}
