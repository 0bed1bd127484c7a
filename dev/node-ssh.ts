import type { SshClient } from '@shellhaul/ssh/client';
import type { Address, SocketFailureKind } from '@shellhaul/ssh/ssh2/socket';
import type { Socket } from 'node:net';
import { createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createSsh2Client } from '@shellhaul/ssh/ssh2/client';
import { socketFailure } from '@shellhaul/ssh/ssh2/socket';

const FAILURE_KINDS: Record<string, SocketFailureKind> = {
  EAI_AGAIN: 'unknown-name',
  ECONNREFUSED: 'refused',
  ENOTFOUND: 'unknown-name',
  ETIMEDOUT: 'timeout',
};

export function createNodeSshClient(): SshClient {
  return createSsh2Client(openNodeSocket, createPrivateKey);
}

async function openNodeSocket(address: Address, signal: AbortSignal): Promise<Socket> {
  try {
    const socket = connect({ host: address.hostname, port: address.port, noDelay: true, signal });
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw socketFailure(FAILURE_KINDS[code] ?? 'unreachable', address, error);
  }
}
