import type { Ssh2Error } from './lifespan';
import type { Address } from './socket';
import { SshFailure } from '../failure';

const SSH_VERSION_LINE = /^SSH-(?:2\.0|1\.99)-/m;
/** What OpenSSH says in place of its version when it turns a connection away. */
const TURNED_AWAY = /^(?:Exceeded MaxStartups|Not allowed at this time)/;

/** `greeting` is the first that the other end sent. */
export function isOtherProtocol(greeting: string): boolean {
  return greeting !== '' && !SSH_VERSION_LINE.test(greeting) && !TURNED_AWAY.test(greeting);
}

export function explainBrokenLogin(
  { hostname, port }: Address,
  greeting: string,
  cause?: Ssh2Error,
): SshFailure {
  const mismatch = /no matching (?:\S+->\S+ )?(.+)/.exec(cause?.message ?? '')?.[1];
  if (mismatch) {
    const message = `${hostname} offers no ${mismatch} that Shellhaul supports. `
      + 'Its SSH server needs an algorithm in common with this app.';
    return new SshFailure('no-common-algorithm', message, { cause });
  }
  if (isOtherProtocol(greeting)) {
    const message = `What answers on port ${port} of ${hostname} is not an SSH server. `
      + 'Check the port.';
    return new SshFailure('not-ssh', message, { cause });
  }
  if (cause?.message.includes('signature verification failed')) {
    const message = `${hostname} could not prove that it owns its host key. Nothing was sent.`;
    return new SshFailure('host-key-rejected', message, { cause });
  }
  const message = SSH_VERSION_LINE.test(greeting)
    ? `The connection to ${hostname} was lost during login. Try again.`
    : `${hostname} closed the connection at once. It may be busy, or blocking this address.`;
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
