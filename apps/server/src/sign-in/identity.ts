import type { VerifyRequest } from '@shellhaul/model/api/sign-in';
import { Buffer } from 'node:buffer';
import { createPublicKey, verify } from 'node:crypto';
import { refusal } from '@shellhaul/model/api/errors';

const PUBLIC_KEY_BYTES = 32;

function isSigned({ code, device }: VerifyRequest): boolean {
  const keyBytes = Buffer.from(device.publicIdentityKey, 'base64');
  if (keyBytes.length !== PUBLIC_KEY_BYTES) {
    return false;
  }
  const key = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: keyBytes.toString('base64url') },
  });
  return verify(null, Buffer.from(code), key, Buffer.from(device.signature, 'base64'));
}

/** A device proves that it holds its identity key by signing the code with it. */
export function requireSignedCode(request: VerifyRequest): void {
  if (!isSigned(request)) {
    throw refusal('invalid-request', 'The signature does not match the device\'s identity key.');
  }
}
