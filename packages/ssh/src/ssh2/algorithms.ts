import type { Algorithms, ServerHostKeyAlgorithm } from 'ssh2';

const HOST_KEY_SIGNATURES: ServerHostKeyAlgorithm[] = [
  'ssh-ed25519',
  'ecdsa-sha2-nistp256',
  'ecdsa-sha2-nistp384',
  'ecdsa-sha2-nistp521',
  'rsa-sha2-512',
  'rsa-sha2-256',
  'ssh-rsa',
];

/** Only what the phone has, so that tests on Node negotiate as the phone does. */
export function algorithmsToOffer(knownHostKeyAlgorithms: string[]): Algorithms {
  function isKnown(signature: string): boolean {
    // One RSA key signs under three names.
    const keyAlgorithm = signature.startsWith('rsa-') ? 'ssh-rsa' : signature;
    return knownHostKeyAlgorithms.includes(keyAlgorithm);
  }

  return {
    kex: [
      'curve25519-sha256',
      'curve25519-sha256@libssh.org',
      'ecdh-sha2-nistp256',
      'ecdh-sha2-nistp384',
      'ecdh-sha2-nistp521',
      'diffie-hellman-group14-sha256',
      'diffie-hellman-group16-sha512',
      'diffie-hellman-group-exchange-sha256',
      'diffie-hellman-group18-sha512',
    ],
    serverHostKey: [
      ...HOST_KEY_SIGNATURES.filter(isKnown),
      ...HOST_KEY_SIGNATURES.filter(signature => !isKnown(signature)),
    ],
    cipher: [
      'aes128-gcm@openssh.com',
      'aes256-gcm@openssh.com',
      'aes128-ctr',
      'aes192-ctr',
      'aes256-ctr',
    ],
    hmac: [
      'hmac-sha2-256-etm@openssh.com',
      'hmac-sha2-512-etm@openssh.com',
      'hmac-sha2-256',
      'hmac-sha2-512',
      'hmac-sha1',
    ],
    compress: ['none'],
  };
}
