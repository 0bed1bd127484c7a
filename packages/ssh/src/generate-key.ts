import { fromByteArray } from 'base64-js';
import nacl from 'tweetnacl';

const ALGORITHM = 'ssh-ed25519';
const BLOCK_BYTES = 8;

export function generateEd25519Key(comment: string): string {
  return ed25519KeyText(crypto.getRandomValues(new Uint8Array(nacl.sign.seedLength)), comment);
}

/** A private key with no passphrase, laid out as OpenSSH's PROTOCOL.key describes. */
export function ed25519KeyText(seed: Uint8Array, comment: string): string {
  const { publicKey, secretKey } = nacl.sign.keyPair.fromSeed(seed);
  const check = crypto.getRandomValues(new Uint8Array(4));

  const publicPart = [...text(ALGORITHM), ...sized(publicKey)];
  const privatePart = [...check, ...check, ...publicPart, ...sized(secretKey), ...text(comment)];
  for (let padding = 1; privatePart.length % BLOCK_BYTES !== 0; padding += 1) {
    privatePart.push(padding);
  }

  const base64 = fromByteArray(Uint8Array.from([
    ...new TextEncoder().encode('openssh-key-v1\0'),
    ...text('none'), // cipher
    ...text('none'), // key derivation
    ...text(''), // its options
    ...uint32(1), // number of keys
    ...sized(publicPart),
    ...sized(privatePart),
  ]));
  const lines = base64.replace(/.{1,70}/g, '$&\n');
  return `-----BEGIN OPENSSH PRIVATE KEY-----\n${lines}-----END OPENSSH PRIVATE KEY-----\n`;
}

function uint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function sized(bytes: Uint8Array | number[]): number[] {
  return [...uint32(bytes.length), ...bytes];
}

function text(value: string): number[] {
  return sized(new TextEncoder().encode(value));
}
