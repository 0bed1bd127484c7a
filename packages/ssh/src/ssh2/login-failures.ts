import type { Ssh2Error } from './lifespan';
import type { Address } from './socket';
import { SshFailure } from '../failure';

/** How much the other end had shown of itself when the login broke off. */
export type Heard = 'nothing' | 'bytes' | 'ssh';

export function explainBrokenLogin(address: Address, heard: Heard, cause?: Ssh2Error): SshFailure {
  const { hostname, port } = address;
  const mismatch = /no matching (?:\S+->\S+ )?(.+)/.exec(cause?.message ?? '')?.[1];
  if (mismatch) {
    const message = `${hostname} offers no ${mismatch} that Shellhaul supports. `
      + 'Its SSH server needs an algorithm in common with this app.';
    return new SshFailure('no-common-algorithm', message, { cause });
  }
  if (heard === 'bytes') {
    const message = `What answers on port ${port} of ${hostname} is not an SSH server. `
      + 'Check the port.';
    return new SshFailure('not-ssh', message, { cause });
  }
  if (cause?.message.includes('signature verification failed')) {
    const message = `${hostname} could not prove that it owns its host key. Nothing was sent.`;
    return new SshFailure('host-key-rejected', message, { cause });
  }
  const message = heard === 'nothing'
    ? `${hostname} closed the connection at once. It may be busy, or blocking this address.`
    : `The connection to ${hostname} was lost during login. Try again.`;
  return new SshFailure('connection-lost', message, { cause });
}

export function hostKeyRejected({ hostname }: Address): SshFailure {
  const message = `The host key of ${hostname} was not trusted, so no login was sent.`;
  return new SshFailure('host-key-rejected', message);
}

export function passwordExpired({ hostname }: Address): SshFailure {
  const message = `The password on ${hostname} has expired. Change it there, then connect again.`;
  return new SshFailure('login-rejected', message);
}
