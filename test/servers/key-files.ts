import type { PublicKey } from '@shellhaul/ssh/client';
import { readFile, rm } from 'node:fs/promises';
import { run } from './processes';

export type KeyType = 'ed25519' | 'ecdsa' | 'rsa';

export interface KeyFile {
  path: string;
  privateKey: string;
  /** As ssh-keygen describes it. */
  description: PublicKey;
}

/** `flags` go to ssh-keygen, and override the empty passphrase and comment. */
export async function makeKeyFile(
  path: string,
  type: KeyType,
  ...flags: string[]
): Promise<KeyFile> {
  await rm(path, { force: true });
  const size = type === 'rsa' ? ['-b', '2048'] : [];
  await run('ssh-keygen', '-q', '-t', type, ...size, '-N', '', '-C', '', ...flags, '-f', path);
  const [algorithm = '', base64] = (await readFile(`${path}.pub`, 'utf8')).split(/\s/);
  const [, fingerprint = ''] = (await run('ssh-keygen', '-l', '-f', `${path}.pub`)).split(' ');
  return {
    path,
    privateKey: await readFile(path, 'utf8'),
    description: { algorithm, publicKey: `${algorithm} ${base64}`, fingerprint },
  };
}
