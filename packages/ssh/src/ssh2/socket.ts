import type { Duplex } from 'node:stream';
import { SshFailure } from '../failure';

export interface Address {
  hostname: string;
  port: number;
}

/**
 * Opens a TCP connection with Nagle's algorithm off, or rejects with a `socketFailure`.
 * `signal` abandons the attempt.
 */
export type OpenSocket = (address: Address, signal: AbortSignal) => Promise<Duplex>;

export type SocketFailureKind = 'unknown-name' | 'refused' | 'unreachable' | 'timeout';

export function socketFailure(
  kind: SocketFailureKind,
  { hostname, port }: Address,
  cause?: unknown,
): SshFailure {
  const messages = {
    'unknown-name': `The name ${hostname} was not found. Check its spelling and your network.`,
    'refused': `${hostname} refused the connection on port ${port}. `
      + 'Check the port, and that its SSH server is running.',
    'unreachable': `${hostname} cannot be reached from this network. Check your Wi-Fi or VPN.`,
    'timeout': `${hostname} did not answer in time on port ${port}. `
      + 'Check the address, your network and the firewall.',
  };
  return new SshFailure(kind, messages[kind], { cause });
}

/**
 * Names a failure that arrives as the system's words with no code, as it does from a phone's
 * socket and from a jump host.
 */
export function socketFailureKindOf(message: string): SocketFailureKind {
  // Android quotes the host's name, which may itself hold any of these words.
  const words = message.replace(/^failed to connect to \S+|"[^"]*"/i, '');
  if (/resol(?:ve|ving|ution)|not known|no address/i.test(words)) {
    return 'unknown-name';
  }
  if (/refused/i.test(words)) {
    return 'refused';
  }
  return /timed out|after \d+ms$/i.test(words) ? 'timeout' : 'unreachable';
}
