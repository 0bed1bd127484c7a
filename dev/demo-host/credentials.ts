import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateEd25519Key } from '@shellhaul/ssh/generate-key';

export interface DemoCredentials {
  username: string;
  password: string;
  privateKey: string;
  hostPrivateKey: string;
}

/** Made at first start, because whoever logs in gets a shell as the developer. */
export async function loadCredentials(folder: string): Promise<DemoCredentials> {
  async function keep(name: string, make: () => string): Promise<string> {
    const path = join(folder, name);
    if (!existsSync(path)) {
      await writeFile(path, make(), { mode: 0o600 });
    }
    return readFile(path, 'utf8');
  }

  return {
    username: 'demo',
    password: await keep('password', () => randomBytes(15).toString('base64url')),
    privateKey: await keep('user-key', () => generateEd25519Key('demo@shellhaul')),
    hostPrivateKey: await keep('host-key', () => generateEd25519Key('demo host')),
  };
}
