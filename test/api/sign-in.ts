import type { KeyObject } from 'node:crypto';
import type { ListeningServer, Reply } from './client';
import { Buffer } from 'node:buffer';
import { generateKeyPairSync, sign } from 'node:crypto';
import { send } from './client';

export function newIdentityKey(): KeyObject {
  return generateKeyPairSync('ed25519').privateKey;
}

/** The body of `POST /auth/verify`. */
export function verifyBody(email: string, code: string, key: KeyObject = newIdentityKey()): object {
  const publicKey = Buffer.from(key.export({ format: 'jwk' }).x!, 'base64url');
  const device = {
    name: 'Test phone',
    publicIdentityKey: publicKey.toString('base64'),
    signature: sign(null, Buffer.from(code), key).toString('base64'),
  };
  return { email, code, device };
}

/** Asks for a code, and reads it from the mail. */
export async function requestCode(server: ListeningServer, email: string): Promise<string> {
  await send(server.url, 'POST /auth/code', { body: { email } });
  return server.readCode(email);
}

export function verify(
  server: ListeningServer,
  email: string,
  code: string,
  key?: KeyObject,
): Promise<Reply> {
  return send(server.url, 'POST /auth/verify', { body: verifyBody(email, code, key) });
}

/** A well-formed code that is not `code`. */
export function otherThan(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}
