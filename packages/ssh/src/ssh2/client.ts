import type { ParsedKey } from 'ssh2';
import type { SshClient } from '../client';
import type { CreatePrivateKey } from './pkcs8';
import type { OpenSocket } from './socket';
import { connect } from './connection';
import { parsePrivateKey } from './private-key';
import { describePublicKey } from './public-key';

/** The same code runs on Node and on the phone. Only what is handed in differs. */
export function createSsh2Client(
  openSocket: OpenSocket,
  createPrivateKey: CreatePrivateKey,
): SshClient {
  const keys = new Map<string, ParsedKey>();
  let keysUnlocked = 0;

  return {
    connect: options => connect(openSocket, options, keys),

    async unlockKey(privateKey, passphrase) {
      const key = parsePrivateKey(createPrivateKey, privateKey, passphrase);
      const publicKey = await describePublicKey(key.getPublicSSH());
      keysUnlocked += 1;
      const handle = `key-${keysUnlocked}`;
      keys.set(handle, key);
      return { ...publicKey, handle, comment: key.comment };
    },

    async forgetKey(handle) {
      keys.delete(handle);
    },
  };
}
